import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { assertRefused } from './support/assertions.js';
import { PHONE, startInProcess } from './support/inProcess.js';
import {
  aCategory,
  aCreditSale,
  aCustomer,
  anEntry,
  aProduct,
  aShop,
  many,
  recordsIn,
} from './support/records.js';
import { startServer } from './support/runningServer.js';
import { callOk } from './support/http.js';

/** Puts a row in every table, and more entries than are erased at one go. */
async function fillShop({ url }, { token }) {
  const [customer, product] = [aCustomer(), aProduct()];
  const changes = {
    customers: [customer],
    categories: [aCategory()],
    products: [product],
    ...aCreditSale(customer, product),
  };
  await callOk(url, 'POST /shop', { token, body: aShop() });
  const batches = many(3, () => ({ ledgerEntries: many(400, () => anEntry(customer)) }));
  for (const body of [changes, ...batches]) await callOk(url, 'POST /sync/push', { token, body });
  return changes;
}

function assertFilesLack(dataDir, traces) {
  for (const name of readdirSync(dataDir)) {
    const bytes = readFileSync(path.join(dataDir, name));
    for (const trace of traces) assert.ok(!bytes.includes(trace), `${name} holds ${trace}`);
  }
}

test('the daily job leaves nothing of a deleted account but its id', async (t) => {
  const server = await startInProcess(t);
  const { accountId, token } = await server.signIn();
  const changes = await fillShop(server, { token });
  await server.call('POST /auth/otp/request', { body: { phone: PHONE } });
  const accountRows = async () =>
    Object.entries(await server.tables()).filter(([name]) => !name.startsWith('migration'));
  for (const [name, rows] of await accountRows()) assert.notEqual(rows.length, 0, name);

  assert.equal((await server.call('DELETE /account', { token })).status, 202);
  assert.ok(server.dailyJob.task.getNextRun() - new Date() <= 24 * 3_600_000);
  await server.dailyJob.task.execute();

  const left = (await accountRows()).filter(([, rows]) => rows.length > 0);
  assert.deepEqual(left, [['accounts', [{ id: accountId, phone: null }]]]);
  if (!server.settings.databaseUrl) {
    assertFilesLack(server.settings.dataDir, [PHONE, 'Ramesh', 'Sharma', changes.customers[0].id]);
  }
});

test('a second phone cannot bring the data back, and the number starts afresh', async (t) => {
  const server = await startInProcess(t);
  const [first, second] = [await server.signIn(), await server.signIn()];
  const changes = await fillShop(server, first);
  await server.call('DELETE /account', { token: first.token });

  async function assertSecondPhoneIsTold() {
    const { token, refreshToken } = second;
    const calls = {
      'POST /shop': aShop(),
      'POST /sync/push': changes,
      'POST /auth/refresh': { refreshToken },
    };
    for (const [route, body] of Object.entries(calls)) {
      assertRefused(await server.call(route, { token, body }), 410, 'account_deleted', route);
    }
  }
  await assertSecondPhoneIsTold();

  const again = await server.signIn();
  assert.equal(again.isNewShop, true);
  assert.notEqual(again.accountId, first.accountId);
  await server.call('POST /shop', { token: again.token, body: aShop() });
  await server.dailyJob.task.execute();
  assert.deepEqual(
    recordsIn((await server.call('GET /sync/pull', { token: again.token })).body),
    [],
  );

  server.moveClock(400 * 24 * 3_600_000);
  await assertSecondPhoneIsTold();
});

test('a server that was off at night erases when it starts', async (t) => {
  const earlier = await startServer();
  const { token } = await earlier.signIn(PHONE);
  await fillShop(earlier, { token });
  await callOk(earlier.url, 'DELETE /account', { token });
  await earlier.kill();

  const server = await startInProcess(t, earlier.env);
  t.after(earlier.stop);
  await server.dailyJob.firstRun;
  const { shops, ledger_entries: entries } = await server.tables();
  assert.deepEqual([shops, entries], [[], []]);
});

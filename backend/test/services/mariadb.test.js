import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createAccountApi } from '../../../app/src/lib/endpoints.js';
import { assertRefused } from '../support/assertions.js';
import { freshStorage } from '../support/freshStorage.js';
import { call } from '../support/http.js';
import { startInProcess } from '../support/inProcess.js';
import { startMariaDb } from '../support/mariadb.js';
import { aCustomer, aShop, many } from '../support/records.js';
import { startServer } from '../support/runningServer.js';

// A MariaDB of its own, since one test kills it.
const mariaDb = await startMariaDb();
process.env.TEST_DATABASE_URL = mariaDb.url;
after(mariaDb.stop);

test('servers started together on an empty database all come up', async (t) => {
  const { env, remove } = await freshStorage();
  const starts = await Promise.allSettled(many(4, () => startServer({ env })));
  t.after(() => Promise.all(starts.map(({ value }) => value?.stop())).then(remove));
  assert.deepEqual(
    starts.filter(({ reason }) => reason),
    [],
  );
});

test('the loser of a deadlock is run again', async (t) => {
  const server = await startInProcess(t);
  const ids = [(await server.signIn()).accountId, (await server.signIn('9876500000')).accountId];
  let runs = 0;
  let release;
  const bothHoldOne = new Promise((resolve) => (release = resolve));
  const lockInTurn = ([first, second]) =>
    server.db.write(async ({ sql }) => {
      const lock = (id) => sql.select('SELECT id FROM accounts WHERE id = ? FOR UPDATE', [id]);
      await lock(first);
      if (++runs === 2) release();
      await bothHoldOne;
      await lock(second);
    });
  await Promise.all([lockInTurn(ids), lockInTurn(ids.toReversed())]);
  assert.ok(runs > 2);
});

test('while the database is down the server says so, and then carries on with nothing lost', async (t) => {
  const server = await startServer();
  t.after(server.stop);
  const api = createAccountApi({ baseUrl: server.url, tokens: await server.signIn('9876543210') });
  const customers = [aCustomer()];
  await api.createShop(aShop());
  await api.push({ customers });

  await mariaDb.kill();
  assertRefused(await call(server.url, 'GET /health'), 503, 'unavailable');
  // Never a 401, which would sign the phone out.
  await assert.rejects(api.push({ customers: [aCustomer()] }), { status: 500, code: 'server' });

  await mariaDb.start();
  assert.equal((await call(server.url, 'GET /health')).status, 200);
  assert.deepEqual((await api.pull()).customers, customers);
});

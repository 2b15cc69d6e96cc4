import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { RECORD_KINDS } from '@kirana/core/records';
import fc from 'fast-check';
import { logger } from '../src/utils/logger.js';
import { assertRefused, assertRejected } from './support/assertions.js';
import { PHONE, startInProcess } from './support/inProcess.js';
import { createMemoryApi } from './support/memoryApi.js';
import {
  aBill,
  aCategory,
  aCreditSale,
  aCustomer,
  anEntry,
  aProduct,
  aShop,
  many,
  recordsIn,
} from './support/records.js';

const ROUTES_WITH_A_BODY = [
  'POST /auth/otp/request',
  'POST /auth/otp/verify',
  'POST /auth/refresh',
  'POST /auth/signout',
  'POST /shop',
  'PUT /shop',
  'POST /sync/push',
];

async function signedInShop(t, env) {
  const server = await startInProcess(t, env);
  const { token } = await server.signIn();
  const send = (route, body, headers) => server.call(route, { token, body, headers });
  await send('POST /shop', aShop());
  return { server, send };
}

const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);

test('a body that cannot be read gets 400, and one too large 413, on every route', async (t) => {
  const { send } = await signedInShop(t);
  const huge = JSON.stringify({ padding: 'x'.repeat(2 ** 21) });
  for (const route of ROUTES_WITH_A_BODY) {
    for (const body of [undefined, '{"phone":', 'null', '"text"', '[]', nested(5_000)]) {
      assertRefused(await send(route, body), 400, 'invalid', route);
    }
    for (const headers of [
      { 'content-type': 'text/plain' },
      { 'content-type': 'application/json; charset=klingon' },
      { 'content-encoding': 'gzip' },
    ]) {
      assertRefused(await send(route, '{}', headers), 400, 'invalid', route);
    }
    assertRefused(await send(route, huge), 413, 'too_large', route);
    assertRefused(
      await send(route, gzipSync(huge), { 'content-encoding': 'gzip' }),
      413,
      'too_large',
      route,
    );
  }
});

test('a wrong address or query gets a refusal in the usual form', async (t) => {
  const { send } = await signedInShop(t);
  for (const query of ['since=', 'since=%', 'since=a&since=b']) {
    assertRefused(await send(`GET /sync/pull?${query}`), 400, 'invalid', query);
  }
  for (const route of ['GET /sync/push', 'POST /nothing', 'GET /%']) {
    assertRefused(await send(route), 404, 'not_found', route);
  }
});

test('deep or endless values inside an item reject that item alone', async (t) => {
  const { send } = await signedInShop(t);
  const deep = aCustomer({ name: 'DEEP' });
  const endless = aBill(aProduct(), { lines: many(300_000, () => 0) });
  const good = aCustomer({ ignored: 'DEEP' });
  const text = JSON.stringify({ customers: [deep, good], bills: [endless] });
  const { body } = await send('POST /sync/push', text.replaceAll('"DEEP"', nested(200_000)));
  assertRejected(body, [deep, endless], 'invalid');
  assert.deepEqual(body.accepted, [good.id]);
});

test('whatever is put in a field, the database stores just what the stand-in does', async (t) => {
  const { send } = await signedInShop(t);
  const standIn = createMemoryApi();
  await standIn.createShop(aShop());
  const cursors = { real: (await send('GET /sync/pull')).body.cursor };
  const anyValue = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.string({ unit: 'binary', maxLength: 70 }),
    fc.integer(),
    fc.date({ noInvalidDate: true, min: new Date('0000-01-01'), max: new Date('9999-12-31') }),
  );
  const byId = (page) => new Map(recordsIn(page).map((record) => [record.id, record]));

  const spoilings = fc.array(fc.tuple(fc.nat(), fc.nat(), anyValue), {
    minLength: 1,
    maxLength: 3,
  });
  const property = fc.asyncProperty(spoilings, async (spoils) => {
    const [customer, product] = [aCustomer(), aProduct()];
    const changes = {
      customers: [customer],
      categories: [aCategory()],
      products: [product],
      ...aCreditSale(customer, product),
    };
    const targets = [...recordsIn(changes), changes.bills[0].seller, ...changes.bills[0].lines];
    for (const [which, field, value] of spoils) {
      const target = targets[which % targets.length];
      const names = Object.keys(target);
      target[names[field % names.length]] = value;
    }
    const { body: answer } = await send('POST /sync/push', changes);
    assert.deepEqual(answer, await standIn.push(changes));
    assert.equal(answer.accepted.length + answer.rejected.length, RECORD_KINDS.length);

    const real = (await send(`GET /sync/pull?since=${cursors.real}`)).body;
    const expected = await standIn.pull(cursors.standIn);
    assert.deepEqual(byId(real), byId(expected));
    Object.assign(cursors, { real: real.cursor, standIn: expected.cursor });
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
});

test("a pull misses nothing when the server's clock stands still or steps back", async (t) => {
  const { server, send } = await signedInShop(t);
  let { cursor } = (await send('GET /sync/pull')).body;
  for (const step of [0, 0, -60_000]) {
    server.moveClock(step);
    const customers = [aCustomer()];
    await send('POST /sync/push', { customers });
    const { body } = await send(`GET /sync/pull?since=${cursor}`);
    assert.deepEqual(body.customers, customers);
    ({ cursor } = body);
  }
});

test('a database that fails gives 5xx, keeps none of the push and logs none of the ledger', async (t) => {
  const { server, send } = await signedInShop(t);
  const logged = t.mock.method(logger, 'error', () => {});
  const rename = (from, to) => server.db.sequelize.query(`ALTER TABLE ${from} RENAME TO ${to}`);
  const { sequelize } = server.db;
  await server.dailyJob.firstRun;

  // The second table written refuses, after the first has taken its row.
  await sequelize.query('CREATE UNIQUE INDEX one_note ON ledger_entries (note)');
  const customer = aCustomer({ phone: PHONE });
  const ledgerEntries = many(2, () => anEntry(customer, { note: 'private note' }));
  assertRefused(
    await send('POST /sync/push', { customers: [customer], ledgerEntries }),
    500,
    'server',
  );
  assert.deepEqual(recordsIn((await send('GET /sync/pull')).body), []);

  await rename('accounts', 'away');
  assertRefused(await send('GET /health'), 503, 'unavailable');
  assertRefused(await send('GET /sync/pull'), 500, 'server');
  await rename('away', 'accounts');
  assert.equal((await send('GET /health')).status, 200);

  const log = JSON.stringify(logged.mock.calls.map((entry) => entry.arguments));
  assert.match(log, /POST \/sync\/push failed/);
  assert.doesNotMatch(log, new RegExp(`private note|Ramesh|${PHONE}`));
});

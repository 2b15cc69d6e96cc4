import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import jwt from 'jsonwebtoken';
import { assertRefused, assertRejected } from './support/assertions.js';
import { startInProcess } from './support/inProcess.js';
import {
  aBill,
  aCreditSale,
  aCustomer,
  anEntry,
  aProduct,
  aRevision,
  aShop,
  later,
  recordsIn,
} from './support/records.js';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const SIGNED_IN_ROUTES = [
  'POST /shop',
  'PUT /shop',
  'POST /sync/push',
  'GET /sync/pull',
  'DELETE /account',
];

const refresh = (server, refreshToken) =>
  server.call('POST /auth/refresh', { body: { refreshToken } });
const saveShop = (server, token) => server.call('POST /shop', { token, body: aShop() });

test('a token lasts an hour, and the same refresh token gives another again and again', async (t) => {
  const server = await startInProcess(t);
  const { token, refreshToken } = await server.signIn();
  server.moveClock(HOUR_MS - 1_000);
  assert.equal((await saveShop(server, token)).status, 201);
  server.moveClock(1_000);
  assertRefused(await saveShop(server, token), 401, 'unauthorized');

  await refresh(server, refreshToken);
  const { body } = await refresh(server, refreshToken);
  assert.deepEqual(Object.keys(body), ['token']);
  assert.equal((await saveShop(server, body.token)).status, 200);
  assert.ok(!JSON.stringify(await server.tables()).includes(refreshToken.split('.')[1]));
});

test('a refresh token lasts 180 days from its last use', async (t) => {
  const server = await startInProcess(t);
  const { refreshToken } = await server.signIn();
  for (let uses = 0; uses < 2; uses += 1) {
    server.moveClock(180 * DAY_MS - 1);
    await server.dailyJob.task.execute();
    assert.equal((await refresh(server, refreshToken)).status, 200);
  }
  server.moveClock(180 * DAY_MS);
  assertRefused(await refresh(server, refreshToken), 401, 'unauthorized');
  await server.dailyJob.task.execute();
  assert.deepEqual((await server.tables()).sessions, []);
});

test('signing out answers 204, also when it is sent again', async (t) => {
  const server = await startInProcess(t);
  const { refreshToken } = await server.signIn();
  const signOut = () => server.call('POST /auth/signout', { body: { refreshToken } });
  assert.deepEqual([(await signOut()).status, (await signOut()).status], [204, 204]);
});

test('every route refuses a token that this server did not give', async (t) => {
  const secret = 'a secret for this test alone';
  const server = await startInProcess(t, { JWT_SECRET: secret });
  const { token, refreshToken, accountId } = await server.signIn();
  const claims = jwt.decode(token);
  const badTokens = {
    none: undefined,
    garbled: 'a.b.c',
    'a refresh token': refreshToken,
    unsigned: jwt.sign(claims, '', { algorithm: 'none' }),
    "another server's": jwt.sign(claims, 'another secret'),
    'of an unknown account': jwt.sign({ ...claims, sub: randomUUID() }, secret),
  };
  for (const [what, bad] of Object.entries(badTokens)) {
    for (const route of SIGNED_IN_ROUTES) {
      assertRefused(
        await server.call(route, { token: bad }),
        401,
        'unauthorized',
        `${route}, ${what}`,
      );
    }
  }
  for (const bad of ['', token, accountId, `${accountId}.guess`, `${randomUUID()}.guess`]) {
    assertRefused(await refresh(server, bad), 401, 'unauthorized');
  }
});

test("no route reaches another shop, even when given that shop's ids", async (t) => {
  const server = await startInProcess(t);
  const [owner, stranger] = [await server.signIn(), await server.signIn('9876500000')];
  const send = async ({ token }, route, body) => (await server.call(route, { token, body })).body;
  const [customer, product] = [aCustomer(), aProduct()];
  const sale = aCreditSale(customer, product);
  await saveShop(server, owner.token);
  await send(owner, 'POST /sync/push', { customers: [customer], products: [product], ...sale });
  const before = await send(owner, 'GET /sync/pull');
  assert.equal(recordsIn(before).length, 5);

  const ownersIds = { id: owner.accountId, shopId: owner.accountId, accountId: owner.accountId };
  await send(stranger, 'POST /shop', aShop({ ...ownersIds, name: 'Other', updatedAt: later(1) }));
  await send(stranger, 'PUT /shop', aShop({ ...ownersIds, name: 'Another', updatedAt: later(2) }));
  const page = await send(stranger, `GET /sync/pull?${new URLSearchParams(ownersIds)}`);
  assert.deepEqual([page.shop.name, recordsIn(page)], ['Another', []]);

  const children = {
    bills: [aBill(product)],
    ledgerEntries: [anEntry(customer), aRevision(sale.ledgerEntries[0])],
    stockMoves: sale.stockMoves,
  };
  const answer = await send(stranger, 'POST /sync/push', { ...children, ...ownersIds });
  assertRejected(answer, recordsIn(children), 'missing_parent');

  // The same ids are simply the stranger's own records, numbered from the stranger's own 1.
  const renamed = { ...customer, name: 'Renamed', updatedAt: later(1) };
  const bills = [aBill(product), { ...sale.bills[0], status: 'cancelled' }];
  const own = await send(stranger, 'POST /sync/push', {
    customers: [customer],
    products: [product],
    bills,
  });
  await send(stranger, 'POST /sync/push', { customers: [renamed] });
  assert.deepEqual(
    own.numbers.map(({ seq }) => seq),
    [1, 2],
  );

  const spliced = `${owner.accountId}.${stranger.refreshToken.split('.')[1]}`;
  assertRefused(await refresh(server, spliced), 401, 'unauthorized');
  for (const refreshToken of [spliced, stranger.refreshToken]) {
    await send(stranger, 'POST /auth/signout', { ...ownersIds, refreshToken, others: true });
  }
  await send(stranger, `DELETE /account?${new URLSearchParams(ownersIds)}`);
  await server.dailyJob.task.execute();
  assert.deepEqual(await send(owner, 'GET /sync/pull'), before);
});

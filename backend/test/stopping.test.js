import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { createAccountApi } from '../../app/src/lib/endpoints.js';
import { call } from './support/http.js';
import {
  aCreditSale,
  aCustomer,
  aProduct,
  aShop,
  idsOf,
  many,
  pullAll,
  recordsIn,
} from './support/records.js';
import { startServer } from './support/runningServer.js';

async function runningShop(t) {
  const server = await startServer();
  t.after(server.stop);
  const tokens = await server.signIn('9876543210');
  const api = createAccountApi({ baseUrl: server.url, tokens });
  await api.createShop(aShop());
  return { server, api, token: tokens.token };
}

test('SIGKILL during pushes loses nothing acknowledged, and leaves no half push or gap', async (t) => {
  const { server, api } = await runningShop(t);
  const [customer, product] = [aCustomer(), aProduct()];
  await api.push({ customers: [customer], products: [product] });
  const acknowledged = [];
  const unanswered = [];

  async function sellUntilKilled(killAt) {
    for (;;) {
      const sale = aCreditSale(customer, product);
      const answer = await api.push(sale).catch((error) => assert.equal(error.code, 'network'));
      if (!answer) return unanswered.push(sale);
      if (acknowledged.push({ sale, ...answer.numbers[0] }) === killAt) server.kill('SIGKILL');
    }
  }

  for (const pushesBeforeKill of [1, 17, 60]) {
    const killAt = acknowledged.length + pushesBeforeKill;
    await Promise.all(many(10, () => sellUntilKilled(killAt)));
    await server.restart();

    const stored = new Map(recordsIn(await pullAll(api)).map((record) => [record.id, record]));
    const partsStored = (sale) => recordsIn(sale).filter(({ id }) => stored.has(id)).length;
    for (const { sale, id, number } of acknowledged) {
      assert.deepEqual([partsStored(sale), stored.get(id)?.number], [3, number]);
    }
    for (const sale of unanswered) assert.ok([0, 3].includes(partsStored(sale)));
  }

  for (const sale of unanswered) await api.push(sale);
  const { bills, ledgerEntries } = await pullAll(api);
  const sales = [...acknowledged.map(({ sale }) => sale), ...unanswered];
  assert.deepEqual(idsOf(ledgerEntries), idsOf(sales.flatMap((sale) => sale.ledgerEntries)));
  assert.deepEqual(
    bills.map(({ seq }) => seq).sort((a, b) => a - b),
    many(sales.length, (index) => index + 1),
  );
});

test('SIGTERM lets a push under way finish, and then exits with 0', async (t) => {
  const { server, api, token } = await runningShop(t);
  const customer = aCustomer();
  const request = http.request(`${server.url}/sync/push`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(request, 'continue');

  const ended = server.kill('SIGTERM');
  const isListening = () => call(server.url, 'GET /health', { agent: false }).catch(() => false);
  while (await isListening());
  const [response] = await once(request.end(JSON.stringify({ customers: [customer] })), 'response');
  assert.deepEqual((await json(response)).accepted, [customer.id]);
  assert.deepEqual(await ended, { code: 0, signal: null });

  await server.restart();
  assert.deepEqual((await api.pull()).customers, [customer]);
});

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { invoiceNumber } from '@kirana/core/gst';
import { startDeployment } from './support/deployment.js';
import { call } from './support/http.js';
import {
  aBill,
  aCustomer,
  anEntry,
  aProduct,
  aShop,
  idsOf,
  later,
  many,
  pullAll,
  recordsIn,
} from './support/records.js';

const CLIENTS = 50;

const deployment = await startDeployment();
after(deployment.stop);

const atOnce = (count, work) => Promise.all(many(count, work));

async function countAnswers(count, route, body) {
  const counts = {};
  for (const answer of await atOnce(count, () => call(deployment.nextUrl(), route, { body }))) {
    const outcome = answer.body.code ?? 'ok';
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

async function codeSentTo(phone) {
  const [server] = deployment.servers;
  await call(server.url, 'POST /auth/otp/request', { body: { phone } });
  return server.codeFor(phone);
}

test('no pull misses a push or sees half of one, with 50 clients on one shop', async () => {
  const api = await deployment.newAccount();
  await api.createShop(aShop());
  const sent = new Map();
  let pushing = true;

  async function keepPushing() {
    let customer = aCustomer();
    for (let round = 1; round <= 6; round += 1) {
      customer = { ...customer, updatedAt: later(round) };
      const entry = anEntry(customer);
      const changes = {
        customers: [customer],
        ledgerEntries: [entry, anEntry(customer, { note: entry.id })],
      };
      assert.deepEqual((await api.push(changes)).rejected, []);
      for (const record of recordsIn(changes)) sent.set(record.id, record);
    }
  }

  async function keepPulling() {
    const seen = new Map();
    let page = {};
    for (let isLast = false; !isLast || page.hasMore;) {
      isLast = !pushing;
      page = await api.pull(page.cursor);
      assert.equal(page.ledgerEntries.length % 2, 0, 'a push was split');
      for (const { id } of page.ledgerEntries) assert.ok(!seen.has(id), 'an entry came twice');
      for (const record of recordsIn(page)) seen.set(record.id, record);
    }
    return seen;
  }

  const pushes = atOnce(CLIENTS, keepPushing).finally(() => (pushing = false));
  const [views] = await Promise.all([atOnce(5, keepPulling), pushes]);
  assert.equal(sent.size, CLIENTS * 13);
  for (const seen of views) assert.deepEqual(seen, sent);
});

test('invoice numbers have no gap or repeat, with 50 clients billing across 1 April', async () => {
  const api = await deployment.newAccount();
  await atOnce(10, () => api.createShop(aShop()));
  const product = aProduct();
  await api.push({ products: [product] });

  const answers = await atOnce(CLIENTS, async () => {
    const bills = [
      aBill(product, { createdAt: '2027-03-31T18:29:59.999Z' }),
      aBill(product, { totalPaise: 1 }),
      aBill(product, { createdAt: '2027-03-31T18:30:00.000Z' }),
    ];
    // A retry that overtakes the first try, as after a timeout.
    const [first, retry] = await atOnce(2, () => api.push({ bills }));
    assert.deepEqual(retry, first);
    return first.numbers;
  });

  const { bills } = await pullAll(api);
  const expected = ['2026-27', '2027-28'].flatMap((fy) =>
    many(CLIENTS, (index) => invoiceNumber('INV', fy, index + 1)),
  );
  assert.deepEqual(bills.map(({ number }) => number).sort(), expected);
  assert.deepEqual(idsOf(bills), idsOf(answers.flat()));
  for (const { id, number } of answers.flat()) {
    assert.equal(bills.find((bill) => bill.id === id).number, number);
  }
});

test('requests sent all at once get one code', async () => {
  const counts = await countAnswers(20, 'POST /auth/otp/request', { phone: '9876500001' });
  assert.deepEqual(counts, { ok: 1, rate_limited: 19 });
});

test('wrong tries sent all at once are still three', async () => {
  const phone = '9876500002';
  const code = (await codeSentTo(phone)) === '111111' ? '222222' : '111111';
  const counts = await countAnswers(20, 'POST /auth/otp/verify', { phone, code });
  assert.deepEqual(counts, { code_incorrect: 3, new_code_needed: 17 });
});

test('the right code sent many times at once works once', async () => {
  const phone = '9876500003';
  const counts = await countAnswers(20, 'POST /auth/otp/verify', {
    phone,
    code: await codeSentTo(phone),
  });
  assert.deepEqual(counts, { ok: 1, new_code_needed: 19 });
});

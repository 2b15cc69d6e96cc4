import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertRejected } from '../support/assertions.js';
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
} from '../support/records.js';

export function billContract({ stockedShop }) {
  const numbersOf = async (api, bills) =>
    (await api.push({ bills })).numbers.map(({ number }) => number);

  it('numbers GST bills in the order sent, and gives the same numbers on a repeat', async () => {
    const { api, product } = await stockedShop();
    const bills = [
      aBill(product, { createdAt: later(9) }),
      aBill(product, { isGst: false }),
      aBill(product),
    ];
    const numbers = [
      { id: bills[0].id, number: 'INV/26-27/0001', seq: 1 },
      { id: bills[2].id, number: 'INV/26-27/0002', seq: 2 },
    ];
    assert.deepEqual((await api.push({ bills })).numbers, numbers);
    assert.deepEqual((await api.push({ bills })).numbers, numbers);

    const pulled = (await api.pull()).bills;
    const stored = bills.map(({ id }) => pulled.find((bill) => bill.id === id));
    assert.deepEqual(stored, [
      { ...bills[0], ...numbers[0] },
      { ...bills[1], number: null, seq: null },
      { ...bills[2], ...numbers[1] },
    ]);
    const claimingANumber = aBill(product, { number: 'INV/26-27/0099', seq: 99 });
    assert.deepEqual(await numbersOf(api, [claimingANumber]), ['INV/26-27/0003']);
  });

  it('starts again at midnight in India on 1 April, and carries on the old year for a late bill', async () => {
    const { api, product } = await stockedShop();
    const march = () => aBill(product, { createdAt: '2027-03-31T18:29:59.999Z' });
    const april = () => aBill(product, { createdAt: '2027-03-31T18:30:00.000Z' });
    assert.deepEqual(await numbersOf(api, [march(), april()]), [
      'INV/26-27/0001',
      'INV/27-28/0001',
    ]);
    assert.deepEqual(await numbersOf(api, [april(), march()]), [
      'INV/27-28/0002',
      'INV/26-27/0002',
    ]);
  });

  it('uses the current prefix, and leaves earlier numbers alone', async () => {
    const { api, product } = await stockedShop();
    const first = aBill(product);
    await api.push({ bills: [first] });
    await api.updateShop(aShop({ invoicePrefix: 'SHARMA', updatedAt: later(1) }));
    const numbers = await numbersOf(api, [first, aBill(product)]);
    assert.deepEqual(numbers, ['INV/26-27/0001', 'SHARMA/2627/0002']);
  });

  it('changes a bill only by cancelling it, and never reuses its number', async () => {
    const { api, product } = await stockedShop();
    const bill = aBill(product);
    const { numbers } = await api.push({ bills: [bill] });
    const cancelled = { ...bill, status: 'cancelled', updatedAt: later(-1_000) };
    await api.push({ bills: [{ ...cancelled, paymentMode: 'upi' }] });
    await api.push({ bills: [{ ...bill, updatedAt: later(1_000) }] });
    assert.deepEqual((await api.pull()).bills, [{ ...cancelled, ...numbers[0] }]);

    const next = [aBill(product, { status: 'cancelled' }), aBill(product)];
    assert.deepEqual(await numbersOf(api, next), ['INV/26-27/0002', 'INV/26-27/0003']);
  });

  it('gives no number to a bill that it rejects', async () => {
    const { api, product } = await stockedShop();
    const faults = [
      { totalPaise: 1 },
      { fy: '2025-26' },
      { lineCount: 201 },
      { paymentMode: 'credit' },
    ];
    const bad = faults.map((fault) => aBill(product, fault));
    const good = aBill(product, { lineCount: 200 });
    const answer = await api.push({ bills: [...bad, good] });
    assertRejected(answer, bad, 'invalid');
    assert.deepEqual(answer.numbers, [{ id: good.id, number: 'INV/26-27/0001', seq: 1 }]);
  });

  const SPOILERS = {
    bill: ['invalid', (sale) => (sale.bills[0].cgstPaise += 1)],
    entry: ['missing_parent', (sale) => (sale.ledgerEntries[0].customerId = aCustomer().id)],
    move: ['invalid', (sale) => (sale.stockMoves[0].delta = 0.0001)],
    line: ['missing_parent', (sale) => (sale.bills[0].lines[0].productId = aProduct().id)],
  };
  for (const [part, [code, spoil]] of Object.entries(SPOILERS)) {
    it(`rejects a whole sale for a fault in its ${part}, and takes the next`, async () => {
      const { api, customer, product } = await stockedShop();
      const { cursor } = await api.pull();
      const [bad, good] = [aCreditSale(customer, product), aCreditSale(customer, product)];
      spoil(bad);
      const both = Object.keys(bad).map((kind) => [kind, [...bad[kind], ...good[kind]]]);
      const answer = await api.push(Object.fromEntries(both));
      assertRejected(answer, recordsIn(bad), code);
      assert.deepEqual(
        answer.numbers.map(({ seq }) => seq),
        [1],
      );
      const stored = recordsIn(await api.pull(cursor));
      assert.deepEqual(
        stored.map(({ id }) => id),
        answer.accepted,
      );
    });
  }

  it('rejects what rests on a sale that fell, and nothing else', async () => {
    const { api, customer, product } = await stockedShop();
    const sale = aCreditSale(customer, product);
    sale.stockMoves[0].productId = aProduct().id;
    const free = anEntry(customer);
    sale.ledgerEntries.push(aRevision(sale.ledgerEntries[0], { billId: null }), free);
    assert.deepEqual((await api.push(sale)).accepted, [free.id]);
    assert.deepEqual((await api.pull()).ledgerEntries, [free]);
  });
}

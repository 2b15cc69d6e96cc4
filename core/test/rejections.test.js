import assert from 'node:assert/strict';
import { test } from 'node:test';
import { subjectOf } from '../src/rejections.js';

const entry = { type: 'credit', customerId: 'ramesh', amountPaise: 500, date: '2026-12-01' };
const move = { productId: 'sugar', at: '2026-12-01T19:00:00.000Z' };

test('a bill is named before its entry and moves, on its day in India', () => {
  const bill = { id: 'b', customerId: 'ramesh', totalPaise: 500, createdAt: move.at };
  assert.deepEqual(subjectOf({ bills: [bill], ledgerEntries: [entry], stockMoves: [move] }), {
    kind: 'bill',
    billId: 'b',
    customerId: 'ramesh',
    amountPaise: 500,
    date: '2026-12-02',
  });
});

test('a new customer or product is named before its opening figure', () => {
  assert.deepEqual(subjectOf({ customers: [{ id: 'ramesh' }], ledgerEntries: [entry] }), {
    kind: 'customer',
    customerId: 'ramesh',
  });
  assert.deepEqual(subjectOf({ products: [{ id: 'sugar' }], stockMoves: [move] }), {
    kind: 'product',
    productId: 'sugar',
  });
});

test('a moved entry is named by the customer it went to', () => {
  const ledgerEntries = [
    { ...entry, deleted: true },
    { ...entry, customerId: 'suresh' },
  ];
  assert.equal(subjectOf({ ledgerEntries }).customerId, 'suresh');
});

test('what is left of a partly accepted action still has a name', () => {
  assert.equal(subjectOf({ ledgerEntries: [{ ...entry, deleted: true }] }).kind, 'credit');
  assert.equal(subjectOf({ stockMoves: [move] }).kind, 'stock');
  assert.deepEqual(subjectOf({ categories: [{ name: 'Oil' }] }), { kind: 'category', name: 'Oil' });
  assert.deepEqual(subjectOf({ shop: { name: 'Gupta' } }), { kind: 'shop', name: 'Gupta' });
});

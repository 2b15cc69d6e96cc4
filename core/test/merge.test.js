import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { mergePulled, mergeRecord } from '../src/merge.js';
import { SEEDED } from './support/entries.js';

const [EARLY, LATE] = ['2027-01-01T00:00:00.000Z', '2027-01-02T00:00:00.000Z'];

const customer = fc.record(
  {
    name: fc.constantFrom('Anu', 'Raju', 'रमेश'),
    phone: fc.constantFrom(null, '9876543210'),
    deleted: fc.boolean(),
    updatedAt: fc.constantFrom(EARLY, LATE),
  },
  { noNullPrototype: true },
);

test('phone and server keep the same copy of a record, in whatever order copies arrive', () => {
  const agree = fc.property(fc.array(customer, { minLength: 1 }), (copies) => {
    const onServer = copies.reduce((held, copy) => mergeRecord('customers', held, copy));
    const onPhone = copies.reduceRight((held, copy) => mergePulled('customers', held, copy));
    assert.deepEqual(onPhone, onServer);
    assert.ok(copies.every((copy) => copy.updatedAt <= onServer.updatedAt));
  });
  fc.assert(agree, SEEDED);
});

test('a bill is cancelled if either copy is, and its number is the server’s', () => {
  const numbered = { status: 'active', number: 'INV/26-27/0001', updatedAt: LATE };
  const cancelled = { status: 'cancelled', number: null, updatedAt: EARLY };
  for (const merged of [
    mergeRecord('bills', numbered, cancelled),
    mergePulled('bills', cancelled, numbered),
  ]) {
    assert.deepEqual([merged.status, merged.number], ['cancelled', 'INV/26-27/0001']);
  }
  assert.equal(mergeRecord('bills', cancelled, numbered), cancelled);
});

test('the first copy of an entry stays, and the server’s replaces the phone’s', () => {
  const [first, second] = [{ amountPaise: 1 }, { amountPaise: 2 }];
  assert.equal(mergeRecord('ledgerEntries', first, second), first);
  assert.equal(mergePulled('ledgerEntries', first, second), second);
});

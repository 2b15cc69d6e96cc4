import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MAX_AMOUNT_PAISE } from '../src/limits.js';
import { formatRupees, formatRupeesExact, parseAmount, rupeesAsTyped } from '../src/money.js';
import { SEEDED } from './support/entries.js';

const TYPED_AMOUNTS = [
  ['500', 50000],
  ['25,000', 2500000],
  ['1,23,456.5', 12345650],
  ['123,456', 12345600],
  [' ₹ 500 ', 50000],
  ['Rs. 500/-', 50000],
  ['RS500', 50000],
  ['500 rupees', 50000],
  ['\u202a500\u202c', 50000],
  ['.5', 50],
  ['19.99', 1999],
  ['१२३', 12300],
  ['૫૦.૫', 5050],
  ['௧௦', 1000],
  ['౯౯', 9900],
  ['10000000', 1000000000],
];

const REFUSED_AMOUNTS = [
  ['', 'amount_empty'],
  ['₹', 'amount_empty'],
  ['12,5', 'amount_comma'],
  ['12,50', 'amount_comma'],
  ['1.234', 'amount_decimals'],
  ['1e3', 'amount_not_a_number'],
  ['1.2.3', 'amount_not_a_number'],
  ['.', 'amount_not_a_number'],
  ['-5', 'amount_negative'],
  ['0', 'amount_zero'],
  ['10000000.01', 'amount_too_large'],
  ['9'.repeat(400), 'amount_too_large'],
];

test('an amount is read as people type it', () => {
  for (const [typed, paise] of TYPED_AMOUNTS)
    assert.deepEqual(parseAmount(typed), { value: paise }, typed);
});

test('an unclear amount is refused with its cause', () => {
  for (const [typed, error] of REFUSED_AMOUNTS)
    assert.deepEqual(parseAmount(typed), { error }, typed);
});

test('a price may be zero', () => {
  assert.deepEqual(parseAmount('0', { allowZero: true }), { value: 0 });
});

test('screens show paise only when there are some', () => {
  assert.deepEqual([0, 30000, 30050, 12345600, 1000000000, -5000].map(formatRupees), [
    '₹0',
    '₹300',
    '₹300.50',
    '₹1,23,456',
    '₹1,00,00,000',
    '−₹50',
  ]);
});

test('paper always shows paise', () => {
  assert.deepEqual([12345600, 5].map(formatRupeesExact), ['₹1,23,456.00', '₹0.05']);
});

test('every amount is grouped as Intl groups it, and reads back to the paisa', () => {
  const intl = new Intl.NumberFormat('en-IN', { style: 'currency', currency: 'INR' });
  const roundTrips = fc.property(fc.integer({ min: 1, max: MAX_AMOUNT_PAISE }), (paise) => {
    assert.equal(formatRupeesExact(paise), intl.format(paise / 100));
    for (const format of [formatRupees, formatRupeesExact, rupeesAsTyped]) {
      assert.equal(parseAmount(format(paise)).value, paise);
    }
  });
  fc.assert(roundTrips, { ...SEEDED, numRuns: 1000 });
});

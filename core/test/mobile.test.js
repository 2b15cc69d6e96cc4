import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatMobile, parseMobile } from '../src/mobile.js';
import { SEEDED } from './support/entries.js';

test('every usual spelling of a mobile number gives its ten digits', () => {
  for (const typed of [
    '9876543210',
    '098765 43210',
    '+91 98765-43210',
    '919876543210',
    '0091 9876543210',
    '(+91) 98765–43210',
    '+91 (0) 98765.43210',
    '९८७६५४३२१०',
    '\u202a+91 98765 43210\u202c',
  ]) {
    assert.deepEqual(parseMobile(typed), { value: '9876543210' }, typed);
  }
  assert.deepEqual(parseMobile('9198765432'), { value: '9198765432' });
});

test('anything else is refused with its cause', () => {
  for (const [typed, error] of [
    [' ', 'mobile_empty'],
    ['987654321', 'mobile_length'],
    ['98765432101', 'mobile_length'],
    ['+91 98765432', 'mobile_length'],
    ['ramesh', 'mobile_length'],
    ['1234567890', 'mobile_first_digit'],
    ['+1 415 555 2671', 'mobile_not_indian'],
  ]) {
    assert.deepEqual(parseMobile(typed), { error }, typed);
  }
});

test('any mobile number reads back under any prefix', () => {
  const numbers = fc.integer({ min: 6e9, max: 1e10 - 1 }).map(String);
  const prefixes = fc.constantFrom('', '0', '91', '+91', '+91 ', '0091 ');
  const readsBack = fc.property(numbers, prefixes, (digits, prefix) => {
    assert.equal(parseMobile(prefix + formatMobile(digits)).value, digits);
  });
  fc.assert(readsBack, { ...SEEDED, numRuns: 3000 });
});

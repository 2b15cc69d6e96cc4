import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  amountOfSum,
  ERASE,
  groupedNumber,
  keyOfCharacter,
  paiseOfSum,
  pressKey,
  wholeRupeeOffer,
  workingOf,
} from '../src/keypad.js';
import { rupeesAsTyped } from '../src/money.js';
import { SEEDED } from './support/entries.js';

const typed = (keys) => Array.from(keys).reduce((sum, key) => pressKey(sum, key).value, '');

test('the keypad adds up exactly, × first, and rounds half up once', () => {
  for (const [keys, paise] of [
    ['45+30+12.5', 8750],
    ['2.5×42+30', 13500],
    ['30+2.5×42', 13500],
    ['100−15', 8500],
    ['0.1+0.2', 30],
    ['1.005×1', 101],
    ['6.78×1.079', 732],
    ['0.004+0.004', 1],
    ['10−25+20', 500],
    ['2×3×4−2×2', 2000],
    ['50+', 5000],
    ['50×', 5000],
    ['50×.', 5000],
    ['50+×2', 10000],
    ['+50', 5000],
    ['1..5', 150],
    ['007', 700],
    ['1,25,000+5', 12500500],
  ]) {
    assert.deepEqual(amountOfSum(typed(keys)), { value: paise }, keys);
  }
});

test('a sum that is no amount names the cause', () => {
  for (const [keys, error] of [
    ['', 'amount_empty'],
    ['.', 'amount_empty'],
    ['10−10', 'amount_zero'],
    ['0.004', 'amount_zero'],
    ['12,5+1', 'amount_comma'],
    ['10−25', 'amount_negative'],
    ['10000000+0.01', 'amount_too_large'],
    ['9'.repeat(199), 'amount_too_large'],
  ]) {
    assert.deepEqual(amountOfSum(typed(keys)), { error }, keys);
  }
});

test('a key past a limit is refused and the sum is kept', () => {
  assert.deepEqual(pressKey('1.234', '5'), { value: '1.234', error: 'sum_decimals' });
  const full = '1+'.repeat(100);
  assert.deepEqual(pressKey(full, '5'), { value: full, error: 'sum_too_long' });
  assert.equal(pressKey(full, ERASE).value.length, 199);
});

test('a hardware keyboard reaches every key, in Indian digits too', () => {
  assert.equal(Array.from('२*3x4-1+.5', keyOfCharacter).join(''), '2×3×4−1+.5');
  assert.deepEqual(['/', '₹', ' ', 'Enter', 'F1'].map(keyOfCharacter), Array(5).fill(null));
});

test('only a real sum is kept as working, or offers its whole rupee', () => {
  assert.deepEqual(['45+30+', '45+', '45'].map(workingOf), ['45+30', null, null]);
  assert.deepEqual(['2.5×41', '10+0.49', '10+1', '10.5', '0.1+0.1'].map(wholeRupeeOffer), [
    10300,
    1000,
    null,
    null,
    null,
  ]);
});

test('a number is grouped as it is typed', () => {
  assert.deepEqual(['', '007', '123456.', '.50'].map(groupedNumber), [
    '0',
    '7',
    '1,23,456.',
    '0.50',
  ]);
});

test('any run of additions and subtractions is right to the paisa', () => {
  const terms = fc.array(fc.integer({ min: -9_999_999, max: 9_999_999 }), { maxLength: 15 });
  const addsUp = fc.property(terms, (paises) => {
    const keys = paises.map((paise) => (paise < 0 ? '−' : '+') + rupeesAsTyped(Math.abs(paise)));
    assert.equal(
      paiseOfSum(typed(`0${keys.join('')}`)),
      paises.reduce((a, b) => a + b, 0),
    );
  });
  fc.assert(addsUp, SEEDED);
});

test('any keys at all give an amount or a cause', () => {
  const keys = fc.array(fc.constantFrom(...'0159.,+−×', ERASE), { maxLength: 250, size: 'max' });
  const answers = fc.property(keys, (pressed) => {
    const { value, error } = amountOfSum(typed(pressed));
    assert.ok(error ? error.startsWith('amount_') : Number.isSafeInteger(value) && value > 0);
  });
  fc.assert(answers, { ...SEEDED, numRuns: 500 });
});

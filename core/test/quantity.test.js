import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  addQuantities,
  formatQuantity,
  parseLineQuantity,
  parseStockCount,
} from '../src/quantity.js';

test('a line quantity is read as people type it', () => {
  for (const [typed, unit, value] of [
    ['2.5', 'kg', 2.5],
    [' .25 ', 'l', 0.25],
    ['२.५', 'kg', 2.5],
    ['0.001', 'kg', 0.001],
    ['2.0', 'pcs', 2],
    ['9,999', 'g', 9999],
  ]) {
    assert.deepEqual(parseLineQuantity(typed, unit), { value }, typed);
  }
});

test('a wrong line quantity names its fault', () => {
  for (const [typed, unit, error] of [
    ['', 'kg', 'qty_empty'],
    ['0', 'kg', 'qty_zero'],
    ['-1', 'kg', 'qty_negative'],
    ['2,5', 'kg', 'qty_comma'],
    ['1.2345', 'kg', 'qty_decimals'],
    ['1e3', 'kg', 'qty_not_a_number'],
    ['1.5', 'pcs', 'qty_whole'],
    ['9999.001', 'kg', 'qty_too_large'],
    ['9'.repeat(400), 'pcs', 'qty_too_large'],
  ]) {
    assert.deepEqual(parseLineQuantity(typed, unit), { error }, typed);
  }
});

test('a stock count may be nothing, and at most a crore', () => {
  assert.deepEqual(parseStockCount('0', 'pcs'), { value: 0 });
  assert.deepEqual(parseStockCount('1,00,00,001', 'pcs'), { error: 'stock_too_large' });
});

test('quantities add exactly and show with Indian grouping', () => {
  assert.equal(addQuantities(0.1, 0.2), 0.3);
  assert.deepEqual([7.5, -2, 123456.005].map(formatQuantity), ['7.5', '−2', '1,23,456.005']);
});

test('any shown count reads back as itself', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 2_000_000_000 }), (thousandths) => {
      const value = thousandths / 1000;
      assert.deepEqual(parseStockCount(formatQuantity(value), 'kg'), { value });
    }),
    { seed: 1 },
  );
});

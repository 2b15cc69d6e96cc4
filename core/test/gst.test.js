import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { billSums, GST_RATES, invoiceNumber, lineSums, taxLinesOf } from '../src/gst.js';
import { gstinLooksMistyped, parseGstin } from '../src/gstin.js';
import { STATE_CODES, stateTaxName } from '../src/states.js';
import { amountInWords } from '../src/words.js';

// [lines as [quantity, rate with tax, GST %], kind, [taxable, CGST, SGST, IGST, total]], in paise.
// prettier-ignore
const TOTALS = [
  [[[1, 11800, 18]], 'intra-state', [10000, 900, 900, 0, 11800]],
  [[[1, 11800, 18]], 'inter-state', [10000, 0, 0, 1800, 11800]],
  [[[1, 11800, 18]], 'non-GST', [11800, 0, 0, 0, 11800]],
  [[[1, 1000, 18]], 'intra-state', [847, 76, 77, 0, 1000]],
  [[[1, 2490000, 28]], 'intra-state', [1945313, 272343, 272344, 0, 2490000]],
  [[[1.005, 100, 0]], 'intra-state', [101, 0, 0, 0, 101]],
  [[[2.5, 4450, 5], [0.333, 18000, 12], [3, 1000, 18]], 'intra-state', [18489, 815, 815, 0, 20119]],
  [[[1, 1000, 18], [1, 1000, 18]], 'intra-state', [1694, 153, 153, 0, 2000]],
  [[[1, 100000, 0.25]], 'intra-state', [99751, 124, 125, 0, 100000]],
];

for (const [typed, kind, expected] of TOTALS) {
  test(`${kind} bill of ${JSON.stringify(typed)}`, () => {
    const lines = typed.map(([qty, ratePaise, gstRatePct]) =>
      lineSums({ qty, ratePaise, gstRatePct }, kind !== 'non-GST'),
    );
    const sums = billSums(lines, kind === 'inter-state');
    assert.deepEqual(
      [sums.taxablePaise, sums.cgstPaise, sums.sgstPaise, sums.igstPaise, sums.totalPaise],
      expected,
    );
  });
}

test('the taxable value is the nearest paisa, and the parts add up to the total', () => {
  fc.assert(
    fc.property(fc.nat(1_00_00_000_00), fc.constantFrom(...GST_RATES), (ratePaise, gstRatePct) => {
      const line = lineSums({ qty: 1, ratePaise, gstRatePct }, true);
      const { taxablePaise, cgstPaise, sgstPaise } = billSums([line], false);
      assert.ok(Math.abs(taxablePaise - (ratePaise * 100) / (100 + gstRatePct)) <= 0.500001);
      assert.equal(taxablePaise + cgstPaise + sgstPaise, ratePaise);
      assert.ok([0, 1].includes(sgstPaise - cgstPaise));
    }),
    { seed: 1 },
  );
});

test('an invoice number takes the most readable form within 16 characters', () => {
  for (const [prefix, fy, seq, expected] of [
    ['INV', '2026-27', 42, 'INV/26-27/0042'],
    ['INV', '2026-27', 10000, 'INV/26-27/10000'],
    ['ABCDE', '2026-27', 42, 'ABCDE/26-27/0042'],
    ['ABCDE', '2026-27', 10000, 'ABCDE/2627/10000'],
    ['ABCDEF', '2026-27', 42, 'ABCDEF/2627/0042'],
    ['ABCDEF', '2026-27', 10000, 'ABCDEF262710000'],
  ]) {
    assert.equal(invoiceNumber(prefix, fy, seq), expected);
  }
});

test('amounts are spelt in Indian English', () => {
  for (const [paise, words] of [
    [20, 'twenty paise'],
    [10050, 'one hundred rupees and fifty paise'],
    [1000000000, 'one crore rupees'],
  ]) {
    assert.equal(amountInWords(paise), words);
  }
});

test('tax is printed as IGST across states, even at 0%, and otherwise as two halves', () => {
  const sums = { cgstPaise: 0, sgstPaise: 0, igstPaise: 0 };
  const names = (seller, buyer) => taxLinesOf(sums, seller, buyer).map(({ name }) => name);
  assert.deepEqual(names('27', '24'), ['IGST']);
  assert.deepEqual(names('27', '27'), ['CGST', 'SGST']);
  assert.deepEqual(names('27', null), ['CGST', 'SGST']);
  assert.deepEqual(names('04', '04'), ['CGST', 'UTGST']);
});

test('the state codes are 01 to 38 without the retired 25 and 28, and 97', () => {
  const codes = Array.from({ length: 38 }, (_, index) => String(index + 1).padStart(2, '0'));
  assert.deepEqual(STATE_CODES, [...codes.filter((code) => !['25', '28'].includes(code)), '97']);
  assert.deepEqual(
    STATE_CODES.filter((code) => stateTaxName(code) === 'UTGST'),
    ['04', '26', '31', '35', '38', '97'],
  );
});

test('a GSTIN is read in any case and spacing, and a wrong one names its fault', () => {
  assert.deepEqual(parseGstin(' २७ aapfu-0939f 1zv', '27'), { value: '27AAPFU0939F1ZV' });
  assert.deepEqual(parseGstin('27AAPFU0939F1Z', '27'), { error: 'gstin_length' });
  assert.deepEqual(parseGstin('27AAPFUO939F1ZV', '27'), { error: 'gstin_shape' });
  assert.deepEqual(parseGstin('27AAPFU0939F1ZV', '24'), { error: 'gstin_state' });
});

test('changing any one character of a GSTIN makes it look mistyped', () => {
  const gstin = '27AAPFU0939F1ZV';
  for (const [index, held] of [...gstin].entries()) {
    for (const typed of '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ') {
      const changed = gstin.slice(0, index) + typed + gstin.slice(index + 1);
      assert.equal(gstinLooksMistyped(changed), typed !== held, changed);
    }
  }
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { billFormSchema, parseDraft, priceDraft, stepQuantity } from '../src/billForm.js';
import { CUSTOMER, productNamed, selling, SHOP } from './support/shopCounter.js';

const soap = productNamed('Soap', { hsn: '3401' });
const sugar = productNamed('Sugar', { unit: 'kg' });
const costing = (salePricePaise) => [[productNamed('Lot', { salePricePaise }), 1]];
const parse = (...sale) => parseDraft(...selling(...sale));

test('a bill keeps its own copy of the seller, the buyer and each product', () => {
  const { seller, buyerName, lines } = parse([[soap, 2]], { customer: CUSTOMER }).value;
  const { gstRegistered: _registered, ...profile } = SHOP;
  const { id: _id, ...line } = lines[0];
  assert.deepEqual([seller, buyerName], [profile, 'Ramesh']);
  assert.deepEqual(line, {
    productId: soap.id,
    nameSnapshot: 'Soap',
    hsnSnapshot: '3401',
    unitSnapshot: 'pcs',
    qty: 2,
    ratePaise: 11800,
    gstRatePct: 18,
    costPaise: 8000,
    taxablePaise: 20000,
    taxPaise: 3600,
    totalPaise: 23600,
  });
});

test('without GST, or in an unregistered shop, there is no tax and buyer details are ignored', () => {
  const stale = { buyerStateCode: '24', buyerGstin: 'wrong', buyerAddress: 'Surat' };
  for (const { value } of [
    parse([[soap, 1]], { ...stale, isGst: false }),
    parse([[soap, 1]], stale, { ...SHOP, gstRegistered: false }),
  ]) {
    assert.deepEqual([value.isGst, value.taxablePaise, value.igstPaise], [false, 11800, 0]);
    assert.deepEqual(
      [value.buyerStateCode, value.buyerGstin, value.buyerAddress],
      [null, null, null],
    );
  }
});

test('credit needs a customer', () => {
  assert.deepEqual(parse([[soap, 1]], { paymentMode: 'credit' }).errors, {
    customer: 'credit_needs_customer',
  });
});

test('a tax invoice names its buyer when it has their GSTIN, or from ₹50,000', () => {
  const unnamed = { buyerName: 'buyer_name_needed', buyerAddress: 'buyer_address_needed' };
  assert.deepEqual(parse([[soap, 1]], { buyerGstin: SHOP.gstin }).errors, unnamed);
  assert.deepEqual(parse(costing(50_000_00)).errors, unnamed);
  assert.equal(parse(costing(49_999_99)).errors, undefined);
  assert.equal(parse(costing(50_000_00), { isGst: false }).errors, undefined);
  assert.equal(
    parse(costing(50_000_00), { customer: CUSTOMER, buyerAddress: 'Pune' }).errors,
    undefined,
  );
});

test("a buyer's GSTIN must be of the buyer's state", () => {
  const { errors } = parse([[soap, 1]], { buyerGstin: SHOP.gstin, buyerStateCode: '24' });
  assert.equal(errors.buyerGstin, 'gstin_state');
});

test('a total is from one paisa to one crore, and every quantity must be right', () => {
  const linesError = (sales) => parse(sales, { isGst: false }).errors?.lines;
  assert.equal(linesError([]), 'bill_zero');
  assert.equal(linesError(costing(0)), 'bill_zero');
  assert.equal(linesError(costing(1_00_00_000_00)), undefined);
  assert.equal(linesError([...costing(1_00_00_000_00), [soap, 1]]), 'bill_too_large');
  assert.equal(
    linesError([
      [sugar, 1],
      [soap, '1.5'],
    ]),
    'bill_line_wrong',
  );
});

test('selling more than is in stock warns and is allowed', () => {
  const sale = selling([
    [soap, 10],
    [sugar, 10.001],
  ]);
  assert.deepEqual(
    priceDraft(...sale).lines.map((line) => line.exceedsStock),
    [false, true],
  );
  assert.equal(parseDraft(...sale).value.lines.length, 2);
});

test('the schema reports each fault under its field', () => {
  const [draft, counter] = selling([[soap, 0]], { paymentMode: 'credit' });
  const { issues } = billFormSchema(counter).safeParse(draft).error;
  assert.deepEqual(
    issues.map(({ path, message }) => [...path, message]),
    [
      ['lines', 'bill_line_wrong'],
      ['customer', 'credit_needs_customer'],
    ],
  );
});

test('plus and minus step by one, and take off a line that reaches nothing', () => {
  const step = (typedQty, by) => stepQuantity([{ productId: sugar.id, typedQty }], sugar, by);
  assert.equal(stepQuantity([], sugar, 1).value[0].typedQty, '1');
  assert.equal(step('1.1', -1).value[0].typedQty, '0.1');
  assert.equal(step('', 1).value[0].typedQty, '1');
  assert.deepEqual(step('0.5', -1), { value: [] });
  assert.deepEqual(step('9999', 1), { error: 'qty_too_large' });
});

test('a bill takes 200 lines and no more', () => {
  const lines = Array.from({ length: 199 }, (_, productId) => ({ productId, typedQty: '1' }));
  const full = stepQuantity(lines, soap, 1).value;
  assert.deepEqual(stepQuantity(full, sugar, 1), { error: 'bill_too_many_lines' });
  assert.equal(stepQuantity(full, soap, 1).value.length, 200);
});

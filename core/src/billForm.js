import * as z from 'zod/mini';
import { orBlank, textUpTo } from './fields.js';
import { billSums, isInterState, lineSums } from './gst.js';
import { parseGstin } from './gstin.js';
import { derivedId } from './ids.js';
import {
  MAX_ADDRESS_LENGTH,
  MAX_AMOUNT_PAISE,
  MAX_BILL_LINES,
  MAX_LINE_QTY,
  MAX_NAME_LENGTH,
} from './limits.js';
import { addQuantities, parseLineQuantity } from './quantity.js';
import { tidyText } from './text.js';

// A "draft" is the bill form as typed. It has one line, `{ productId, typedQty }`, per product.
// The "counter" is what a draft is read against: `{ shop, productsById }`.

// CGST Rule 46 asks for an unregistered buyer's name and address from this value.
const NAMED_BUYER_FROM_PAISE = 50_000_00;

export const emptyDraft = (id, shop) => ({
  id,
  lines: [],
  customer: null,
  paymentMode: 'cash',
  isGst: true,
  buyerStateCode: shop.stateCode,
  buyerGstin: '',
  buyerName: '',
  buyerAddress: '',
});

export const withTypedQuantity = (lines, productId, typedQty) =>
  lines.map((line) => (line.productId === productId ? { productId, typedQty } : line));

/**
 * The lines with one more (`step` 1) or one less (−1) of a product. A line that reaches nothing is
 * taken off. Gives `{ value }` or `{ error }`.
 */
export function stepQuantity(lines, product, step) {
  const line = lines.find(({ productId }) => productId === product.id);
  const held = line ? (parseLineQuantity(line.typedQty, product.unit).value ?? 0) : 0;
  const qty = addQuantities(held, step);
  if (qty <= 0) return { value: lines.filter((other) => other !== line) };
  if (qty > MAX_LINE_QTY) return { error: 'qty_too_large' };
  if (line) return { value: withTypedQuantity(lines, product.id, String(qty)) };
  if (lines.length >= MAX_BILL_LINES) return { error: 'bill_too_many_lines' };
  return { value: [...lines, { productId: product.id, typedQty: String(qty) }] };
}

function priceLine({ productId, typedQty }, productsById, isGst) {
  const product = productsById.get(productId);
  const { value: qty, error } = parseLineQuantity(typedQty, product.unit);
  if (error) return { product, typedQty, error };
  const { salePricePaise: ratePaise, gstRatePct } = product;
  const sums = lineSums({ qty, ratePaise, gstRatePct }, isGst);
  return { product, typedQty, qty, sums, exceedsStock: qty > product.qty };
}

/**
 * A draft at today's prices: its `sums`, and its `lines`, each with `product` and either `error`
 * or `qty`, `sums` and `exceedsStock`. A line whose product the phone no longer has is left out.
 */
export function priceDraft(draft, { shop, productsById }) {
  const isGst = shop.gstRegistered && draft.isGst;
  const lines = draft.lines
    .filter(({ productId }) => productsById.has(productId))
    .map((line) => priceLine(line, productsById, isGst));
  const interState = isGst && isInterState(shop.stateCode, draft.buyerStateCode);
  const pricedSums = lines.flatMap((line) => line.sums ?? []);
  const sums = billSums(pricedSums, interState);
  const buyerMustBeNamed =
    isGst && (tidyText(draft.buyerGstin) !== '' || sums.totalPaise >= NAMED_BUYER_FROM_PAISE);
  return { isGst, lines, sums, buyerMustBeNamed };
}

function linesError({ lines, sums }) {
  if (lines.some((line) => line.error)) return 'bill_line_wrong';
  if (sums.totalPaise === 0) return 'bill_zero';
  return sums.totalPaise > MAX_AMOUNT_PAISE ? 'bill_too_large' : undefined;
}

const required = (parsed, error) => (parsed.value === '' ? { error } : parsed);

function parseBuyer(draft, { isGst, buyerMustBeNamed }) {
  const customerName = draft.customer?.name;
  const buyer = { buyerName: { value: customerName } };
  if (isGst) {
    buyer.buyerStateCode = { value: draft.buyerStateCode };
    buyer.buyerGstin = orBlank((typed) => parseGstin(typed, draft.buyerStateCode))(
      draft.buyerGstin,
    );
  }
  if (buyerMustBeNamed) {
    const typedName = tidyText(draft.buyerName) || (customerName ?? '');
    const name = textUpTo(MAX_NAME_LENGTH, 'name_too_long')(typedName);
    const address = textUpTo(MAX_ADDRESS_LENGTH, 'address_too_long')(draft.buyerAddress);
    buyer.buyerName = required(name, 'buyer_name_needed');
    buyer.buyerAddress = required(address, 'buyer_address_needed');
  }
  return buyer;
}

const savedLine = (billId, { product, qty, sums }) => ({
  id: derivedId(billId, product.id),
  productId: product.id,
  nameSnapshot: product.name,
  hsnSnapshot: product.hsn,
  unitSnapshot: product.unit,
  qty,
  ratePaise: product.salePricePaise,
  gstRatePct: product.gstRatePct,
  costPaise: product.purchasePricePaise,
  ...sums,
});

/** Gives `{ value }`, the bill without its times and status, or `{ errors }` by field. */
export function parseDraft(draft, counter) {
  const priced = priceDraft(draft, counter);
  const buyer = parseBuyer(draft, priced);
  const errors = [
    ['lines', linesError(priced)],
    ['customer', draft.paymentMode === 'credit' && !draft.customer && 'credit_needs_customer'],
    ...Object.entries(buyer).map(([field, { error }]) => [field, error]),
  ].filter(([, error]) => error);
  if (errors.length > 0) return { errors: Object.fromEntries(errors) };

  const { name, address, stateCode, gstin } = counter.shop;
  return {
    value: {
      id: draft.id,
      customerId: draft.customer?.id ?? null,
      paymentMode: draft.paymentMode,
      isGst: priced.isGst,
      seller: { name, address, stateCode, gstin },
      buyerName: buyer.buyerName.value ?? null,
      buyerAddress: buyer.buyerAddress?.value ?? null,
      buyerStateCode: buyer.buyerStateCode?.value ?? null,
      buyerGstin: buyer.buyerGstin?.value ?? null,
      ...priced.sums,
      lines: priced.lines.map((line) => savedLine(draft.id, line)),
    },
  };
}

/** `parseDraft` as a form's schema. The fields depend on one another, so they are read as one. */
export const billFormSchema = (counter) =>
  z.transform((draft, context) => {
    const { value, errors = {} } = parseDraft(draft, counter);
    for (const [field, message] of Object.entries(errors)) {
      context.issues.push({ code: 'custom', path: [field], message, input: draft[field] });
    }
    return value;
  });

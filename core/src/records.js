import * as z from 'zod/mini';
import { financialYear } from './dates.js';
import { billSums, GST_RATES, isInterState, lineSums } from './gst.js';
import { GSTIN_SHAPE } from './gstin.js';
import { LANGUAGES } from './languages.js';
import {
  MAX_ADDRESS_LENGTH,
  MAX_AMOUNT_PAISE,
  MAX_BILL_LINES,
  MAX_LINE_QTY,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PREFIX_LENGTH,
  MAX_STOCK_QTY,
} from './limits.js';
import { fromThousandths, toThousandths, UNITS } from './quantity.js';
import { STATE_CODES } from './states.js';
import { fitsLength, isStorableText } from './text.js';

// The stored and synced form of every record. Parsing drops unknown fields and makes every
// optional value null, so that two copies of a record can be compared field by field.

export const PAYMENT_MODES = ['cash', 'upi', 'credit'];
export const HSN_SHAPE = /^\d{4,8}$/;
export const PREFIX_SHAPE = new RegExp(`^[A-Za-z0-9/-]{1,${MAX_PREFIX_LENGTH}}$`);

const matching = (shape) => z.string().check(z.regex(shape));
const orNull = (schema) => z._default(z.nullable(schema), null);
const text = (most) =>
  z.string().check(z.refine((value) => fitsLength(value, most) && isStorableText(value)));
const paise = (least) => z.int().check(z.gte(least), z.lte(MAX_AMOUNT_PAISE));
const quantity = (least, most) =>
  z.number().check(
    z.gte(least),
    z.lte(most),
    z.refine((qty) => fromThousandths(toThousandths(qty)) === qty, 'at most three decimals'),
  );

export const idSchema = matching(/^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
const stampSchema = z.iso.datetime({ precision: 3 });

const name = text(MAX_NAME_LENGTH).check(z.regex(/\S/));
const address = text(MAX_ADDRESS_LENGTH);
const stateCode = z.enum(STATE_CODES);
const gstin = orNull(matching(GSTIN_SHAPE));
const hsn = orNull(matching(HSN_SHAPE));
const gstRatePct = z.literal(GST_RATES);
const deleted = z._default(z.boolean(), false);

// A rule across fields runs only once each field has passed.
const rule = (holds, message) =>
  z.refine(holds, { message, when: ({ issues }) => issues.length === 0 });

const gstinIsOfState = (number, state) => !number || !state || number.startsWith(state);

export const shopSchema = z
  .object({
    name,
    address: z._default(address, ''),
    stateCode,
    gstin,
    gstRegistered: z.boolean(),
    invoicePrefix: z._default(matching(PREFIX_SHAPE), 'INV'),
    language: z.enum(LANGUAGES),
    updatedAt: stampSchema,
  })
  .check(rule((shop) => gstinIsOfState(shop.gstin, shop.stateCode), 'GSTIN is of another state'));

const customerSchema = z.object({
  id: idSchema,
  name,
  phone: orNull(matching(/^\d{10}$/)),
  createdAt: stampSchema,
  updatedAt: stampSchema,
  deleted,
});

const categorySchema = z.object({ id: idSchema, name, updatedAt: stampSchema });

const productSchema = z.object({
  id: idSchema,
  name,
  categoryId: orNull(idSchema),
  unit: z.enum(UNITS),
  hsn,
  gstRatePct,
  purchasePricePaise: paise(0),
  salePricePaise: paise(0),
  lowStockAt: quantity(0, MAX_STOCK_QTY),
  updatedAt: stampSchema,
  deleted,
});

const billLineSchema = z.object({
  id: idSchema,
  productId: idSchema,
  nameSnapshot: name,
  hsnSnapshot: hsn,
  unitSnapshot: z.enum(UNITS),
  qty: quantity(0.001, MAX_LINE_QTY),
  ratePaise: paise(0),
  gstRatePct,
  costPaise: paise(0),
  taxablePaise: paise(0),
  taxPaise: paise(0),
  totalPaise: paise(0),
});

const holdsAll = (record, sums) => Object.keys(sums).every((key) => record[key] === sums[key]);

const sumsAreRight = (bill) =>
  bill.lines.every((line) => holdsAll(line, lineSums(line, bill.isGst))) &&
  holdsAll(bill, billSums(bill.lines, isInterState(bill.seller.stateCode, bill.buyerStateCode)));

// The length is checked first, so that a huge array is refused without reading its items.
const billLines = z.pipe(
  z.custom((lines) => lines?.length >= 1 && lines.length <= MAX_BILL_LINES, {
    message: `a bill has 1 to ${MAX_BILL_LINES} lines`,
  }),
  z.array(billLineSchema),
);

const billSchema = z
  .object({
    id: idSchema,
    fy: z.string(),
    customerId: orNull(idSchema),
    paymentMode: z.enum(PAYMENT_MODES),
    isGst: z.boolean(),
    seller: z.object({ name, address: z._default(address, ''), stateCode, gstin }),
    buyerName: orNull(text(MAX_NAME_LENGTH)),
    buyerAddress: orNull(address),
    buyerStateCode: orNull(stateCode),
    buyerGstin: gstin,
    taxablePaise: paise(0),
    cgstPaise: paise(0),
    sgstPaise: paise(0),
    igstPaise: paise(0),
    totalPaise: paise(1),
    status: z.enum(['active', 'cancelled']),
    createdAt: stampSchema,
    updatedAt: stampSchema,
    lines: billLines,
  })
  .check(
    rule(sumsAreRight, 'the sums do not follow from the lines'),
    rule((bill) => bill.fy === financialYear(bill.createdAt), 'fy is not that of createdAt'),
    rule((bill) => bill.paymentMode !== 'credit' || bill.customerId, 'credit needs a customer'),
    rule(
      (bill) => gstinIsOfState(bill.buyerGstin, bill.buyerStateCode),
      'GSTIN is of another state',
    ),
    rule(
      (bill) => new Set(bill.lines.map((line) => line.id)).size === bill.lines.length,
      'two lines share an id',
    ),
  );

const ledgerEntrySchema = z
  .object({
    id: idSchema,
    revises: orNull(idSchema),
    customerId: idSchema,
    type: z.enum(['credit', 'payment']),
    amountPaise: paise(1),
    date: z.iso.date(),
    note: orNull(text(MAX_NOTE_LENGTH)),
    billId: orNull(idSchema),
    createdAt: stampSchema,
    updatedAt: stampSchema,
    deleted,
  })
  .check(rule((entry) => entry.revises !== entry.id, 'an entry cannot revise itself'));

const stockMoveSchema = z.object({
  id: idSchema,
  productId: idSchema,
  delta: quantity(-MAX_STOCK_QTY, MAX_STOCK_QTY),
  reason: z.enum(['sale', 'restock', 'adjust', 'cancel']),
  billId: orNull(idSchema),
  at: stampSchema,
});

/** One schema for each synced array, parents before children. */
export const RECORD_SCHEMAS = {
  customers: customerSchema,
  categories: categorySchema,
  products: productSchema,
  bills: billSchema,
  ledgerEntries: ledgerEntrySchema,
  stockMoves: stockMoveSchema,
};

export const RECORD_KINDS = Object.keys(RECORD_SCHEMAS);

const PARENTS = {
  customers: () => [],
  categories: () => [],
  products: (product) => [['categories', product.categoryId]],
  bills: (bill) => [
    ['customers', bill.customerId],
    ...bill.lines.map((line) => ['products', line.productId]),
  ],
  ledgerEntries: (entry) => [
    ['customers', entry.customerId],
    ['bills', entry.billId],
    ['ledgerEntries', entry.revises],
  ],
  stockMoves: (move) => [
    ['products', move.productId],
    ['bills', move.billId],
  ],
};

/** The `[kind, id]` of every record that this one names. */
export const parentsOf = (kind, record) => PARENTS[kind](record).filter(([, id]) => id);

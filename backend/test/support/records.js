import { randomUUID } from 'node:crypto';
import { financialYear, toStamp } from '@kirana/core/dates';
import { billSums, lineSums } from '@kirana/core/gst';
import { RECORD_KINDS } from '@kirana/core/records';

// Valid records in wire form. Each takes the fields that a test cares about.

const AT = '2027-01-05T10:00:00.123Z';
export const later = (ms) => toStamp(Date.parse(AT) + ms);
export const many = (count, make) => Array.from({ length: count }, (_, index) => make(index));
export const idsOf = (records) => records.map((record) => record.id).sort();

export const aShop = (fields) => ({
  name: 'Sharma Kirana',
  address: 'Shop 4, Laxmi Road\nPune',
  stateCode: '27',
  gstin: '27AAPFU0939F1ZV',
  gstRegistered: true,
  invoicePrefix: 'INV',
  language: 'hi',
  updatedAt: AT,
  ...fields,
});

export const aCustomer = (fields) => ({
  id: randomUUID(),
  name: 'Ramesh Traders',
  phone: null,
  createdAt: AT,
  updatedAt: AT,
  deleted: false,
  ...fields,
});

export const anEntry = (customer, fields) => ({
  id: randomUUID(),
  revises: null,
  customerId: customer.id,
  type: 'credit',
  amountPaise: 50_000,
  date: '2027-01-05',
  note: null,
  billId: null,
  createdAt: AT,
  updatedAt: AT,
  deleted: false,
  ...fields,
});

export const aRevision = (entry, fields) => ({
  ...entry,
  id: randomUUID(),
  revises: entry.id,
  updatedAt: later(1),
  ...fields,
});

export const aCategory = (fields) => ({
  id: randomUUID(),
  name: 'Grains',
  updatedAt: AT,
  ...fields,
});

export const aProduct = (fields) => ({
  id: randomUUID(),
  name: 'Sugar',
  categoryId: null,
  unit: 'kg',
  hsn: '1701',
  gstRatePct: 18,
  purchasePricePaise: 8_000,
  salePricePaise: 11_800,
  lowStockAt: 5,
  updatedAt: AT,
  deleted: false,
  ...fields,
});

export const aMove = (product, fields) => ({
  id: randomUUID(),
  productId: product.id,
  delta: 10,
  reason: 'restock',
  billId: null,
  at: AT,
  ...fields,
});

function aLine(product, isGst) {
  const priced = { qty: 2.5, ratePaise: product.salePricePaise, gstRatePct: product.gstRatePct };
  return {
    id: randomUUID(),
    productId: product.id,
    nameSnapshot: product.name,
    hsnSnapshot: product.hsn,
    unitSnapshot: product.unit,
    costPaise: product.purchasePricePaise,
    ...priced,
    ...lineSums(priced, isGst),
  };
}

export function aBill(product, { lineCount = 1, isGst = true, createdAt = AT, ...fields } = {}) {
  const lines = many(lineCount, () => aLine(product, isGst));
  const { name, address, stateCode, gstin } = aShop();
  return {
    id: randomUUID(),
    fy: financialYear(createdAt),
    customerId: null,
    paymentMode: 'cash',
    isGst,
    seller: { name, address, stateCode, gstin },
    buyerName: null,
    buyerAddress: null,
    buyerStateCode: null,
    buyerGstin: null,
    ...billSums(lines, false),
    status: 'active',
    createdAt,
    updatedAt: createdAt,
    lines,
    ...fields,
  };
}

/** The push of a credit sale: the bill, its entry and its stock move. */
export function aCreditSale(customer, product) {
  const bill = aBill(product, { paymentMode: 'credit', customerId: customer.id });
  return {
    bills: [bill],
    ledgerEntries: [anEntry(customer, { billId: bill.id, amountPaise: bill.totalPaise })],
    stockMoves: [aMove(product, { billId: bill.id, reason: 'sale', delta: -2.5 })],
  };
}

export const recordsIn = (changes) => RECORD_KINDS.flatMap((kind) => changes[kind] ?? []);

/** Pulls page after page. Gives the last page with the arrays of all, and the `pages` themselves. */
export async function pullAll(api, since) {
  const pages = [await api.pull(since)];
  while (pages.at(-1).hasMore) {
    const { cursor } = pages.at(-1);
    if (cursor === pages.at(-2)?.cursor) throw new Error(`The cursor is stuck at ${cursor}`);
    pages.push(await api.pull(cursor));
  }
  const arrays = RECORD_KINDS.map((kind) => [kind, pages.flatMap((page) => page[kind])]);
  return { ...pages.at(-1), ...Object.fromEntries(arrays), pages };
}

import { shiftDay, startOfDayStamp } from '@kirana/core/dates';
import { defineTree } from './pageTree.js';

export const keyOfBill = (bill) => `${bill.createdAt}/${bill.id}`;

export const billTree = defineTree({
  keyOf: keyOfBill,
  figuresOf: (bill) => ({
    from: bill.createdAt,
    to: bill.createdAt,
    active: Number(bill.status === 'active'),
    cancelled: Number(bill.status === 'cancelled'),
  }),
  capacity: 40,
  weightOf: (bill) => 2 + bill.lines.length,
});

/** Bills from one day in India to another, both included, newest first. */
export async function readBills(pages, tree, { from, to, status, limit = Infinity } = {}) {
  const start = from && startOfDayStamp(from);
  const end = to && startOfDayStamp(shiftDay(to, 1));
  const wants = (part) =>
    (!start || part.to >= start) && (!end || part.from < end) && (!status || part[status] > 0);
  const bills = await billTree.newest(pages, tree, { wants, limit: limit + 1 });
  return { bills: bills.slice(0, limit), hasMore: bills.length > limit };
}

export async function readBill(pages, tree, { id, date }) {
  const { bills } = await readBills(pages, tree, { from: date, to: date });
  return bills.find((bill) => bill.id === id) ?? null;
}

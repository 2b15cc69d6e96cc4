import { newEntry } from '../../src/entries.js';
import { newId } from '../../src/ids.js';

export const NOON = Date.parse('2026-12-10T06:30:00.000Z');
export const SEEDED = { seed: 20270106 };

const CUSTOMER_ID = newId();

/** Entries from `[date, signed rupees]`, in the order made, on a clock that stands still. */
export function entriesOf(rows) {
  const entries = [];
  for (const [date, rupees] of rows) {
    const fields = {
      id: newId(),
      customerId: CUSTOMER_ID,
      type: rupees > 0 ? 'credit' : 'payment',
      amountPaise: Math.abs(rupees) * 100,
      date,
    };
    entries.push(newEntry(fields, NOON, entries.at(-1)?.createdAt));
  }
  return entries;
}

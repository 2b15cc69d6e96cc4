import { dayInIndia, stampAfter } from './dates.js';
import { derivedId } from './ids.js';

// What saving and cancelling a bill write. Every id and time follows from the bill alone, so two
// phones that cancel one bill make the same records and it is reversed once.

const movesOf = (bill, reason, sign) =>
  bill.lines.map((line) => ({
    id: derivedId(bill.id, `${reason}/${line.id}`),
    productId: line.productId,
    delta: sign * line.qty,
    reason,
    billId: bill.id,
    at: bill.createdAt,
  }));

function entriesOf(bill) {
  if (bill.paymentMode !== 'credit') return [];
  return [
    {
      id: derivedId(bill.id, 'entry'),
      revises: null,
      customerId: bill.customerId,
      type: 'credit',
      amountPaise: bill.totalPaise,
      date: dayInIndia(bill.createdAt),
      note: null,
      billId: bill.id,
      createdAt: bill.createdAt,
      updatedAt: bill.createdAt,
      deleted: false,
    },
  ];
}

/** A new bill, a sale move for each line and, on credit, the customer's entry. */
export const changesOfBill = (bill) => ({
  bills: [bill],
  ledgerEntries: entriesOf(bill),
  stockMoves: movesOf(bill, 'sale', -1),
});

/** The cancelled bill, moves that put its stock back and, on credit, the entry's deletion. */
export function changesOfCancelling({ number: _number, seq: _seq, ...bill }, nowMs) {
  const updatedAt = stampAfter(bill.updatedAt, nowMs);
  return {
    bills: [{ ...bill, status: 'cancelled', updatedAt }],
    ledgerEntries: entriesOf(bill).map((entry) => ({
      ...entry,
      id: derivedId(bill.id, 'entry/reversal'),
      revises: entry.id,
      updatedAt,
      deleted: true,
    })),
    stockMoves: movesOf(bill, 'cancel', 1),
  };
}

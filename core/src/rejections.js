import { dayInIndia } from './dates.js';

/**
 * What the owner would call a queued action, given all the records it made: a bill before its
 * entry and moves, a new customer before their opening balance. `kind` is 'bill', 'customer',
 * 'credit', 'payment', 'product', 'stock', 'category' or 'shop'; the rest is what that kind has.
 */
export function subjectOf({
  bills,
  customers,
  ledgerEntries,
  products,
  stockMoves,
  categories,
  shop,
}) {
  const [bill] = bills ?? [];
  if (bill) {
    const { id, customerId, totalPaise, createdAt } = bill;
    const date = dayInIndia(createdAt);
    return { kind: 'bill', billId: id, customerId, amountPaise: totalPaise, date };
  }
  if (customers?.length) return { kind: 'customer', customerId: customers[0].id };
  if (ledgerEntries?.length) {
    // A move is a removal and an addition. The entry now stands where it was added.
    const entry = ledgerEntries.find(({ deleted }) => !deleted) ?? ledgerEntries[0];
    const { type, customerId, amountPaise, date } = entry;
    return { kind: type, customerId, amountPaise, date };
  }
  if (products?.length) return { kind: 'product', productId: products[0].id };
  if (stockMoves?.length) {
    return {
      kind: 'stock',
      productId: stockMoves[0].productId,
      date: dayInIndia(stockMoves[0].at),
    };
  }
  return shop ? { kind: 'shop', name: shop.name } : { kind: 'category', name: categories[0].name };
}

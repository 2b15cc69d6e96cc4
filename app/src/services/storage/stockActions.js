import { changesOfBill, changesOfCancelling } from '@kirana/core/bills';
import { dayInIndia, financialYear, stampAfter, toStamp } from '@kirana/core/dates';
import { billTree, keyOfBill } from './billPages.js';
import { itemsOf } from './items.js';
import { readLastWrittenAt } from './ledgerPages.js';
import { itemOf } from './saving.js';

/** Saving products, stock moves and bills. */
export function stockActions({ writer, saving, clock }) {
  const { save, savedAs, rejectedOf } = saving;
  const findBill = (bill) => billTree.find(writer.pages, writer.contents().bills, keyOfBill(bill));
  const checkedItemsOf = (changes) =>
    itemsOf(changes).map(({ kind, record }) => itemOf(kind, record));

  async function stampedItem(kind, fields) {
    const held = (await writer.findRow(kind, fields.id))?.record;
    const updatedAt = stampAfter(held?.updatedAt, clock.now());
    return itemOf(kind, { ...held, ...fields, updatedAt }, held);
  }

  // As on the server, the first copy of a move or a bill stays unless it was rejected.
  const moveItems = (move) =>
    savedAs(move.id) && !rejectedOf(move.id)
      ? []
      : [itemOf('stockMoves', { ...move, at: toStamp(clock.now()) })];

  /** A credit bill's entry follows the customer's others of the day, if that keeps it in the day. */
  async function stampOfBill({ paymentMode, customerId }) {
    const now = clock.now();
    if (paymentMode !== 'credit') return toStamp(now);
    const ledger = (await writer.findRow('customers', customerId))?.history;
    const stamp = stampAfter(await readLastWrittenAt(writer.pages, ledger, dayInIndia(now)), now);
    return dayInIndia(stamp) === dayInIndia(now) ? stamp : toStamp(now);
  }

  return {
    saveProduct: ({ product, category, opening }) =>
      save(async () => {
        const item = await stampedItem('products', product);
        const move = opening && { ...opening, productId: product.id, reason: 'adjust' };
        const items = [
          ...(category ? [await stampedItem('categories', category)] : []),
          item,
          ...(move ? moveItems(move) : []),
        ];
        return { items, result: item.record };
      }),

    setProductDeleted: (id, deleted) =>
      save(async () => ({ items: [await stampedItem('products', { id, deleted })] })),

    moveStock: (move) => save(() => ({ items: moveItems(move) })),

    saveBill: (fields) =>
      save(async () => {
        const saved = savedAs(fields.id);
        if (saved && rejectedOf(fields.id)?.record.status !== 'active') {
          return { items: [], result: (await findBill(saved)) ?? saved };
        }
        const createdAt = saved?.createdAt ?? (await stampOfBill(fields));
        const stamps = { fy: financialYear(createdAt), createdAt, updatedAt: createdAt };
        const { record } = itemOf('bills', { ...fields, ...stamps, status: 'active' });
        return {
          items: checkedItemsOf(changesOfBill(record)),
          result: { ...record, number: null, seq: null },
        };
      }),

    cancelBill: (bill) =>
      save(async () => {
        const held = (await findBill(bill)) ?? bill;
        if (held.status === 'cancelled') return { items: [], result: held };
        const [cancelled, ...reversals] = checkedItemsOf(changesOfCancelling(held, clock.now()));
        return {
          items: [{ ...cancelled, before: held }, ...reversals],
          result: { ...held, ...cancelled.record },
        };
      }),
  };
}

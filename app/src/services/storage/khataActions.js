import { stampAfter } from '@kirana/core/dates';
import { changesAnything, newEntry, revisionOf } from '@kirana/core/entries';
import { derivedId, newId } from '@kirana/core/ids';
import { originalIdOf } from '@kirana/core/ledger';
import { BookError } from './errors.js';
import { findLine, readLastWrittenAt } from './ledgerPages.js';
import { itemOf } from './saving.js';

/** One action out of named parts, each `{ items, result }`. */
const together = (parts) => ({
  items: Object.values(parts).flatMap((part) => part.items),
  result: Object.fromEntries(Object.entries(parts).map(([name, part]) => [name, part.result])),
});

/** Saving the shop's profile, customers and entries. */
export function khataActions({ writer, saving, clock }) {
  const { save, savedAs, rejectedOf } = saving;
  const ledgerOf = async (customerId) => (await writer.findRow('customers', customerId))?.history;

  function writing(fields) {
    const item = itemOf('ledgerEntries', fields);
    return { items: [item], result: item.record };
  }

  async function revising(entry, id, changes) {
    const revision = revisionOf(entry, { id, changes }, clock.now());
    // The server has no copy of a rejected entry, so that one is corrected where it stands.
    const rejected = (rejectedOf(originalIdOf(entry)) ?? rejectedOf(entry.id))?.record;
    if (rejected) return writing({ ...revision, id: rejected.id, revises: rejected.revises });
    return entering(id, revision, () => revision);
  }

  /** The server keeps the first copy of an id, so other values under a saved id revise it. */
  async function entering(id, fields, makeEntry) {
    const saved = savedAs(id);
    if (!saved) return writing(await makeEntry());
    if (saved.customerId !== fields.customerId) throw new BookError('invalid');
    const line = await findLine(writer.pages, await ledgerOf(saved.customerId), saved);
    const current = line?.current ?? saved;
    if (changesAnything(current, fields) || rejectedOf(id)) {
      return revising(current, newId(), fields);
    }
    return { items: [], result: current };
  }

  const adding = (fields) =>
    entering(fields.id, fields, async () => {
      const ledger = await ledgerOf(fields.customerId);
      const lastWrittenAt = await readLastWrittenAt(writer.pages, ledger, fields.date);
      return newEntry(fields, clock.now(), lastWrittenAt);
    });

  function refuseEntryOfBill(entry) {
    if (entry.billId) throw new BookError('entry_of_bill');
  }

  function customerItem(held, fields) {
    const updatedAt = stampAfter(held?.updatedAt, clock.now());
    return itemOf('customers', { createdAt: updatedAt, ...held, ...fields, updatedAt }, held);
  }

  return {
    saveShop: (profile) =>
      save(() => {
        const held = writer.contents().shop;
        const updatedAt = stampAfter(held?.updatedAt, clock.now());
        return { items: [itemOf('shop', { ...profile, updatedAt }, held)] };
      }),

    saveCustomer: ({ id, name, phone, opening }) =>
      save(async () => {
        const row = await writer.findRow('customers', id);
        const customer = customerItem(row?.record, { id, name, phone });
        const entries = opening ? (await adding({ ...opening, customerId: id })).items : [];
        return { items: [customer, ...entries], result: customer.record };
      }),

    setCustomerDeleted: (id, deleted) =>
      save(async () => {
        if (deleted && !writer.progress().complete) throw new BookError('book_incomplete');
        const row = await writer.findRow('customers', id);
        if (deleted && row?.history?.sum) throw new BookError('customer_has_balance');
        return { items: [customerItem(row?.record, { id, deleted })] };
      }),

    addEntry: (fields) => save(() => adding(fields)),

    reviseEntry: ({ id, entry, changes }) =>
      save(() => {
        refuseEntryOfBill(entry);
        return revising(entry, id, changes);
      }),

    moveEntry: ({ removalId, additionId, entry, toCustomerId, changes }) =>
      save(async () => {
        refuseEntryOfBill(entry);
        const moved = {
          ...revisionOf(entry, { id: additionId, changes: changes ?? {} }, clock.now()),
          revises: null,
          customerId: toCustomerId,
        };
        return together({
          removal: await revising(entry, removalId, { deleted: true }),
          original: await entering(additionId, moved, () => moved),
          // Another phone may have made the same move, whose copy of that id would stay. This
          // revision lets the later move settle the addition, as it does the removal.
          addition: await revising(moved, derivedId(removalId, 'addition'), {}),
        });
      }),

    undoMove: ({ removal, addition, restorationId, removalId }) =>
      save(async () =>
        together({
          restoration: await revising(removal, restorationId, { deleted: false }),
          removal: await revising(addition, removalId, { deleted: true }),
        }),
      ),
  };
}

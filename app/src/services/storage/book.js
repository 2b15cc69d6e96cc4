import { systemClock } from '../../lib/clock.js';
import { accountStore, isDamaged } from './accountStore.js';
import { readBill, readBills } from './billPages.js';
import { asPulled, asWithdrawn } from './contents.js';
import { ignoreFailure } from './errors.js';
import { idOf } from './items.js';
import { khataActions } from './khataActions.js';
import { findLine, readDues, readLines } from './ledgerPages.js';
import { createSaving, earlierCursor } from './saving.js';
import { stockActions } from './stockActions.js';
import { createSyncPort } from './syncPort.js';
import { rowTree } from './tables.js';
import { openWriter } from './writer.js';

function reads({ run, pages, contents, findRow, snapshots, showTable }) {
  return {
    readLedger: (customerId, options) =>
      run(async () => readLines(pages, (await findRow('customers', customerId))?.history, options)),

    readLine: (entry) =>
      run(async () =>
        findLine(pages, (await findRow('customers', entry.customerId))?.history, entry),
      ),

    readDues: (today) =>
      run(async () => {
        const ledgers = (await rowTree.readAll(pages, contents().customers))
          .filter((row) => row.record && row.history)
          .map((row) => ({ tree: row.history, dueSince: row.summary.dueSince }));
        return readDues(pages, ledgers, today);
      }),

    loadStock: () =>
      run(async () => {
        for (const table of ['categories', 'products']) {
          if (!snapshots.shownTables().includes(table)) await showTable(table);
        }
      }),

    readBill: (query) => run(() => readBill(pages, contents().bills, query)),
    readBills: (query) => run(() => readBills(pages, contents().bills, query)),
  };
}

function rejectionActions({ writer, saving }) {
  const { outbox } = writer;

  const onRejected = (work) => (actionId) =>
    writer.run(async () => {
      await outbox.load();
      const action = outbox.rejectedAction(actionId);
      if (!action) return;
      await work(action);
      writer.touch();
      await writer.checkpoint().catch(ignoreFailure);
    });

  return {
    retryRejected: onRejected((action) => {
      outbox.retry(action.seq);
      writer.announceWork();
    }),

    discardRejected: onRejected(async (action) => {
      const items = outbox.withFollowers(action.items.map(idOf), action.seq).reverse();
      await writer.apply(items, asWithdrawn);
      outbox.withdraw(items);
      items.map(idOf).forEach(saving.forget);
      // A pulled copy may have lost to the discarded one, so what came since is pulled again.
      writer.rewind(earlierCursor(action.since, writer.progress().cursor));
    }),
  };
}

/** One account's data on this phone. docs/sync.md describes how it is kept. */
export async function openBook({ keyValue, files, accountId, clock = systemClock }) {
  const store = accountStore({ keyValue, files, accountId });
  const writer = await openWriter(store, clock);
  const parts = { writer, saving: createSaving(writer), clock };
  const noteKey = (name) => `note-${name}`;

  return {
    getState: writer.snapshots.getState,
    subscribe: writer.snapshots.subscribe,
    ...reads(writer),
    ...khataActions(parts),
    ...stockActions(parts),
    ...rejectionActions(parts),
    sync: createSyncPort(writer),

    /** For a shop that the server has just made: there is nothing to download. */
    startNewShop: (shop) =>
      writer.run(async () => {
        await writer.apply([{ kind: 'shop', record: shop }], asPulled);
        writer.setProgress({ complete: true });
        await writer.checkpoint().catch(ignoreFailure);
      }),

    dismissRestored: () => writer.run(() => writer.setProgress({ restored: false })),

    readNote: (name) =>
      writer.run(async () => {
        const value = await store.get(noteKey(name));
        return isDamaged(value) ? null : value;
      }),
    writeNote: (name, value) => writer.run(() => store.set(noteKey(name), value)),

    /** Resolves once nothing more will be written. */
    close: writer.close,
  };
}

/** Removes all that a closed book has stored. It may be repeated after a crash. */
export async function eraseBook({ keyValue, files, accountId }) {
  const store = accountStore({ keyValue, files, accountId });
  await store.removeAllFiles();
  await store.removeMany(await store.listKeys());
}

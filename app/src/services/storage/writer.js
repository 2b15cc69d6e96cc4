import { createActionLog } from './actionLog.js';
import { applyItems, asSaved, asWithdrawn, EMPTY_CONTENTS } from './contents.js';
import { BookError, Damage, ignoreFailure } from './errors.js';
import { createOutbox } from './outbox.js';
import { createPageStore } from './pageStore.js';
import { readRoot, writeMarker, writeRoot } from './root.js';
import { createSnapshots } from './snapshots.js';
import { rowTree } from './tables.js';

// Long enough for the screen to show the save first. Until then the action's own key holds it.
const CHECKPOINT_DELAY_MS = 250;

/**
 * The book's one serial writer. Every read and write is a task given to `run`; the other calls are
 * for use inside a task.
 */
export async function openWriter(store, clock) {
  const { root, isLost } = await readRoot(store);
  const log = createActionLog(store);
  const pages = createPageStore(store, root?.pages);
  const outbox = createOutbox(log, root?.outbox);
  const snapshots = createSnapshots();
  const unapplied = root ? await log.readFrom(outbox.nextSeq()) : await log.readAll();

  let contents = root?.contents ?? EMPTY_CONTENTS;
  let progress = root?.progress;
  // Counts the times the cursor was put back, which voids any pull that is under way.
  let rewinds = 0;
  let isSaved = true;
  let isMarked = false;
  let isClosed = false;
  let needsRepair = false;
  let checkpointTimer = null;
  let lastTask = Promise.resolve();
  let onWork = () => {};

  function touch() {
    isSaved = false;
    checkpointTimer ??= clock.setTimeout(() => {
      checkpointTimer = null;
      run(checkpoint).catch(ignoreFailure);
    }, CHECKPOINT_DELAY_MS);
  }

  /** Writes the new pages, then the root, then removes what the root no longer names. */
  async function checkpoint() {
    if (isSaved) return;
    await pages.writeNew();
    await writeRoot(store, {
      contents,
      progress,
      pages: pages.toSaved(),
      outbox: outbox.toSaved(),
    });
    isSaved = true;
    const chores = [pages.removeDropped(), outbox.removeFinished()];
    if (!isMarked) chores.push(writeMarker(store).then(() => (isMarked = true)));
    await Promise.allSettled(chores);
  }

  /** Works out `[items, rule]` steps without showing them. Calling what it gives makes them so. */
  async function prepare(...steps) {
    const draft = pages.draft();
    const changedRows = [];
    let next = contents;
    for (const [items, rule] of steps.filter(([some]) => some.length > 0)) {
      const applied = await applyItems(draft, next, items, rule);
      next = applied.contents;
      changedRows.push(...applied.rows);
    }
    return () => {
      if (Object.keys(next).every((field) => next[field] === contents[field])) return;
      draft.keep();
      contents = next;
      for (const [table, rows] of changedRows) snapshots.changeRows(table, rows);
      touch();
    };
  }

  const apply = async (items, rule) => (await prepare([items, rule]))();

  /** Nothing shows until `commit` has passed, and nothing can fail after it. */
  async function enter(action, commit) {
    const corrected = action.corrects ? outbox.withFollowers(action.corrects) : [];
    const show = await prepare([corrected.reverse(), asWithdrawn], [action.items, asSaved]);
    await commit?.(action);
    show();
    outbox.add(action);
    touch();
  }

  function setProgress(fields) {
    if (Object.keys(fields).every((field) => fields[field] === progress?.[field])) return;
    progress = { ...progress, ...fields };
    touch();
  }

  function rewind(cursor) {
    rewinds += 1;
    setProgress({ cursor });
    onWork();
  }

  const showTable = async (table) =>
    snapshots.showTable(table, await rowTree.readAll(pages, contents[table]));

  /** Starts the pages again from the unsent actions alone. The server has all the rest. */
  async function rebuild({ restored }) {
    await outbox.load().catch((error) => {
      if (!(error instanceof Damage)) throw error;
    });
    unapplied.splice(0).forEach(outbox.add);
    pages.dropAll();
    contents = { ...EMPTY_CONTENTS, shop: contents.shop };
    for (const table of snapshots.shownTables()) snapshots.showTable(table, []);
    await apply(outbox.allItems(), asSaved);
    setProgress({ complete: false, restored });
    rewind(null);
    touch();
    needsRepair = false;
    await checkpoint().catch(ignoreFailure);
  }

  async function repairing(task) {
    try {
      if (!needsRepair) return await task();
    } catch (error) {
      if (!(error instanceof Damage)) throw error;
      needsRepair = true;
    }
    await rebuild({ restored: true });
    return task();
  }

  const publish = () =>
    snapshots.publish({
      shop: contents.shop,
      billsRevision: contents.bills?.page ?? 0,
      complete: progress?.complete,
      restored: progress?.restored,
      ...outbox.view(),
    });

  function run(task) {
    if (isClosed) return Promise.reject(new BookError('storage_failed'));
    const outcome = lastTask.then(() => repairing(task)).finally(publish);
    lastTask = outcome.catch(ignoreFailure);
    return outcome;
  }

  async function close() {
    if (!isClosed) run(checkpoint).catch(ignoreFailure);
    isClosed = true;
    await lastTask;
    clock.clearTimeout(checkpointTimer);
  }

  await run(async () => {
    if (!root) await rebuild({ restored: isLost });
    await showTable('customers');
    if (outbox.isShort() || unapplied.some((action) => action.corrects)) await outbox.load();
    for (; unapplied.length > 0; unapplied.shift()) await enter(unapplied[0]);
  });

  return {
    pages,
    outbox,
    snapshots,
    run,
    close,
    apply,
    touch,
    checkpoint,
    setProgress,
    rewind,
    showTable,
    contents: () => contents,
    progress: () => progress,
    rewinds: () => rewinds,
    findRow: (table, id) => rowTree.find(pages, contents[table], id),
    async commit(action) {
      await enter({ seq: outbox.nextSeq(), ...action }, log.commit);
      onWork();
    },
    announceWork: () => onWork(),
    /** The listener hears whenever there is something new to push or to pull again. */
    setWorkListener(listener) {
      onWork = listener;
    },
  };
}

import { stampAfter } from './dates.js';
import { originalIdOf } from './ledger.js';

const EDITABLE = ['type', 'amountPaise', 'date', 'note', 'deleted'];

/**
 * An original entry. `lastWrittenAt` is the newest `createdAt` that this customer already has on
 * that date: staying after it keeps entries in the order made when the clock steps back.
 */
export function newEntry(fields, nowMs, lastWrittenAt) {
  const { id, customerId, type, amountPaise, date, note = null, billId = null } = fields;
  const createdAt = stampAfter(lastWrittenAt, nowMs);
  return {
    id,
    revises: null,
    customerId,
    type,
    amountPaise,
    date,
    note,
    billId,
    createdAt,
    updatedAt: createdAt,
    deleted: false,
  };
}

/** The entry that edits, deletes or restores `entry`, the version the owner was looking at. */
export function revisionOf(entry, { id, changes }, nowMs) {
  const changed = EDITABLE.filter((field) => changes[field] !== undefined);
  return {
    ...entry,
    ...Object.fromEntries(changed.map((field) => [field, changes[field]])),
    id,
    revises: originalIdOf(entry),
    updatedAt: stampAfter(entry.updatedAt, nowMs),
  };
}

export const changesAnything = (entry, changes) =>
  EDITABLE.some((field) => changes[field] !== undefined && changes[field] !== entry[field]);

const changesValues = (entry, version) =>
  changesAnything(entry, { ...version, deleted: undefined });

/**
 * What a line said before its last edit, as far as that differs: `{ type, amountPaise }`, `date`
 * or `note`. Null when it was never edited; deleting and restoring alone are no edit.
 */
export function previousValues({ current, earlier }) {
  const before = earlier.findLast((version) => changesValues(current, version));
  if (!before) return null;
  const { type, amountPaise, date, note } = before;
  return {
    ...(changesAnything(current, { type, amountPaise }) && { type, amountPaise }),
    ...(date !== current.date && { date }),
    ...(note !== current.note && { note }),
  };
}

/** Each version of a line that changed something, newest first, with the `event` that made it. */
export function historyOf({ current, earlier }) {
  const versions = [...earlier, current].filter(
    (version, index, all) => index === 0 || changesAnything(all[index - 1], version),
  );
  const eventOf = (version, previous) => {
    if (version.deleted) return 'deleted';
    if (!version.revises) return 'written';
    return previous?.deleted && !changesValues(previous, version) ? 'restored' : 'edited';
  };
  return versions
    .map((version, index) => ({ ...version, event: eventOf(version, versions[index - 1]) }))
    .reverse();
}

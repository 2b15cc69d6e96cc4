// A "line" is one row of a customer's khata: `{ id, current, earlier }`, where `id` is the original
// entry's, `current` is the version that counts and `earlier` holds the others, oldest first.

export const compareText = (a, b) => (a < b ? -1 : Number(a > b));

export const originalIdOf = (entry) => entry.revises ?? entry.id;

const compareVersions = (a, b) => compareText(a.updatedAt, b.updatedAt) || compareText(a.id, b.id);

/** Oldest first: by date, then by when the original was written, then by its id. */
const compareLines = (a, b) =>
  compareText(a.current.date, b.current.date) ||
  compareText(a.current.createdAt, b.current.createdAt) ||
  compareText(a.id, b.id);

/** Folds entries and their revisions, in any order, into lines, newest first. */
export function linesOf(entries) {
  const versionsById = new Map();
  for (const entry of entries) {
    const versions = versionsById.get(originalIdOf(entry));
    if (versions) versions.push(entry);
    else versionsById.set(originalIdOf(entry), [entry]);
  }
  return Array.from(versionsById, ([id, versions]) => {
    const current = versions.sort(compareVersions).pop();
    return { id, current, earlier: versions };
  }).sort((a, b) => compareLines(b, a));
}

/** What an entry adds to the balance: credit is positive, and a deleted one adds nothing. */
export function signedPaise({ type, amountPaise, deleted }) {
  if (deleted) return 0;
  return type === 'credit' ? amountPaise : -amountPaise;
}

export const balanceOf = (lines) => lines.reduce((sum, line) => sum + signedPaise(line.current), 0);

/**
 * Gives each line, newest first, the `balancePaise` that stood after it. Counting back from the
 * customer's balance lets a screen show the newest lines without reading the older ones.
 */
export function withRunningBalances(lines, balancePaise) {
  let running = balancePaise;
  return lines.map((line) => {
    const after = running;
    running -= signedPaise(line.current);
    return { ...line, balancePaise: after };
  });
}

export function standingOf(balancePaise) {
  if (balancePaise === 0) return 'settled';
  return balancePaise > 0 ? 'owes' : 'advance';
}

/** Money is never hidden: a deleted customer comes back if another phone gave them a balance. */
export const isListed = (customer) => !customer.deleted || customer.balancePaise !== 0;

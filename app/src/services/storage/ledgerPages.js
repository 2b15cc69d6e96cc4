import { shiftDay } from '@kirana/core/dates';
import {
  AGE_BAND_LIMITS,
  ageingOf,
  dueSinceOf,
  turnoverOf,
  unpaidCredits,
} from '@kirana/core/dues';
import {
  compareText,
  linesOf,
  originalIdOf,
  signedPaise,
  withRunningBalances,
} from '@kirana/core/ledger';
import { byNewestKey, defineTree } from './pageTree.js';

// One customer's lines. An entry and its revisions share a key, so a changed date moves nothing.

const keyOfEntry = (entry) => `${entry.createdAt}/${originalIdOf(entry)}`;

export const ledgerTree = defineTree({
  keyOf: (line) => keyOfEntry(line.current),
  figuresOf({ current }) {
    const sum = signedPaise(current);
    return {
      from: current.date,
      to: current.date,
      live: current.deleted ? 0 : 1,
      sum,
      credit: sum > 0 ? sum : 0,
    };
  },
  capacity: 20,
  weightOf: (line) => 1 + line.earlier.length,
});

/** The tree edit that puts `decide(heldVersion)` in place of this entry's version of its line. */
export const editOfEntry = (entry, decide) => ({
  key: keyOfEntry(entry),
  change(line) {
    const versions = line ? [...line.earlier, line.current] : [];
    const held = versions.find((version) => version.id === entry.id);
    const kept = decide(held);
    if (kept === held) return line;
    if (!line) return { id: originalIdOf(kept), current: kept, earlier: [] };
    return linesOf(versions.filter((version) => version !== held).concat(kept ?? []))[0];
  },
});

const isLive = (part) => part.live > 0;
const holdsCredit = (part) => part.credit > 0;
const reaches = (part, day) => part.from <= day && day <= part.to;

/** The unpaid credits if all the credit of each part were given on its first or its last day. */
function unpaidWithin(parts, end, balancePaise) {
  const lines = parts
    .map((part) => ({ current: { type: 'credit', date: part[end], amountPaise: part.credit } }))
    .sort((a, b) => compareText(b.current.date, a.current.date));
  return unpaidCredits(lines, balancePaise);
}

// The parts bound the date from both sides. Only a page that lies across the gap is opened.
async function readDueSince(pages, tree) {
  if (!(tree?.sum > 0)) return null;
  let latest;
  function choose(parts) {
    const earliest = dueSinceOf(unpaidWithin(parts, 'from', tree.sum));
    latest = dueSinceOf(unpaidWithin(parts, 'to', tree.sum));
    if (earliest === latest) return [];
    return parts.filter((part) => part.from < latest && part.to > earliest);
  }
  await ledgerTree.openParts(pages, tree, { wants: holdsCredit, choose });
  return latest;
}

async function readLastEntry(pages, tree) {
  const query = { wants: isLive, limit: 1, order: byNewestKey };
  const [line] = await ledgerTree.newest(pages, tree, query);
  if (!line) return null;
  const { type, amountPaise, date, createdAt } = line.current;
  return { type, amountPaise, date, createdAt };
}

/** What the khata list shows of a ledger, besides its sum. */
export const readLedgerSummary = async (pages, tree) => ({
  lastEntry: await readLastEntry(pages, tree),
  dueSince: await readDueSince(pages, tree),
});

/** The newest lines, up to `limit` and back to the day `from`, and the balance after them all. */
export async function readLines(
  pages,
  tree,
  { limit = Infinity, withDeleted = false, from = '' } = {},
) {
  const wants = (part) => part.to >= from && (withDeleted || isLive(part));
  const lines = await ledgerTree.newest(pages, tree, { wants, limit });
  const total = (withDeleted ? tree?.count : tree?.live) ?? 0;
  const balancePaise = tree?.sum ?? 0;
  return {
    lines: withRunningBalances(lines, balancePaise),
    balancePaise,
    hasMore: total > lines.length,
  };
}

export const findLine = (pages, tree, entry) => ledgerTree.find(pages, tree, keyOfEntry(entry));

/** The newest `createdAt` among the lines of that day, if there are any. */
export async function readLastWrittenAt(pages, tree, day) {
  const query = { wants: (part) => reaches(part, day), limit: 1, order: byNewestKey };
  const [line] = await ledgerTree.newest(pages, tree, query);
  return line?.current.createdAt;
}

/** Dues by age and the day's turnover, over ledgers given as `{ tree, dueSince }`. */
export async function readDues(pages, ledgers, today) {
  const bandStarts = AGE_BAND_LIMITS.map((days) => shiftDay(today, -days));

  async function readUnpaid({ tree, dueSince }) {
    const starts = bandStarts.filter((start) => start > dueSince);
    const choose = (parts) =>
      parts.filter((part) => starts.some((start) => part.from < start && start <= part.to));
    const parts = await ledgerTree.openParts(pages, tree, { wants: holdsCredit, choose });
    return unpaidWithin(parts, 'to', tree.sum);
  }

  const readToday = ({ tree }) =>
    ledgerTree.newest(pages, tree, { wants: (part) => isLive(part) && reaches(part, today) });

  const unpaid = await Promise.all(ledgers.filter(({ dueSince }) => dueSince).map(readUnpaid));
  const todays = await Promise.all(ledgers.map(readToday));
  return { ageing: ageingOf(unpaid.flat(), today), ...turnoverOf(todays.flat()) };
}

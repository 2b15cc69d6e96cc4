import { monthRange } from './dates.js';
import { turnoverOf } from './dues.js';
import { balanceOf, withRunningBalances } from './ledger.js';

export const STATEMENT_PERIODS = ['thisMonth', 'lastMonth', 'sinceSettled', 'all', 'custom'];

function rangeOf({ period, from, to }, today) {
  if (period === 'thisMonth') return { from: monthRange(today).from, to: today };
  if (period === 'lastMonth') return monthRange(today, -1);
  return period === 'custom' ? { from, to } : null;
}

// For a customer who is settled now, this is the stretch that the last payment closed.
const afterLastSettled = (rows) =>
  rows.slice(0, -1).findLastIndex((row) => row.balancePaise === 0) + 1;

/**
 * A customer's statement from all their lines, newest first, for `{ period, from, to }`.
 * Its rows are lines with a running `balancePaise`, oldest first.
 */
export function statementOf(lines, choice, today) {
  const live = lines.filter((line) => !line.current.deleted);
  const all = withRunningBalances(live, balanceOf(live)).reverse();
  const range = rangeOf(choice, today);
  const countWhere = (holds) => all.filter((row) => holds(row.current.date)).length;

  let start = choice.period === 'sinceSettled' ? afterLastSettled(all) : 0;
  if (range) start = countWhere((date) => date < range.from);
  const rows = all.slice(start, range ? countWhere((date) => date <= range.to) : all.length);
  const openingPaise = all[start - 1]?.balancePaise ?? 0;
  const lastDate = rows.at(-1)?.current.date ?? today;

  return {
    ...(range ?? { from: rows[0]?.current.date ?? today, to: lastDate > today ? lastDate : today }),
    openingPaise,
    rows,
    ...turnoverOf(rows),
    closingPaise: rows.at(-1)?.balancePaise ?? openingPaise,
  };
}

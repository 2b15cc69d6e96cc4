import { monthRange } from './dates.js';
import { turnoverOf } from './dues.js';
import { balanceOf, withRunningBalances } from './ledger.js';

export const STATEMENT_PERIODS = ['thisMonth', 'lastMonth', 'sinceSettled', 'all', 'custom'];

function rangeOf({ period, from, to }, today, latestDay) {
  if (period === 'thisMonth') return { from: monthRange(today).from, to: latestDay };
  if (period === 'lastMonth') return monthRange(today, -1);
  return period === 'custom' ? { from, to } : null;
}

/** The first day whose lines a statement needs, if it does not need them all. */
export const firstDayOf = (choice, today) => rangeOf(choice, today)?.from;

// For a customer who is settled now, this is the stretch that the last payment closed.
const afterLastSettled = (rows) =>
  rows.slice(0, -1).findLastIndex((row) => row.balancePaise === 0) + 1;

/**
 * A customer's statement for `{ period, from, to }`, from their balance and their lines, newest
 * first, at least as far back as `firstDayOf`. Its rows are lines with a running `balancePaise`, oldest first.
 */
export function statementOf(lines, choice, today, balancePaise = balanceOf(lines)) {
  const live = lines.filter((line) => !line.current.deleted);
  const all = withRunningBalances(live, balancePaise).reverse();
  // A phone with a wrong clock may have dated entries ahead, and they are part of the balance.
  const lastDate = all.at(-1)?.current.date;
  const latestDay = lastDate > today ? lastDate : today;
  const range = rangeOf(choice, today, latestDay);
  const countWhere = (holds) => all.filter((row) => holds(row.current.date)).length;

  let start = choice.period === 'sinceSettled' ? afterLastSettled(all) : 0;
  if (range) start = countWhere((date) => date < range.from);
  const rows = all.slice(start, range ? countWhere((date) => date <= range.to) : all.length);
  const openingPaise = all[start - 1]?.balancePaise ?? balancePaise - balanceOf(live);

  return {
    ...(range ?? { from: rows[0]?.current.date ?? today, to: latestDay }),
    openingPaise,
    rows,
    ...turnoverOf(rows),
    closingPaise: rows.at(-1)?.balancePaise ?? openingPaise,
  };
}

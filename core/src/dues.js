import { shiftDay } from './dates.js';

/** The oldest age in days of each ageing band but the last, which holds the rest. */
export const AGE_BAND_LIMITS = [30, 60, 90];

/**
 * The credits still unpaid when payments settle the oldest first, as `{ date, paise }`, newest
 * first. They are the newest credits that add up to the balance, so older lines may be left out.
 */
export function unpaidCredits(linesNewestFirst, balancePaise) {
  const unpaid = [];
  let remaining = balancePaise;
  for (const { current } of linesNewestFirst) {
    if (remaining <= 0) break;
    if (current.deleted || current.type !== 'credit') continue;
    unpaid.push({ date: current.date, paise: Math.min(remaining, current.amountPaise) });
    remaining -= current.amountPaise;
  }
  return unpaid;
}

export const dueSinceOf = (unpaid) => unpaid.at(-1)?.date ?? null;

/** Unpaid credits summed by age: 0–30, 31–60, 61–90 and over 90 days. */
export function ageingOf(unpaid, today) {
  const bandStarts = AGE_BAND_LIMITS.map((days) => shiftDay(today, -days));
  const bands = [...bandStarts.map(() => 0), 0];
  for (const { date, paise } of unpaid) {
    bands[bandStarts.filter((start) => date < start).length] += paise;
  }
  return bands;
}

/** What customers owe and, apart from it, what they have paid ahead. */
export function khataTotals(customers) {
  const totals = { receivablePaise: 0, advancePaise: 0 };
  for (const { balancePaise } of customers) {
    if (balancePaise > 0) totals.receivablePaise += balancePaise;
    else totals.advancePaise -= balancePaise;
  }
  return totals;
}

/** The credit given and the payments received on these lines. */
export function turnoverOf(lines) {
  const turnover = { gavePaise: 0, gotPaise: 0 };
  for (const { current } of lines) {
    if (current.deleted) continue;
    turnover[current.type === 'credit' ? 'gavePaise' : 'gotPaise'] += current.amountPaise;
  }
  return turnover;
}

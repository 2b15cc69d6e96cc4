import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

// A "day" is a YYYY-MM-DD string in India; a "stamp" is an ISO time in UTC with milliseconds.
// Both sort as text. `at` is a stamp or milliseconds.

// India has one zone and no daylight saving.
const IST_OFFSET_MS = 5.5 * 60 * 60 * 1000;

const wallClockInIndia = (at) => new Date(new Date(at).getTime() + IST_OFFSET_MS);
const asDay = (date) => formatISO(date, { representation: 'date' });

export const toStamp = (ms) => new Date(ms).toISOString();

/** The stamp of a change: now, unless a wrong clock would put it behind what it follows. */
export const stampAfter = (previousStamp, nowMs) =>
  toStamp(previousStamp ? Math.max(nowMs, Date.parse(previousStamp) + 1) : nowMs);

/** More than a slow answer or a little drift can explain. */
export const clockIsWrong = (phoneMs, serverMs) => Math.abs(phoneMs - serverMs) > 60 * 60 * 1000;

export const dayInIndia = (at) => wallClockInIndia(at).toISOString().slice(0, 10);

export function timeInIndia(at) {
  const clock = wallClockInIndia(at);
  return { hours: clock.getUTCHours(), minutes: clock.getUTCMinutes() };
}

/** The stamp at which a day begins in India. */
export const startOfDayStamp = (day) => toStamp(Date.parse(day) - IST_OFFSET_MS);

/** "2026-27" for any time from 1 April 2026 to 31 March 2027. */
export function financialYear(at) {
  const clock = wallClockInIndia(at);
  const startYear = clock.getUTCFullYear() - (clock.getUTCMonth() < 3 ? 1 : 0);
  return `${startYear}-${String(startYear + 1).slice(-2)}`;
}

export const shiftDay = (day, days) => asDay(addDays(parseISO(day), days));

export const daysBetween = (from, to) => differenceInCalendarDays(parseISO(to), parseISO(from));

/** The first and last day of the month that is `monthsLater` from the one holding `day`. */
export function monthRange(day, monthsLater = 0) {
  const first = addMonths(parseISO(`${day.slice(0, 7)}-01`), monthsLater);
  return { from: asDay(first), to: asDay(endOfMonth(first)) };
}

/** The month holding `day` as rows of seven days from Sunday, padded with null. */
export function monthGrid(day) {
  const { from, to } = monthRange(day);
  const padding = parseISO(from).getDay();
  const length = daysBetween(from, to) + 1;
  return Array.from({ length: Math.ceil((padding + length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_cell, weekday) => {
      const offset = week * 7 + weekday - padding;
      return offset >= 0 && offset < length ? shiftDay(from, offset) : null;
    }),
  );
}

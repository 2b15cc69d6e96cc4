import { dayInIndia, shiftDay, timeInIndia } from '@kirana/core/dates';
import { standingOf } from '@kirana/core/ledger';
import { formatRupees } from '@kirana/core/money';

const PARTS_OF_DAY = [
  [20, 'night'],
  [16, 'evening'],
  [12, 'afternoon'],
  [4, 'morning'],
  [0, 'smallHours'],
];

/** "15 Nov", or "15 Nov 2026". */
export function formatDay(day, t, { year = false } = {}) {
  const dayAndMonth = `${Number(day.slice(8))} ${t(`date.shortMonth.${day.slice(5, 7)}`)}`;
  return year ? `${dayAndMonth} ${day.slice(0, 4)}` : dayAndMonth;
}

/** The date, with its year only when that is not this year. */
export const formatDayBriefly = (day, t, today) =>
  formatDay(day, t, { year: day.slice(0, 4) !== today.slice(0, 4) });

/** "Today", "Yesterday" or the date. */
export function formatRecentDay(day, t, today) {
  if (day === today) return t('date.today');
  return day === shiftDay(today, -1) ? t('date.yesterday') : formatDayBriefly(day, t, today);
}

/** "November 2026". */
export const formatMonth = (day, t) => `${t(`date.month.${day.slice(5, 7)}`)} ${day.slice(0, 4)}`;

/** "7:42 pm", in India. */
export function formatTime(at, t) {
  const { hours, minutes } = timeInIndia(at);
  const [, part] = PARTS_OF_DAY.find(([from]) => hours >= from);
  return t(`time.${part}`, { time: `${hours % 12 || 12}:${String(minutes).padStart(2, '0')}` });
}

/** "today 7:42 pm" or "15 Nov 7:42 pm", to stand inside a sentence. */
export const formatMoment = (at, t, today) =>
  `${dayInSentence(dayInIndia(at), t, today)} ${formatTime(at, t)}`;

export function dayInSentence(day, t, today) {
  const text = formatRecentDay(day, t, today);
  return /^\d/.test(text) ? text : text.toLowerCase();
}

/** "Owes ₹300", "Advance ₹50" or "Settled ₹0". */
export const balanceText = (paise, t, format = formatRupees) =>
  t(`balance.${standingOf(paise)}`, { amount: format(Math.abs(paise)) });

/** Words for an error code, or for a thrown error that may carry one. */
export const errorText = (error, t) =>
  t([`errors.${typeof error === 'string' ? error : error?.code}`, 'errors.unknown']);

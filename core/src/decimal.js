import { plainDigits } from './text.js';

const DECIMAL = /^([\d,]*)(?:\.(\d*))?$/;
const INDIAN_OR_WESTERN_GROUPS = /^(?:\d{1,2}(?:,\d{2})*|\d{1,3}(?:,\d{3})*),\d{3}$/;

/** True for "12,5", whose comma may have been meant as a decimal point. */
export const hasStrayComma = (whole) =>
  whole.includes(',') && !INDIAN_OR_WESTERN_GROUPS.test(whole);

/**
 * Reads a typed, unsigned decimal as an exact count of 10^-places.
 * Gives `{ value }`, or `{ error }`: empty, negative, not_a_number, comma or decimals.
 */
export function parseDecimal(typed, places) {
  const text = plainDigits(typed);
  if (text === '') return { error: 'empty' };
  if (/^[-−–]/.test(text)) return { error: 'negative' };
  const [, whole, typedFraction = ''] = DECIMAL.exec(text) ?? [];
  if (whole === undefined || !/\d/.test(text)) return { error: 'not_a_number' };
  if (hasStrayComma(whole)) return { error: 'comma' };
  if (typedFraction.length > places) return { error: 'decimals' };
  return { value: Number(whole.replaceAll(',', '') + typedFraction.padEnd(places, '0')) };
}

/** 1234567 → 12,34,567. Written out because Intl is slow on Android and gives Marathi digits. */
export function groupIndian(whole) {
  const digits = String(whole);
  if (digits.length <= 3) return digits;
  return `${digits.slice(0, -3).replace(/\B(?=(\d{2})+$)/g, ',')},${digits.slice(-3)}`;
}

/** `numerator / denominator` rounded half up, for non-negative integers or BigInts. */
export const divideHalfUp = (numerator, denominator) =>
  // Through text, because Hermes can turn a BigInt past 2^63 into a negative number.
  Number(String((2n * BigInt(numerator) + BigInt(denominator)) / (2n * BigInt(denominator))));

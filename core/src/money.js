import { groupIndian, parseDecimal } from './decimal.js';
import { MAX_AMOUNT_PAISE } from './limits.js';
import { plainDigits } from './text.js';

const RUPEE_BEFORE = /^(?:₹|₨|(?:rs|inr|रु|रू|રૂ|ரூ|రూ)\.?)\s*/i;
const RUPEE_AFTER = /(?:\/[-=]|₹|rs\.?|rupees?)$/i;

/** Gives `{ value }` for paise that an entry or a bill may hold, otherwise `{ error }`. */
export function checkAmount(paise) {
  if (paise < 0) return { error: 'amount_negative' };
  if (paise === 0) return { error: 'amount_zero' };
  if (paise > MAX_AMOUNT_PAISE) return { error: 'amount_too_large' };
  return { value: paise };
}

/** Reads rupees as people type them. Gives `{ value }` in paise, or `{ error }` naming the cause. */
export function parseAmount(typed, { allowZero = false } = {}) {
  const figure = plainDigits(typed).replace(RUPEE_BEFORE, '').replace(RUPEE_AFTER, '');
  const { value, error } = parseDecimal(figure, 2);
  if (error) return { error: `amount_${error}` };
  return allowZero && value === 0 ? { value } : checkAmount(value);
}

/** 30000 → "300.00": what a spreadsheet reads as a number. */
export function rupeesAsDecimal(paise) {
  const digits = String(Math.abs(paise)).padStart(3, '0');
  return `${paise < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

const dropZeroPaise = (text) => text.replace(/\.00$/, '');

/** 30000 → "300", 30050 → "300.50": what a field or the keypad starts with. */
export const rupeesAsTyped = (paise) => dropZeroPaise(rupeesAsDecimal(paise));

/** ₹1,23,456.00, for bills and statements. */
export function formatRupeesExact(paise) {
  const [rupees, fraction] = rupeesAsDecimal(Math.abs(paise)).split('.');
  return `${paise < 0 ? '−' : ''}₹${groupIndian(rupees)}.${fraction}`;
}

/** ₹300 or ₹300.50, for screens. */
export const formatRupees = (paise) => dropZeroPaise(formatRupeesExact(paise));

import { plainDigits } from './text.js';

const SEPARATORS = /[\s().\u2010-\u2015-]/g;
const ANOTHER_COUNTRY = /^(?:\+|00)(?!91)\d/;
// The last ten digits are the number, so one that itself begins with 91 keeps it.
const INDIAN_NUMBER = /^(?:(?:\+|00)910?|0?91|0)?(\d{10})$/;

/** Reads an Indian mobile number in any usual spelling. Gives `{ value }`, ten digits, or `{ error }`. */
export function parseMobile(typed) {
  const text = plainDigits(typed).normalize('NFKC').replace(SEPARATORS, '');
  if (text === '') return { error: 'mobile_empty' };
  if (ANOTHER_COUNTRY.test(text)) return { error: 'mobile_not_indian' };
  const [, digits] = INDIAN_NUMBER.exec(text) ?? [];
  if (!digits) return { error: 'mobile_length' };
  return /^[6-9]/.test(digits) ? { value: digits } : { error: 'mobile_first_digit' };
}

export const formatMobile = (digits) => `${digits.slice(0, 5)} ${digits.slice(5)}`.trim();

import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { plainDigits } from './text.js';

/** Reads an Indian mobile number in any usual spelling. Gives `{ value }`, ten digits, or `{ error }`. */
export function parseMobile(typed) {
  const text = plainDigits(typed);
  if (text === '') return { error: 'mobile_empty' };
  const number = parsePhoneNumberFromString(text, { defaultCountry: 'IN', extract: false });
  if (number && number.countryCallingCode !== '91') return { error: 'mobile_not_indian' };
  if (number?.nationalNumber.length !== 10 || number.ext) return { error: 'mobile_length' };
  // Not the library's list of series: it would lock out numbers issued after this build.
  if (!/^[6-9]/.test(number.nationalNumber)) return { error: 'mobile_first_digit' };
  return { value: number.nationalNumber };
}

export const formatMobile = (digits) => `${digits.slice(0, 5)} ${digits.slice(5)}`.trim();

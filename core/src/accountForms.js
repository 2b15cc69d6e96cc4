import * as z from 'zod/mini';
import { typedField } from './fields.js';
import { formatMobile, parseMobile } from './mobile.js';
import { plainDigits } from './text.js';

/** The same in every language, as the confirmation of deleting an account. */
export const DELETE_WORD = 'DELETE';

export const CODE_TRIES = 3;

/** A number being typed, grouped 5+5. Any longer spelling is left as it is, for the parser. */
export function groupTypedMobile(typed) {
  const digits = typed.replaceAll(' ', '');
  return /^\d{0,10}$/.test(digits) ? formatMobile(digits) : typed;
}

/** "+91 98765 43210". */
export const formatAccountNumber = (digits) => `+91 ${formatMobile(digits)}`;

// Takes the code alone, spaced or not, or the whole SMS pasted in.
function parseSignInCode(typed) {
  const text = plainDigits(typed);
  const [value] = text.match(/\b\d{6}\b/) ?? text.replace(/[\s-]/g, '').match(/^\d{6}$/) ?? [];
  return value ? { value } : { error: 'code_length' };
}

const parseDeleteWord = (typed) =>
  typed.trim().toUpperCase() === DELETE_WORD ? { value: DELETE_WORD } : { error: 'delete_word' };

export const phoneFormSchema = z.object({ phone: typedField(parseMobile) });
export const codeFormSchema = z.object({ code: typedField(parseSignInCode) });
export const deleteFormSchema = z.object({ word: typedField(parseDeleteWord) });

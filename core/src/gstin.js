import { plainDigits } from './text.js';

// State code, the holder's PAN, their registration count, Z, and a check character.
export const GSTIN_SHAPE = /^\d{2}[A-Z]{5}\d{4}[A-Z][1-9A-Z]Z[0-9A-Z]$/;

/** Gives `{ value }`, in capitals and without spaces, or `{ error }`. */
export function parseGstin(typed, stateCode) {
  const gstin = plainDigits(typed).replace(/[\s-]/g, '').toUpperCase();
  if (gstin.length !== 15) return { error: 'gstin_length' };
  if (!GSTIN_SHAPE.test(gstin)) return { error: 'gstin_shape' };
  if (!gstin.startsWith(stateCode)) return { error: 'gstin_state' };
  return { value: gstin };
}

/** True when the last character is not the Luhn mod 36 check of the first fourteen. */
export function gstinLooksMistyped(gstin) {
  let sum = 0;
  for (let index = 0; index < 14; index += 1) {
    const weighted = parseInt(gstin[index], 36) * (index % 2 === 0 ? 1 : 2);
    sum += Math.floor(weighted / 36) + (weighted % 36);
  }
  return parseInt(gstin[14], 36) !== (36 - (sum % 36)) % 36;
}

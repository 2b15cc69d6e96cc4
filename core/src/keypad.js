import { divideHalfUp, groupIndian, hasStrayComma } from './decimal.js';
import { MAX_NOTE_LENGTH } from './limits.js';
import { checkAmount } from './money.js';
import { plainDigits } from './text.js';

// A "sum" is what the keypad has typed so far: digits, dots, +, − and ×, and from a hardware
// keyboard commas.

export const ERASE = 'erase';

const MAX_DECIMALS = 3;
const SCALE = 10n ** BigInt(MAX_DECIMALS);
const OPERATOR = /[+−×]/;
const HARDWARE_SPELLINGS = { '-': '−', '*': '×', x: '×', X: '×' };

/** The keypad key that a hardware keyboard's character stands for, or null. */
export function keyOfCharacter(character) {
  const key = HARDWARE_SPELLINGS[character] ?? plainDigits(character);
  return /^[\d.,+−×]$/.test(key) ? key : null;
}

export const isOperator = (key) => key !== ERASE && OPERATOR.test(key);

const withoutOpenOperator = (sum) => sum.replace(/[+−×]$/, '');

/** The sum after a key: `{ value }`, with an `error` beside it when the key had to be refused. */
export function pressKey(sum, key) {
  if (key === ERASE) return { value: sum.slice(0, -1) };
  // A sum may become the entry's note, so it has to fit in one.
  if (sum.length >= MAX_NOTE_LENGTH) return { value: sum, error: 'sum_too_long' };
  if (isOperator(key)) return { value: sum === '' ? sum : withoutOpenOperator(sum) + key };
  const [, decimals] = sum.split(OPERATOR).at(-1).split('.');
  if ((key === '.' || key === ',') && decimals !== undefined) return { value: sum };
  if (decimals?.length === MAX_DECIMALS) return { value: sum, error: 'sum_decimals' };
  return { value: sum + key };
}

function thousandthsOf(number) {
  const [whole, decimals = ''] = number.replaceAll(',', '').split('.');
  return BigInt(whole + decimals.padEnd(MAX_DECIMALS, '0'));
}

// A number that has only its dot so far is as unfinished as an operator with nothing after it.
const finished = (sum) => withoutOpenOperator(sum.replace(/(^|[+−×])\.$/, '$1'));

/** The sum in paise, of any sign: exact, × first, and rounded half up once at the end. */
export function paiseOfSum(sum) {
  let numerator = 0n;
  let denominator = 1n;
  for (const term of finished(sum).split(/(?=[+−])/)) {
    const factors = term.replace(/^[+−]/, '').split('×').map(thousandthsOf);
    const product = factors.reduce((a, b) => a * b, term.startsWith('−') ? -1n : 1n);
    const scale = SCALE ** BigInt(factors.length);
    numerator = numerator * scale + product * denominator;
    denominator *= scale;
  }
  const paise = divideHalfUp((numerator < 0n ? -numerator : numerator) * 100n, denominator);
  return numerator < 0n ? 0 - paise : paise;
}

/** Gives `{ value }` in paise when the sum is an amount that can be saved, otherwise `{ error }`. */
export function amountOfSum(sum) {
  if (finished(sum) === '') return { error: 'amount_empty' };
  const wholes = sum.split(OPERATOR).map((number) => number.split('.')[0]);
  return wholes.some(hasStrayComma) ? { error: 'amount_comma' } : checkAmount(paiseOfSum(sum));
}

/** The working that is worth keeping as a note: null for a single number. */
export const workingOf = (sum) => (OPERATOR.test(finished(sum)) ? finished(sum) : null);

/** The nearest whole rupee to offer for a sum that ends in paise, or null. */
export function wholeRupeeOffer(sum) {
  const { value: paise } = amountOfSum(sum);
  if (!paise || paise % 100 === 0 || !workingOf(sum)) return null;
  return checkAmount(divideHalfUp(paise, 100) * 100).value ?? null;
}

const NUMBER = String.raw`[\d,]*(?:\.\d{0,${MAX_DECIMALS}})?`;
const WHOLE_SUM = new RegExp(`^${NUMBER}(?:${OPERATOR.source}${NUMBER})+$`);

/** Whether `text` is a sum that comes to `paise`, exactly or as its whole rupee. */
export const isWorkingOf = (text, paise) =>
  WHOLE_SUM.test(text) && [amountOfSum(text).value, wholeRupeeOffer(text)].includes(paise);

/** A single number as far as it is typed, grouped: "123456.5" → "1,23,456.5", "12." → "12.". */
export const groupedNumber = (number) =>
  number.includes(',') ? number : number.replace(/^\d*/, (whole) => groupIndian(BigInt(whole)));

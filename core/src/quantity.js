import { groupIndian, parseDecimal } from './decimal.js';
import { MAX_LINE_QTY, MAX_STOCK_QTY } from './limits.js';

export const UNITS = ['pcs', 'kg', 'g', 'l', 'ml', 'pack'];

const takesDecimals = (unit) => unit === 'kg' || unit === 'l';

// Quantities travel as decimals and are added and multiplied as whole thousandths.
export const toThousandths = (qty) => Math.round(qty * 1000);
export const fromThousandths = (thousandths) => thousandths / 1000;

export const addQuantities = (a, b) => fromThousandths(toThousandths(a) + toThousandths(b));

function parseUpTo(typed, unit, most, tooLargeError) {
  const { value, error } = parseDecimal(typed, 3);
  if (error) return { error: `qty_${error}` };
  if (value > toThousandths(most)) return { error: tooLargeError };
  if (!takesDecimals(unit) && value % 1000 !== 0) return { error: 'qty_whole' };
  return { value: fromThousandths(value) };
}

const aboveZero = (parsed) => (parsed.value === 0 ? { error: 'qty_zero' } : parsed);

// Each gives `{ value }`, or `{ error }` naming the cause.

/** A count on the shelf, which may be nothing. */
export const parseStockCount = (typed, unit) =>
  parseUpTo(typed, unit, MAX_STOCK_QTY, 'stock_too_large');

export const parseRestockQuantity = (typed, unit) => aboveZero(parseStockCount(typed, unit));

export const parseLineQuantity = (typed, unit) =>
  aboveZero(parseUpTo(typed, unit, MAX_LINE_QTY, 'qty_too_large'));

/** 1234.5 → "1,234.5". */
export function formatQuantity(qty) {
  const [whole, fraction] = String(Math.abs(qty)).split('.');
  return `${qty < 0 ? '−' : ''}${groupIndian(whole)}${fraction ? `.${fraction}` : ''}`;
}

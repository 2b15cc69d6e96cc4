import { daysBetween, shiftDay } from './dates.js';
import { divideHalfUp } from './decimal.js';
import { priceOfQuantity } from './gst.js';
import { addQuantities, toThousandths } from './quantity.js';
import { isLow } from './stock.js';

const TOP_COUNT = 10;
const DAYS_IN_PERIOD = { today: 1, week: 7, month: 30 };

export const REPORT_PERIODS = [...Object.keys(DAYS_IN_PERIOD), 'custom'];

/** The first and last day of `{ period, from, to }`. A fixed period ends today. */
export const rangeOfPeriod = ({ period, from, to }, today) =>
  period === 'custom'
    ? { from, to }
    : { from: shiftDay(today, 1 - DAYS_IN_PERIOD[period]), to: today };

// A product whose unit was changed is counted apart in each unit.
const soldKey = (productId, unit) => `${productId}/${unit}`;

/** Profit as a share of taxable sales, to one decimal. There is none without sales. */
function marginOf(profitPaise, taxablePaise) {
  if (taxablePaise === 0) return null;
  const tenths = divideHalfUp(BigInt(Math.abs(profitPaise)) * 1000n, taxablePaise);
  return (profitPaise < 0 ? 0 - tenths : tenths) / 10;
}

/** Grams count as kilos and millilitres as litres, or 500 g would outrank 20 kg. */
export const comparableQuantity = ({ qty, unit }) =>
  unit === 'g' || unit === 'ml' ? qty / 1000 : qty;

const largestFirst = (items, measure) => [...items].sort((a, b) => measure(b) - measure(a));

/** Sales, profit and best sellers of these bills, newest first. Cancelled ones are left out. */
export function reportOf(bills) {
  const active = bills.filter((bill) => bill.status === 'active');
  const sold = new Map();
  let salesPaise = 0;
  let taxablePaise = 0;
  let costPaise = 0;

  for (const line of active.flatMap((bill) => bill.lines)) {
    salesPaise += line.totalPaise;
    taxablePaise += line.taxablePaise;
    costPaise += priceOfQuantity(line.qty, line.costPaise);
    const key = soldKey(line.productId, line.unitSnapshot);
    if (!sold.has(key)) {
      sold.set(key, { key, name: line.nameSnapshot, unit: line.unitSnapshot, qty: 0, paise: 0 });
    }
    const item = sold.get(key);
    item.qty = addQuantities(item.qty, line.qty);
    item.paise += line.totalPaise;
  }

  const profitPaise = taxablePaise - costPaise;
  return {
    billCount: active.length,
    salesPaise,
    profitPaise,
    marginPct: marginOf(profitPaise, taxablePaise),
    topByQuantity: largestFirst(sold.values(), comparableQuantity).slice(0, TOP_COUNT),
    topByRevenue: largestFirst(sold.values(), (item) => item.paise).slice(0, TOP_COUNT),
    sold,
  };
}

/** The low products as `{ product, perDay }`, quickest sellers over the report's range first. */
export function restockSoon(products, report, { from, to }) {
  const days = daysBetween(from, to) + 1;
  const low = products.filter(isLow).map((product) => ({
    product,
    unit: product.unit,
    qty: report.sold.get(soldKey(product.id, product.unit))?.qty ?? 0,
  }));
  return largestFirst(low, comparableQuantity).map(({ product, qty }) => ({
    product,
    perDay: divideHalfUp(toThousandths(qty), 10 * days) / 100,
  }));
}

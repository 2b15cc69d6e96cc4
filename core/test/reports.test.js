import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { rangeOfPeriod, reportOf, restockSoon } from '../src/reports.js';
import { anyBill, productNamed, savedBill } from './support/shopCounter.js';

const names = (items) => items.map(({ name }) => name);
const figures = ({ salesPaise, profitPaise, marginPct }) => [salesPaise, profitPaise, marginPct];
const sumOf = (items, measure) => items.reduce((sum, item) => sum + measure(item), 0);

test('a fixed period ends today and counts it', () => {
  const from = (period) => rangeOfPeriod({ period }, '2027-01-05').from;
  assert.deepEqual(['today', 'week', 'month'].map(from), [
    '2027-01-05',
    '2026-12-30',
    '2026-12-07',
  ]);
});

test('profit and margin leave out the tax', () => {
  assert.deepEqual(figures(reportOf([savedBill([[productNamed('Soap'), 1]])])), [11800, 2000, 20]);
});

test('selling under cost shows a loss', () => {
  const oil = productNamed('Oil', { gstRatePct: 0, salePricePaise: 300, purchasePricePaise: 400 });
  assert.deepEqual(figures(reportOf([savedBill([[oil, 1]])])), [300, -100, -33.3]);
});

test('a period without sales has no margin', () => {
  assert.deepEqual(figures(reportOf([])), [0, 0, null]);
});

test('best sellers are ten, with grams weighed against kilos', () => {
  const sales = [
    [productNamed('Saffron', { unit: 'g', salePricePaise: 20000 }), 50],
    ...Array.from({ length: 11 }, (_, index) => [productNamed(`P${index}`), index + 1]),
  ];
  const { topByQuantity, topByRevenue } = reportOf([savedBill(sales)]);
  assert.deepEqual(
    names(topByQuantity),
    [10, 9, 8, 7, 6, 5, 4, 3, 2, 1].map((n) => `P${n}`),
  );
  assert.deepEqual(names(topByRevenue).slice(0, 2), ['Saffron', 'P10']);
  assert.equal(topByRevenue.length, 10);
});

test('a renamed product is one best seller, under its latest name', () => {
  const soap = productNamed('Soap');
  const report = reportOf([
    savedBill([[{ ...soap, name: 'Neem soap' }, 1]]),
    savedBill([[soap, 2]]),
  ]);
  assert.deepEqual(
    report.topByQuantity.map(({ name, qty }) => [name, qty]),
    [['Neem soap', 3]],
  );
});

test('restock soon holds only low products, quickest sellers first', () => {
  const [idle, slow, quick] = ['Idle', 'Slow', 'Quick'].map((name) =>
    productNamed(name, { qty: 0 }),
  );
  const plenty = productNamed('Plenty');
  const report = reportOf([
    savedBill([
      [slow, 1],
      [quick, 14],
      [plenty, 30],
    ]),
  ]);
  const rows = restockSoon([idle, slow, quick, plenty], report, {
    from: '2026-12-30',
    to: '2027-01-05',
  });
  assert.deepEqual(
    rows.map(({ product, perDay }) => [product.name, perDay]),
    [
      ['Quick', 2],
      ['Slow', 0.14],
      ['Idle', 0],
    ],
  );
});

test('a report agrees with a plain recount, and cancelled bills change nothing', () => {
  const bills = fc.array(anyBill, { maxLength: 4 });
  fc.assert(
    fc.property(bills, bills, (active, others) => {
      const cancelled = others.map((bill) => ({ ...bill, status: 'cancelled' }));
      const report = reportOf([...cancelled, ...active]);
      const cost = (line) => Math.round((Math.round(line.qty * 1000) * line.costPaise) / 1000);
      assert.equal(
        report.salesPaise,
        sumOf(active, (bill) => bill.totalPaise),
      );
      assert.equal(
        report.profitPaise,
        sumOf(active, (bill) => bill.taxablePaise - sumOf(bill.lines, cost)),
      );
      assert.deepEqual(report, reportOf(active));
    }),
    { seed: 1, numRuns: 40 },
  );
});

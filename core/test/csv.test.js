import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import { khataCsv } from '../src/csv.js';
import { TEXT_STAYS_TEXT } from './support/texts.js';

const line = (type, amountPaise, balancePaise, note = null) => ({
  current: { type, amountPaise, date: '2026-12-01', note },
  balancePaise,
});

const customer = (name, lines, rest) => ({
  name,
  phone: null,
  deleted: false,
  balancePaise: lines[0]?.balancePaise ?? 0,
  lines,
  ...rest,
});

const csvOf = (customers) =>
  khataCsv({ customers, readLines: async ({ lines }) => lines, headingOf: (column) => column });

async function cellsOf(text) {
  const csv = await csvOf([customer(text, [line('credit', 100, 100, text)])]);
  const { data, errors } = Papa.parse(csv, { header: true, skipEmptyLines: true, delimiter: ',' });
  assert.deepEqual([errors, data.length, data[0].balanceNow], [[], 1, '1.00']);
  return [data[0].customer, data[0].note];
}

it('lists customers by name and entries oldest first, marked as UTF-8 for Excel', async () => {
  const csv = await csvOf([
    customer('रमेश', [line('payment', 55_050, -5_050), line('credit', 50_000, 50_000, 'आटा, दाल')], {
      phone: '9876543210',
    }),
    customer('Zoya', []),
    customer('anu', [line('credit', 1, 1)], { deleted: true }),
    customer('Gone', [], { deleted: true }),
  ]);
  assert.deepEqual(csv.split('\r\n'), [
    '\ufeffcustomer,phone,date,note,gave,got,balance,balanceNow',
    'anu,,2026-12-01,,0.01,,0.01,0.01',
    'Zoya,,,,,,,0.00',
    'रमेश,98765 43210,2026-12-01,"आटा, दाल",500.00,,500.00,',
    'रमेश,98765 43210,2026-12-01,,,550.50,-50.50,-50.50',
    '',
  ]);
});

it('keeps names and notes as they were written', async () => {
  for (const text of [...TEXT_STAYS_TEXT, '45+30+12.5', '2 kg']) {
    const expected = text === '=1+1' ? "'=1+1" : text;
    assert.deepEqual(await cellsOf(text), [expected, expected]);
  }
});

it('marks as text whatever a spreadsheet would run or turn into a date', async () => {
  for (const text of ['+91 Raju', '-5', '@SUM(A1)', '\t=1', '=1\n+1', '＝1', '1/2', '10-12-26']) {
    assert.deepEqual(await cellsOf(text), [`'${text}`, `'${text}`]);
  }
});

it('lets no text break out of its cell or start a formula', async () => {
  const anyText = fc.string({ unit: fc.constantFrom(...'=+-@",;\r\n\t a1क'), minLength: 1 });
  await fc.assert(
    fc.asyncProperty(anyText, async (text) => {
      for (const cell of await cellsOf(text)) {
        assert.equal(cell.replace(/^'/, ''), text);
        assert.doesNotMatch(cell, /^\s*[=+\-@]/);
      }
    }),
    { seed: 5, numRuns: 300 },
  );
});

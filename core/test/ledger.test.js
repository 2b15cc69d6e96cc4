import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ageingOf, dueSinceOf, khataTotals, unpaidCredits } from '../src/dues.js';
import { historyOf, newEntry, previousValues, revisionOf } from '../src/entries.js';
import { newId } from '../src/ids.js';
import { balanceOf, linesOf, withRunningBalances } from '../src/ledger.js';
import { statementOf } from '../src/statement.js';
import { entriesOf, NOON, SEEDED } from './support/entries.js';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

const revised = (entry, changes, at = NOON) => revisionOf(entry, { id: newId(), changes }, at);

function balancesOldestFirst(entries) {
  const lines = linesOf(entries);
  return withRunningBalances(lines, balanceOf(lines))
    .map((line) => line.balancePaise / 100)
    .reverse();
}

function unpaidOf(rows) {
  const lines = linesOf(entriesOf(rows));
  return unpaidCredits(lines, balanceOf(lines));
}

test('the same day keeps the order made, even when the clock steps back', () => {
  const [first, second] = entriesOf([
    ['2026-12-01', 1],
    ['2026-12-01', 2],
  ]);
  assert.deepEqual(balancesOldestFirst([second, first]), [1, 3]);
  const third = newEntry({ ...first, id: newId() }, NOON - YEAR_MS, second.createdAt);
  assert.deepEqual(balancesOldestFirst([third, second, first]), [1, 3, 4]);
});

test('a back-dated entry shifts all later balances', () => {
  const entries = entriesOf([
    ['2026-12-05', 500],
    ['2026-12-09', -200],
    ['2026-12-01', 70],
  ]);
  assert.deepEqual(balancesOldestFirst(entries), [70, 570, 370]);
});

test('a changed date moves the entry', () => {
  const entries = entriesOf([
    ['2026-12-01', 100],
    ['2026-12-02', -10],
    ['2026-12-03', -50],
  ]);
  assert.deepEqual(
    balancesOldestFirst([...entries, revised(entries[1], { date: '2026-12-04' })]),
    [100, 50, 40],
  );
});

test('overpaying leaves an advance', () => {
  assert.deepEqual(
    balancesOldestFirst(
      entriesOf([
        ['2026-12-01', 100],
        ['2026-12-02', -150],
      ]),
    ),
    [100, -50],
  );
});

test('of two edits of one entry the later counts, in whatever order they arrive', () => {
  const [entry] = entriesOf([['2026-12-01', 500]]);
  const all = [
    entry,
    revised(entry, { amountPaise: 40000 }, NOON + 5),
    revised(entry, { amountPaise: 45000 }, NOON + 9),
  ];
  const arrivals = fc.shuffledSubarray(all, { minLength: 3 });
  fc.assert(
    fc.property(arrivals, (entries) => assert.deepEqual(balancesOldestFirst(entries), [450])),
    SEEDED,
  );
});

test('an edit beats a stamp from a fast clock', () => {
  const [entry] = entriesOf([['2026-12-01', 500]]);
  assert.deepEqual(
    balancesOldestFirst([entry, revised(entry, { amountPaise: 5000 }, NOON - YEAR_MS)]),
    [50],
  );
});

test('a line tells what it said before, and what happened when', () => {
  const [written] = entriesOf([['2026-12-01', 500]]);
  const deleted = revised(written, { deleted: true });
  const restored = revised(deleted, { deleted: false });
  const edited = revised(restored, { amountPaise: 5000, date: '2026-11-30' });
  assert.equal(previousValues(linesOf([written, deleted, restored])[0]), null);

  const [line] = linesOf([written, deleted, restored, edited]);
  assert.deepEqual(previousValues(line), {
    type: 'credit',
    amountPaise: 50000,
    date: '2026-12-01',
  });
  assert.deepEqual(
    historyOf(line).map(({ event }) => event),
    ['edited', 'restored', 'deleted', 'written'],
  );
});

test('dues date from the oldest credit that payments have not reached', () => {
  for (const [rows, dueSince] of [
    [
      [
        ['2026-10-01', 300],
        ['2026-11-15', 200],
        ['2026-12-01', -350],
      ],
      '2026-11-15',
    ],
    [
      [
        ['2026-10-01', -100],
        ['2026-11-15', 100],
        ['2026-12-01', 40],
      ],
      '2026-12-01',
    ],
    [
      [
        ['2026-10-01', 300],
        ['2026-12-01', -300],
      ],
      null,
    ],
  ]) {
    assert.equal(dueSinceOf(unpaidOf(rows)), dueSince);
  }
});

test('dues change band on their 31st, 61st and 91st day', () => {
  const days = ['2026-12-07', '2026-12-06', '2026-11-07', '2026-11-06', '2026-10-08', '2026-10-07'];
  const unpaid = unpaidOf(days.map((day, index) => [day, 2 ** index]));
  assert.deepEqual(ageingOf(unpaid, '2027-01-06'), [100, 600, 2400, 3200]);
});

test('advances are shown apart from the total receivable', () => {
  const customers = [300, -50, 0, 20].map((balancePaise) => ({ balancePaise }));
  assert.deepEqual(khataTotals(customers), { receivablePaise: 320, advancePaise: 50 });
});

function statement(rows, choice) {
  const { rows: lines, ...sums } = statementOf(linesOf(entriesOf(rows)), choice, '2026-12-10');
  return { ...sums, balances: lines.map((line) => line.balancePaise / 100) };
}

test('a statement opens with what stood before its period', () => {
  const rows = [
    ['2026-10-31', 300],
    ['2026-11-01', 200],
    ['2026-11-30', -100],
    ['2026-12-01', 50],
  ];
  const november = { from: '2026-11-01', to: '2026-11-30' };
  const expected = {
    ...november,
    openingPaise: 30000,
    gavePaise: 20000,
    gotPaise: 10000,
    closingPaise: 40000,
    balances: [500, 400],
  };
  assert.deepEqual(statement(rows, { period: 'custom', ...november }), expected);
  assert.deepEqual(statement(rows, { period: 'lastMonth' }), expected);
  assert.deepEqual(statement(rows, { period: 'thisMonth' }).balances, [450]);
  assert.deepEqual(statement(rows, { period: 'all' }).balances, [300, 500, 400, 450]);

  const quiet = statement(rows, { period: 'custom', from: '2026-11-02', to: '2026-11-29' });
  assert.deepEqual([quiet.openingPaise, quiet.balances, quiet.closingPaise], [50000, [], 50000]);
});

test('"since last settled" starts after the last zero, or shows what the last payment closed', () => {
  const rows = [
    ['2026-10-01', 300],
    ['2026-10-05', -300],
    ['2026-11-01', 80],
    ['2026-11-02', 20],
  ];
  const since = { period: 'sinceSettled' };
  assert.deepEqual(statement(rows, since).balances, [80, 100]);
  assert.deepEqual(statement([...rows, ['2026-11-03', -100]], since).balances, [80, 100, 0]);
  assert.deepEqual(statement([], since).balances, []);
});

test('this month closes at the balance, even with an entry dated ahead by a wrong clock', () => {
  const { to, closingPaise } = statement(
    [
      ['2026-12-01', -100],
      ['2027-12-01', 500],
    ],
    { period: 'thisMonth' },
  );
  assert.deepEqual([to, closingPaise], ['2027-12-01', 40000]);
});

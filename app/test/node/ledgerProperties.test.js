import assert from 'node:assert/strict';
import { test } from 'node:test';
import { daysBetween, shiftDay } from '@kirana/core/dates';
import { firstDayOf, statementOf } from '@kirana/core/statement';
import fc from 'fast-check';
import { aCustomer, anEntry, aShop, later, many } from '../../../backend/test/support/records.js';
import { emptyPage } from '../../../backend/src/services/pullRules.js';
import { TODAY } from './support/fakeClock.js';
import { entryOf, revise, startPhone } from './support/phone.js';
import { seededRandom } from './support/seededRandom.js';

const DAYS_AGO = many(131, (days) => shiftDay(TODAY, -days));

const date = fc.constantFrom(...DAYS_AGO);
const rupees = fc.integer({ min: -500, max: 900 }).filter(Boolean);
const revision = (changes) => fc.record({ index: fc.nat(), changes });
const step = fc.oneof(
  fc.record({ rupees, date }),
  revision(fc.record({ amountPaise: fc.integer({ min: 1, max: 90_000 }) })),
  revision(fc.record({ type: fc.constantFrom('credit', 'payment') })),
  revision(fc.record({ date })),
  revision(fc.record({ deleted: fc.boolean() })),
  fc.constant({ restart: true }),
);

/** A history of several levels of pages, mostly in date order, as a download brings it. */
async function phoneWithHistory(customer, length, seed) {
  const random = seededRandom(seed);
  const paymentShare = random.pick([0, 0.3, 0.5]);
  const history = many(length, (index) =>
    anEntry(customer, {
      id: random.id(),
      type: random.chance(paymentShare) ? 'payment' : 'credit',
      amountPaise: random.between(1, 50_000),
      date: random.chance(0.1) ? random.pick(DAYS_AGO) : DAYS_AGO[(length - 1 - index) >> 2],
      createdAt: later(index - 10_000),
      updatedAt: later(index - 10_000),
    }),
  );
  const phone = await startPhone({});
  const page = emptyPage({ profile: aShop(), stamp: 0 });
  const { sync } = phone.book;
  await sync.storePulled(sync.position(), [
    { ...page, customers: [customer], ledgerEntries: history },
  ]);
  return { phone, history };
}

/** The plain way: sort, add up, and let the payments eat the oldest credits. */
function recount(entries) {
  const placeOf = (entry) => `${entry.date} ${entry.createdAt} ${entry.revises ?? entry.id}`;
  const live = entries.filter((entry) => !entry.deleted);
  live.sort((a, b) => (placeOf(a) < placeOf(b) ? -1 : 1));
  const total = (type, some) =>
    some.reduce((sum, entry) => sum + (entry.type === type ? entry.amountPaise : 0), 0);

  let balance = 0;
  const rows = live.map((entry) => {
    balance += total('credit', [entry]) - total('payment', [entry]);
    return [entry.id, balance];
  });
  let paid = total('payment', live);
  let dueSince = null;
  const ageing = [0, 0, 0, 0];
  for (const credit of live.filter((entry) => entry.type === 'credit')) {
    const unpaid = Math.max(0, credit.amountPaise - paid);
    paid -= credit.amountPaise - unpaid;
    if (unpaid > 0) dueSince ??= credit.date;
    const age = daysBetween(credit.date, TODAY);
    ageing[[30, 60, 90, Infinity].findIndex((most) => age <= most)] += unpaid;
  }
  const todays = live.filter((entry) => entry.date === TODAY);
  const dues = { ageing, gavePaise: total('credit', todays), gotPaise: total('payment', todays) };
  return { balance, rows: rows.reverse(), dueSince, dues };
}

async function assertAgrees(phone, customerId, entries, limit) {
  const { balance, rows, dueSince, dues } = recount(entries);
  const rowsOf = (lines) => lines.map((line) => [line.current.id, line.balancePaise]);
  const cached = phone.customer(customerId);
  assert.deepEqual([cached.balancePaise, cached.dueSince], [balance, dueSince]);

  const lines = await phone.lines(customerId);
  assert.deepEqual(rowsOf(lines), rows);
  assert.equal(statementOf(lines, { period: 'all' }, TODAY).closingPaise, balance);
  for (const period of ['thisMonth', 'lastMonth']) {
    const from = firstDayOf({ period }, TODAY);
    const part = await phone.book.readLedger(customerId, { from });
    assert.deepEqual(
      statementOf(part.lines, { period }, TODAY, part.balancePaise),
      statementOf(lines, { period }, TODAY),
    );
  }
  const newest = await phone.book.readLedger(customerId, { limit });
  assert.deepEqual(rowsOf(newest.lines), rows.slice(0, limit));
  assert.equal(newest.hasMore, rows.length > limit);

  const shownDues = await phone.book.readDues(TODAY);
  assert.deepEqual(shownDues, dues);
  assert.equal(
    shownDues.ageing.reduce((sum, paise) => sum + paise),
    Math.max(balance, 0),
  );
  assert.equal((await phone.lines(customerId, { withDeleted: true })).length, entries.length);
}

test('after any mix of changes, every figure agrees with a plain recount', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(0, 0, 19, 60, 500),
      fc.nat(),
      fc.array(step, { maxLength: 40, size: 'max' }),
      fc.integer({ min: 1, max: 70 }),
      async (length, seed, steps, limit) => {
        const customer = aCustomer();
        const { phone, history: entries } = await phoneWithHistory(customer, length, seed);
        for (const { restart, changes, index, ...added } of steps) {
          const at = index % entries.length;
          if (restart) await phone.restart();
          else if (!changes) {
            const fields = entryOf(customer.id, added.rupees, added.date);
            entries.push({ ...(await phone.book.addEntry(fields)), ...fields });
          } else if (entries[at]) {
            const { id, revises, updatedAt } = await revise(phone.book, entries[at], changes);
            entries[at] = { ...entries[at], ...changes, id, revises, updatedAt };
          }
        }
        await assertAgrees(phone, customer.id, entries, limit);
      },
    ),
    { seed: 3, numRuns: 150 },
  ));

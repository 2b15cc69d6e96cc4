import assert from 'node:assert/strict';
import { sortedById } from '../support/phone.js';

// What the shop must hold, worked out only from the actions that were shown as saved. It shares no
// code with the book, the server or the rules in core.

const newest = (versions) =>
  versions.reduce((a, b) => (b.stamp > a.stamp || (b.stamp === a.stamp && b.id > a.id) ? b : a));

const signed = ({ type, amountPaise, deleted }) =>
  deleted ? 0 : amountPaise * (type === 'credit' ? 1 : -1);

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

const gistOf = ({ id, revises, customerId, type, amountPaise, date, note, deleted }) => ({
  id,
  revises,
  customerId,
  type,
  amountPaise,
  date,
  note,
  deleted,
});

export function createOracle() {
  const saved = { named: [], entries: [], moves: [], bills: [], cancelled: [] };
  const isActive = (bill) => !saved.cancelled.includes(bill.id);

  function balanceOf(customerId) {
    const own = saved.entries.filter((entry) => entry.customerId === customerId);
    const versionsOf = ({ id }) => own.filter((entry) => (entry.revises ?? entry.id) === id);
    const lines = own.filter((entry) => !entry.revises).map(versionsOf);
    const bills = saved.bills.filter((bill) => bill.customerId === customerId && isActive(bill));
    return sum(lines.map(newest).map(signed)) + sum(bills.map((bill) => bill.totalPaise));
  }

  function qtyOf(productId) {
    const sold = saved.bills.filter(isActive).flatMap((bill) => bill.lines);
    const own = (records) => records.filter((record) => record.productId === productId);
    return sum(own(saved.moves).map(({ delta }) => delta)) - sum(own(sold).map(({ qty }) => qty));
  }

  /** The shop, customers and products: each is one of its versions with the newest stamp. */
  function assertNamed(records) {
    const ids = new Set(saved.named.map(({ id }) => id));
    assert.deepEqual(records.map(({ id }) => id).sort(), [...ids].sort());
    for (const { id, name, deleted = false } of records) {
      const versions = saved.named.filter((version) => version.id === id);
      const winners = versions.filter(({ stamp }) => stamp === newest(versions).stamp);
      assert.ok(winners.some((one) => one.name === name && Boolean(one.deleted) === deleted));
    }
  }

  function assertEntries(entries) {
    const typed = entries.filter((entry) => !entry.billId);
    assert.deepEqual(sortedById(typed).map(gistOf), sortedById(saved.entries).map(gistOf));
    const ofBills = saved.bills
      .filter((bill) => bill.customerId)
      .flatMap((bill) => [`${bill.id} false`, ...(isActive(bill) ? [] : [`${bill.id} true`])]);
    assert.deepEqual(
      entries.flatMap(({ billId, deleted }) => (billId ? `${billId} ${deleted}` : [])).sort(),
      ofBills.sort(),
    );
  }

  function assertBills(bills) {
    assert.deepEqual(
      sortedById(bills).map((bill) => [bill.id, bill.totalPaise, bill.status, Boolean(bill.seq)]),
      sortedById(saved.bills).map((bill) => {
        return [bill.id, bill.totalPaise, isActive(bill) ? 'active' : 'cancelled', bill.isGst];
      }),
    );
    for (const fy of new Set(bills.map((bill) => bill.fy))) {
      const seqs = bills.filter((bill) => bill.fy === fy && bill.seq).map((bill) => bill.seq);
      assert.deepEqual(
        seqs.sort((a, b) => a - b),
        seqs.map((_, index) => index + 1),
      );
    }
  }

  const namedIn = ({ shop, customers, products }) => [
    { ...shop, id: 'shop' },
    ...customers,
    ...products,
  ];

  return {
    /** `facts` holds any of `named`, `entries`, `moves`, `bills` and `cancelled`. */
    record(facts) {
      for (const [kind, list] of Object.entries(facts)) saved[kind].push(...list);
    },

    assertPhone(contents) {
      assertNamed(namedIn(contents));
      const lines = Object.values(contents.ledgers).flat();
      assertEntries(lines.flatMap((line) => [...line.earlier, line.current]));
      assertBills(contents.bills);
      for (const { id, balancePaise } of contents.customers) {
        assert.equal(balancePaise, balanceOf(id));
      }
      for (const { id, qty } of contents.products) assert.equal(qty, qtyOf(id));
    },

    assertServer(pulled) {
      assertNamed(namedIn(pulled));
      assertEntries(pulled.ledgerEntries);
      assertBills(pulled.bills);
      for (const { id } of pulled.products) {
        const moves = pulled.stockMoves.filter((move) => move.productId === id);
        assert.equal(sum(moves.map((move) => move.delta)), qtyOf(id));
      }
    },
  };
}

import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { changesOfBill, changesOfCancelling } from '../src/bills.js';
import { balanceOf, linesOf } from '../src/ledger.js';
import { RECORD_SCHEMAS } from '../src/records.js';
import { anyBill, CUSTOMER, productNamed, savedBill } from './support/shopCounter.js';

const anyClock = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2030, 0) });
const idsOf = (changes) => Object.values(changes).flatMap((list) => list.map(({ id }) => id));

test('a credit bill is entered in the khata on its day in India', () => {
  const onCredit = { paymentMode: 'credit', customer: CUSTOMER };
  const bill = savedBill([[productNamed('Soap'), 2]], onCredit, '2027-03-31T18:30:00.000Z');
  const [{ type, amountPaise, date, billId }] = changesOfBill(bill).ledgerEntries;
  assert.deepEqual([type, amountPaise, date, billId], ['credit', 23600, '2027-04-01', bill.id]);
});

test('saving and cancelling make records that the server takes as they are', () => {
  fc.assert(
    fc.property(anyBill, anyClock, (bill, now) => {
      const numbered = { ...bill, number: 'INV/26-27/0001', seq: 1 };
      for (const changes of [changesOfBill(bill), changesOfCancelling(numbered, now)]) {
        for (const [kind, records] of Object.entries(changes)) {
          assert.deepEqual(
            records.map((record) => RECORD_SCHEMAS[kind].parse(record)),
            records,
          );
        }
      }
    }),
    { seed: 1 },
  );
});

test('cancelling undoes the stock and the balance, whatever the clock says', () => {
  fc.assert(
    fc.property(anyBill, anyClock, (bill, now) => {
      const sale = changesOfBill(bill);
      const reversal = changesOfCancelling(bill, now);
      const deltas = ({ stockMoves }) => stockMoves.map((move) => [move.productId, move.delta]);
      assert.deepEqual(
        deltas(sale),
        bill.lines.map((line) => [line.productId, -line.qty]),
      );
      assert.deepEqual(
        deltas(reversal),
        bill.lines.map((line) => [line.productId, line.qty]),
      );

      const owed = bill.paymentMode === 'credit' ? bill.totalPaise : 0;
      assert.equal(balanceOf(linesOf(sale.ledgerEntries)), owed);
      assert.equal(balanceOf(linesOf([...sale.ledgerEntries, ...reversal.ledgerEntries])), 0);
      assert.deepEqual(
        idsOf(sale).filter((id) => idsOf(reversal).includes(id)),
        [bill.id],
      );
    }),
    { seed: 2 },
  );
});

test('two phones that cancel one bill at different times make the same records', () => {
  fc.assert(
    fc.property(anyBill, anyClock, anyClock, (bill, here, there) => {
      const [first, second] = [here, there].map((now) => changesOfCancelling(bill, now));
      assert.deepEqual(idsOf(first), idsOf(second));
      assert.deepEqual(first.stockMoves, second.stockMoves);
      assert.equal(first.ledgerEntries[0]?.createdAt, second.ledgerEntries[0]?.createdAt);
    }),
    { seed: 3 },
  );
});

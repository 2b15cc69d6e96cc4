import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { idsOfMove, lastMoveOf } from '@kirana/core/moves';
import { aShop, pullAll } from '../../../backend/test/support/records.js';
import { createFakeClock, HOUR_MS, NOW, TODAY, YEAR_MS } from './support/fakeClock.js';
import {
  addCustomer,
  addProduct,
  billOf,
  entryOf,
  phoneWithShop,
  revise,
  startPhone,
  syncedPhone,
} from './support/phone.js';

const balancesOf = async (phone, customerId) =>
  (await phone.lines(customerId)).map((line) => line.balancePaise / 100).reverse();

async function syncAll(...phones) {
  for (const phone of [...phones, ...phones]) await phone.sync();
}

describe('entries', () => {
  test('of one day keep the order made when the clock steps back', async () => {
    const { phone, customerId, product } = await phoneWithShop();
    await phone.book.addEntry(entryOf(customerId, 1));
    phone.clock.shift(-HOUR_MS);
    await phone.book.saveBill(billOf(product, customerId));
    await phone.book.addEntry(entryOf(customerId, 2));
    assert.deepEqual(await balancesOf(phone, customerId), [1, 296, 298]);
  });

  test('under one id never double, even once the first has been sent', async () => {
    const { phone, server, customerId } = await phoneWithShop();
    const fields = entryOf(customerId, 500);
    await Promise.all([phone.book.addEntry(fields), phone.book.addEntry(fields)]);
    assert.equal(phone.state().unsentCount, 1);
    await phone.sync();
    await phone.book.addEntry({ ...fields, amountPaise: 50_00, date: '2027-01-01' });
    await phone.sync();
    assert.deepEqual(await balancesOf(await syncedPhone(server), customerId), [50]);
  });

  test('move to another customer and back in one action each, keeping the time written', async () => {
    const { phone, customerId } = await phoneWithShop();
    const toCustomerId = await addCustomer(phone.book, 'Anita');
    const entry = await phone.book.addEntry(entryOf(customerId, 500));
    await phone.sync();
    phone.clock.shift(HOUR_MS);
    const move = { removalId: randomUUID(), additionId: randomUUID(), entry, toCustomerId };
    const { removal, addition } = await phone.book.moveEntry({
      ...move,
      changes: { amountPaise: 400_00 },
    });
    await phone.book.moveEntry({ ...move, changes: { amountPaise: 400_00 } });
    assert.deepEqual(await balancesOf(phone, customerId), []);
    assert.deepEqual(await balancesOf(phone, toCustomerId), [400]);
    assert.deepEqual([addition.createdAt, phone.state().unsentCount], [entry.createdAt, 1]);

    const ids = { restorationId: randomUUID(), removalId: randomUUID() };
    await phone.book.undoMove({ removal, addition, ...ids });
    assert.deepEqual(await balancesOf(phone, customerId), [500]);
    assert.deepEqual([await balancesOf(phone, toCustomerId), phone.state().unsentCount], [[], 2]);
  });

  test('give the list the last one written, leaving out the deleted', async () => {
    const { phone, customerId } = await phoneWithShop();
    await phone.book.addEntry(entryOf(customerId, 1));
    phone.clock.shift(1000);
    const backDated = await phone.book.addEntry(entryOf(customerId, -2, '2026-12-01'));
    const { type, amountPaise, date, createdAt } = backDated;
    assert.deepEqual(phone.customer(customerId).lastEntry, { type, amountPaise, date, createdAt });
    await revise(phone.book, backDated, { deleted: true });
    assert.equal(phone.customer(customerId).lastEntry.amountPaise, 1_00);
  });
});

describe('two phones', () => {
  test('that edit one entry offline count it once, as the later edit has it', async () => {
    const { phone, server, customerId } = await phoneWithShop();
    const entry = await phone.book.addEntry(entryOf(customerId, 500, '2026-12-01'));
    await phone.sync();
    const other = await syncedPhone(server, { clock: createFakeClock(NOW + HOUR_MS) });
    await revise(phone.book, entry, { amountPaise: 400_00 });
    await revise(other.book, entry, { amountPaise: 450_00 });
    await syncAll(other, phone);
    for (const one of [phone, other]) assert.deepEqual(await balancesOf(one, customerId), [450]);
  });

  for (const firstUndoes of [false, true]) {
    test(`that make the same move offline count it once${firstUndoes ? ', though the first undid it' : ''}`, async () => {
      const { phone, server, customerId } = await phoneWithShop();
      const toCustomerId = await addCustomer(phone.book, 'Anita');
      await phone.book.addEntry(entryOf(customerId, 500));
      await phone.sync();
      const later = await syncedPhone(server, { clock: createFakeClock(NOW + HOUR_MS) });
      async function move({ book, lines }) {
        const [line] = await lines(customerId);
        const ids = idsOfMove(line, toCustomerId, randomUUID());
        return book.moveEntry({ ...ids, entry: line.current, toCustomerId });
      }
      const moved = await move(phone);
      if (firstUndoes)
        await phone.book.undoMove({
          ...moved,
          restorationId: randomUUID(),
          removalId: randomUUID(),
        });
      await move(later);
      await syncAll(phone, later, phone);
      for (const one of [phone, later]) {
        assert.deepEqual(
          [await balancesOf(one, customerId), await balancesOf(one, toCustomerId)],
          [[], [500]],
        );
        const { way, customer } = lastMoveOf(
          (await one.lines(toCustomerId))[0],
          one.state().customers,
        );
        assert.deepEqual([way, customer.id], ['from', customerId]);
      }
    });
  }

  test('let an edit beat a stamp from a clock a year ahead', async () => {
    const { phone, server, customerId } = await phoneWithShop();
    const fast = await syncedPhone(server, { clock: createFakeClock(NOW + YEAR_MS) });
    await fast.book.addEntry(entryOf(customerId, 500, '2026-12-01'));
    await syncAll(fast, phone);
    await revise(phone.book, (await phone.lines(customerId))[0].current, { amountPaise: 50_00 });
    await syncAll(phone, fast);
    for (const one of [phone, fast]) assert.deepEqual(await balancesOf(one, customerId), [50]);
  });

  test('that cancel one bill restore its stock and credit once', async () => {
    const { phone, server, customerId, product } = await phoneWithShop();
    const bill = await phone.book.saveBill(billOf(product, customerId));
    await phone.sync();
    const other = await syncedPhone(server, { clock: createFakeClock(NOW + HOUR_MS) });
    for (const one of [phone, other]) await one.book.cancelBill(bill);
    await syncAll(phone, other);
    for (const one of [phone, other]) {
      assert.deepEqual([await one.qtyOf(product.id), await balancesOf(one, customerId)], [10, []]);
    }
  });
});

describe('a refused save writes nothing', () => {
  test('and names its cause', async () => {
    const { phone, customerId, product } = await phoneWithShop();
    const { book } = phone;
    await book.saveBill(billOf(product, customerId));
    const [{ current: entry }] = await phone.lines(customerId);
    const before = book.getState();
    const move = { removalId: randomUUID(), additionId: randomUUID(), toCustomerId: customerId };
    const refusals = [
      ['entry_of_bill', () => revise(book, entry, { deleted: true })],
      ['entry_of_bill', () => book.moveEntry({ ...move, entry })],
      ['customer_has_balance', () => book.setCustomerDeleted(customerId, true)],
      ['invalid', () => book.addEntry(entryOf(customerId, 0))],
      ['invalid', () => book.addEntry(entryOf(customerId, 1, '2027-02-30'))],
      ['invalid', () => book.saveBill({ ...billOf(product), totalPaise: 1 })],
      ['invalid', () => book.saveCustomer({ id: customerId, name: 'Z', opening: { id: 'x' } })],
    ];
    for (const [code, save] of refusals) await assert.rejects(save, { code });
    assert.equal(book.getState(), before);
  });

  test('when deleting a customer before the download has ended', async () => {
    const { book } = await startPhone({});
    const id = await addCustomer(book);
    await assert.rejects(book.setCustomerDeleted(id, true), { code: 'book_incomplete' });
    await book.startNewShop(aShop());
    await book.setCustomerDeleted(id, true);
    assert.equal(book.getState().customers[0].deleted, true);
  });
});

describe('the state', () => {
  test('keeps the identity of all that a save, or its echo from the server, leaves alone', async () => {
    const { phone, customerId } = await phoneWithShop();
    const anita = await addCustomer(phone.book, 'Anita');
    await phone.book.loadStock();
    const [before, anitaBefore] = [phone.state(), phone.customer(anita)];
    const { revision } = phone.customer(customerId);
    const { id } = await phone.book.addEntry(entryOf(customerId, 5));
    const saved = phone.state();
    assert.notEqual(phone.customer(customerId).revision, revision);
    assert.equal(phone.customer(anita), anitaBefore);
    assert.equal(saved.products, before.products);
    assert.deepEqual([before.unsentIds.has(id), saved.unsentIds.has(id)], [false, true]);

    await phone.sync();
    const synced = phone.state();
    assert.equal(synced.customers, saved.customers);
    assert.equal(synced.shop, before.shop);
    await phone.sync();
    assert.equal(phone.state(), synced);
  });

  test('has no stock until it is asked for', async () => {
    const { phone, product } = await phoneWithShop();
    assert.equal(phone.state().products, null);
    await phone.book.setProductDeleted(product.id, true);
    await phone.book.loadStock();
    const [{ name, qty, deleted }] = phone.state().products;
    assert.deepEqual([name, qty, deleted], ['Sugar', 10, true]);
  });
});

describe('bills', () => {
  test('are saved once, and numbered with the prefix that was set before them', async () => {
    const { phone, server, product } = await phoneWithShop();
    const fields = billOf(product);
    await phone.book.saveShop(aShop({ invoicePrefix: 'SK' }));
    const bill = await phone.book.saveBill(fields);
    phone.clock.shift(1000);
    assert.deepEqual(await phone.book.saveBill(fields), bill);
    const { billsRevision } = phone.state();
    await phone.sync();
    const { number } = await phone.book.readBill({ id: bill.id, date: TODAY });
    assert.deepEqual([bill.number, number], [null, 'SK/26-27/0001']);
    assert.notEqual(phone.state().billsRevision, billsRevision);
    assert.deepEqual(
      [(await pullAll(server)).bills.length, await phone.qtyOf(product.id)],
      [1, 7.5],
    );
  });

  test('are read by day in India, status and limit', async () => {
    const clock = createFakeClock(Date.parse('2027-03-30T18:30:00.000Z'));
    const { book } = await startPhone({ clock });
    const product = await addProduct(book);
    const bills = [];
    for (let hour = 0; hour < 72; hour++, clock.shift(HOUR_MS)) {
      bills.unshift(await book.saveBill(billOf(product)));
    }
    await book.cancelBill(bills[60]);
    const read = async (query) => {
      const found = await book.readBills(query);
      return [
        found.bills.map(({ id }) => bills.findIndex((bill) => bill.id === id)),
        found.hasMore,
      ];
    };
    const firstOfApril = { from: '2027-04-01', to: '2027-04-01' };
    const hours = Array.from({ length: 24 }, (_, index) => 24 + index);
    assert.deepEqual(await read({ ...firstOfApril, limit: 24 }), [hours, false]);
    assert.deepEqual(await read({ ...firstOfApril, limit: 2 }), [[24, 25], true]);
    assert.deepEqual(await read({ status: 'cancelled' }), [[60], false]);
    assert.deepEqual([bills[48].fy, bills[47].fy], ['2026-27', '2027-28']);
    assert.equal(await book.readBill({ id: bills[0].id, date: '2027-04-01' }), null);
  });
});

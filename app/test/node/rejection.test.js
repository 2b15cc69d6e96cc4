import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { aShop } from '../../../backend/test/support/records.js';
import { ApiError } from '../../src/lib/httpClient.js';
import {
  addCustomer,
  assertAgreesWithServer,
  billOf,
  entryOf,
  phoneWithShop,
  revise,
  syncedPhone,
} from './support/phone.js';
import { rejectingApi } from './support/rejectingApi.js';

/** `rejecting(id)` syncs with the server refusing that record, this once. */
async function setUp() {
  const shop = await phoneWithShop(rejectingApi);
  const { phone, server } = shop;
  const firstRejected = () => phone.state().rejected[0].actionId;
  return {
    ...shop,
    balance: (id = shop.customerId) => phone.customer(id).balancePaise / 100,
    retry: () => phone.book.retryRejected(firstRejected()),
    discard: () => phone.book.discardRejected(firstRejected()),
    async rejecting(...ids) {
      ids.forEach((id) => phone.api.rejects.add(id));
      await phone.sync();
      phone.api.rejects.clear();
    },
    async assertAllSent() {
      await assertAgreesWithServer(phone, server);
      const { unsentCount, unsentIds, rejected, rejectedIds } = phone.state();
      assert.deepEqual([unsentCount, unsentIds.size, rejected, rejectedIds.size], [0, 0, [], 0]);
    },
  };
}

describe('a rejected entry', () => {
  async function withRejectedEntry() {
    const shop = await setUp();
    const entry = await shop.phone.book.addEntry(entryOf(shop.customerId, 500));
    await shop.phone.book.addEntry(entryOf(shop.customerId, 20));
    await shop.rejecting(entry.id);
    return { ...shop, entry };
  }

  test('still counts, is marked over a restart, and blocks nothing', async () => {
    const { phone, server, customerId, entry, balance } = await withRejectedEntry();
    await phone.restart();
    await phone.sync();
    const [{ code, changes }] = phone.state().rejected;
    assert.deepEqual([code, changes], ['invalid', { ledgerEntries: [entry] }]);
    assert.deepEqual([balance(), [...phone.state().rejectedIds]], [520, [entry.id]]);
    assert.equal((await syncedPhone(server)).customer(customerId).balancePaise, 20_00);
  });

  test('goes through on a retry', async () => {
    const { retry, assertAllSent, balance } = await withRejectedEntry();
    await retry();
    await assertAllSent();
    assert.equal(balance(), 520);
  });

  const CORRECTIONS = {
    'an edit': (book, entry) => revise(book, entry, { amountPaise: 50_00 }),
    'saving it again': (book, entry) => book.addEntry({ ...entry, amountPaise: 50_00 }),
  };
  for (const [how, correct] of Object.entries(CORRECTIONS)) {
    test(`is corrected in place by ${how}, even if the store then resets`, async () => {
      const { phone, customerId, entry, assertAllSent, balance } = await withRejectedEntry();
      await correct(phone.book, entry);
      assert.deepEqual([balance(), phone.state().rejected], [70, []]);
      phone.device.values.clear();
      await phone.restart();
      await assertAllSent();
      const line = (await phone.lines(customerId)).find(({ id }) => id === entry.id);
      assert.deepEqual([line.current.amountPaise, line.earlier], [50_00, []]);
    });
  }

  test('is discarded together with its own edits', async () => {
    const { phone, customerId, rejecting, discard, assertAllSent, balance } = await setUp();
    const entry = await phone.book.addEntry(entryOf(customerId, 500));
    await revise(phone.book, entry, { amountPaise: 400_00 });
    await rejecting(entry.id);
    assert.deepEqual([phone.state().rejected.length, phone.state().unsentCount], [1, 2]);
    await discard();
    assert.deepEqual([balance(), await phone.lines(customerId, { withDeleted: true })], [0, []]);
    await assertAllSent();
  });
});

describe('what depends on a rejected customer', () => {
  async function withRejectedCustomer() {
    const shop = await setUp();
    const { book } = shop.phone;
    const id = randomUUID();
    await book.saveCustomer({ id, name: 'Anita', phone: null, opening: entryOf(id, 100) });
    await book.saveBill(billOf(shop.product, id));
    await shop.rejecting(id);
    await book.addEntry(entryOf(id, 5));
    await shop.phone.sync();
    return { ...shop, id };
  }

  test('waits unmarked, and follows the correction by itself', async () => {
    const { phone, id, assertAllSent, balance } = await withRejectedCustomer();
    assert.deepEqual([phone.state().rejected.length, phone.state().unsentCount], [1, 3]);
    await phone.book.saveCustomer({ id, name: 'Anita Das', phone: null });
    await assertAllSent();
    assert.deepEqual([phone.customer(id).name, balance(id)], ['Anita Das', 400]);
    assert.equal((await phone.book.readBills()).bills[0].seq, 1);
  });

  test('is listed, not dropped, when the customer is discarded', async () => {
    const { phone, id, discard, assertAllSent } = await withRejectedCustomer();
    await discard();
    await phone.sync();
    const codes = phone.state().rejected.map(({ code }) => code);
    assert.deepEqual(
      [phone.customer(id), codes],
      [undefined, ['missing_parent', 'missing_parent']],
    );
    await discard();
    await discard();
    await assertAllSent();
  });
});

describe('a rejected edit of a customer', () => {
  const rename = (book, id, name) => book.saveCustomer({ id, name, phone: null });

  test('does not hold up their entries', async () => {
    const { phone, server, customerId, rejecting } = await setUp();
    await rename(phone.book, customerId, 'Wrong');
    await phone.book.addEntry(entryOf(customerId, 5));
    await rejecting(customerId);
    const { name, balancePaise } = (await syncedPhone(server)).customer(customerId);
    assert.deepEqual([name, balancePaise], ['Ramesh', 5_00]);
  });

  test('when discarded gives way to the old name, then to an edit that it had hidden', async () => {
    const { phone, server, customerId, rejecting, discard, assertAllSent } = await setUp();
    const other = await syncedPhone(server);
    await rename(other.book, customerId, 'From the other phone');
    await other.sync();
    phone.clock.shift(60_000);
    await rename(phone.book, customerId, 'Wrong');
    await rename(phone.book, customerId, 'Wrong too');
    await rejecting(customerId);
    await rename(phone.book, customerId, 'Still wrong');
    await rejecting(customerId);
    await discard();
    assert.equal(phone.customer(customerId).name, 'Ramesh');
    await assertAllSent();
    assert.equal(phone.customer(customerId).name, 'From the other phone');
  });
});

describe('bills and stock', () => {
  test('a rejected bill takes no number, and its cancellation stays behind it', async () => {
    const { phone, server, product, rejecting, retry, assertAllSent } = await setUp();
    const bill = await phone.book.saveBill(billOf(product));
    await rejecting(bill.id);
    await phone.book.cancelBill(bill);
    await phone.book.saveBill(billOf(product));
    await phone.sync();
    assert.equal(await (await syncedPhone(server)).qtyOf(product.id), 7.5);
    await retry();
    await assertAllSent();
    const { status, seq } = await phone.book.readBill({ id: bill.id, date: '2027-01-05' });
    assert.deepEqual([status, seq, await phone.qtyOf(product.id)], ['cancelled', 2, 7.5]);
  });

  test('a rejected bill saved again replaces its moves and its entry', async () => {
    const { phone, product, customerId, rejecting, assertAllSent, balance } = await setUp();
    const { id } = await phone.book.saveBill(billOf(product, customerId));
    await rejecting(id);
    await phone.book.saveBill(billOf(product, null, { id, lineCount: 2 }));
    await assertAllSent();
    assert.deepEqual([balance(), await phone.qtyOf(product.id)], [0, 5]);
  });

  test('discarding a bill, a cancellation and a restock takes back all that each did', async () => {
    const { phone, product, customerId, rejecting, discard, assertAllSent, balance } =
      await setUp();
    const kept = await phone.book.saveBill(billOf(product, customerId));
    await phone.sync();
    await phone.book.cancelBill(kept);
    const dropped = await phone.book.saveBill(billOf(product, customerId, { lineCount: 3 }));
    await phone.book.cancelBill(dropped);
    const move = { id: randomUUID(), productId: product.id, delta: 9, reason: 'restock' };
    await phone.book.moveStock(move);
    await rejecting(kept.id, dropped.id, move.id);
    assert.equal(phone.state().rejected.length, 3);
    while (phone.state().rejected.length > 0) await discard();

    const { bills } = await phone.book.readBills();
    assert.deepEqual(bills, [{ ...kept, number: 'INV/26-27/0001', seq: 1 }]);
    assert.deepEqual([balance(), await phone.qtyOf(product.id)], [295, 7.5]);
    await assertAllSent();
  });
});

describe('a request refused as a whole', () => {
  test('is halved until the action at fault is found', async () => {
    const { phone, server } = await setUp();
    const ids = [];
    for (const name of ['A', 'B', 'Huge', 'C', 'D']) ids.push(await addCustomer(phone.book, name));
    phone.api.push = async (changes) => {
      if (!changes.customers.some(({ name }) => name === 'Huge')) return server.push(changes);
      throw new ApiError({ code: 'server', status: 413 });
    };
    await phone.sync();
    const { unsentCount, rejected, rejectedIds } = phone.state();
    assert.deepEqual([unsentCount, rejected[0].code, [...rejectedIds]], [1, 'too_large', [ids[2]]]);
  });

  test('marks a profile edit, which can be discarded', async () => {
    const { phone, discard, assertAllSent } = await setUp();
    phone.api.updateShop = () => Promise.reject(new ApiError({ code: 'invalid', status: 400 }));
    await phone.book.saveShop(aShop({ name: 'Refused' }));
    await phone.sync();
    assert.equal(phone.state().rejected[0].changes.shop.name, 'Refused');
    await discard();
    await assertAllSent();
    assert.equal(phone.state().shop.name, aShop().name);
  });
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { many } from '../../../backend/test/support/records.js';
import { eraseBook, openBook } from '../../src/services/storage/book.js';
import { createFakeDevice } from './support/fakeDevice.js';
import {
  ACCOUNT_ID,
  addCustomer,
  assertAgreesWithServer,
  billOf,
  contentsOf,
  entryOf,
  phoneWithShop,
  startPhone,
} from './support/phone.js';
import { assertTidiesUp, keyOf, namesLike } from './support/storedValues.js';

/** 45 synced entries of ₹10, and unsent: ₹500, a ₹295 credit bill, a cancelled bill and 5 kg. */
async function shopWithUnsent() {
  const shop = await phoneWithShop();
  const { phone, customerId, product } = shop;
  const { book } = phone;
  for (const fields of many(45, () => entryOf(customerId, 10))) await book.addEntry(fields);
  const toCancel = await book.saveBill(billOf(product, customerId));
  await phone.sync();
  await book.addEntry(entryOf(customerId, 500));
  await book.saveBill(billOf(product, customerId));
  await book.cancelBill(toCancel);
  await book.moveStock({ id: randomUUID(), productId: product.id, delta: 5, reason: 'restock' });
  await book.close();
  return shop;
}

const TRUE_BALANCE = 1245_00;

async function assertAllIsBack(phone, { server, customerId, product }) {
  await assertAgreesWithServer(phone, server);
  assert.equal(phone.customer(customerId).balancePaise, TRUE_BALANCE);
  assert.equal(await phone.qtyOf(product.id), 12.5);
}

describe('when AsyncStorage resets itself', () => {
  test('the unsent actions come back, and the owner is told until they dismiss it', async () => {
    const shop = await shopWithUnsent();
    const { phone } = shop;
    phone.device.values.clear();
    await phone.restart();
    await phone.restart();
    const { unsentCount, complete, restored } = phone.state();
    assert.deepEqual([unsentCount, complete, restored], [4, false, true]);

    await assertAllIsBack(phone, shop);
    assert.equal(phone.state().restored, true);
    await phone.book.dismissRestored();
    await phone.book.close();
    await phone.restart();
    assert.equal(phone.state().restored, false);
  });

  test('under a running app, nothing is lost either', async () => {
    const shop = await shopWithUnsent();
    const { phone } = shop;
    await phone.restart();
    phone.device.values.clear();
    const anita = await addCustomer(phone.book, 'Anita');
    await phone.clock.advance(1000);
    await phone.restart();
    await contentsOf(phone.book);
    await assertAllIsBack(phone, shop);
    assert.equal(phone.customer(anita).name, 'Anita');
  });

  test('a new book is not mistaken for a reset one', async () => {
    const phone = await startPhone({});
    await addCustomer(phone.book);
    await phone.restart();
    assert.deepEqual([phone.state().restored, phone.state().customers.length], [false, 1]);
  });
});

describe('damage to any one value', () => {
  const DAMAGES = {
    missing: () => undefined,
    'cut short': (text) => text.slice(0, text.length / 2),
    'of another shape': () => '{"items":[{}]}',
    'with an amount changed': (text) =>
      text.includes('"earlier"') ? text.replace(/"amountPaise":\d+/, '"amountPaise":1') : text,
  };

  for (const [how, damage] of Object.entries(DAMAGES)) {
    test(`${how}, is repaired and never shown as a true balance`, async () => {
      const shop = await shopWithUnsent();
      const whole = await contentsOf((await startPhone({ device: shop.phone.device.copy() })).book);
      let repairs = 0;
      for (const [key, text] of shop.phone.device.values) {
        const device = shop.phone.device.copy();
        if (damage(text)) device.values.set(key, damage(text));
        else device.values.delete(key);
        const phone = await startPhone({ api: shop.server, device });
        const shown = await contentsOf(phone.book);
        if (shown.complete) assert.deepEqual(shown, whole);
        assert.deepEqual([phone.state().restored, phone.state().unsentCount], [!shown.complete, 4]);
        repairs += Number(!shown.complete);
      }
      assert.ok(repairs >= 3);
    });
  }

  test('met by a save, still lets that save through', async () => {
    const shop = await shopWithUnsent();
    const { phone, customerId, product } = shop;
    const { values } = phone.device;
    for (const [key, text] of values) if (text.includes('"earlier"')) values.delete(key);
    await phone.restart();
    await phone.book.cancelBill(await phone.book.saveBill(billOf(product, customerId)));
    assert.equal(phone.state().complete, false);
    await assertAllIsBack(phone, shop);
    await assertTidiesUp(phone);
  });

  test('to both copies of an action makes the phone agree with the server, and say so', async () => {
    const { phone, server, customerId } = await shopWithUnsent();
    const [key] = namesLike(phone.device.values, 'action-');
    phone.device.values.delete(key);
    phone.device.texts.delete(key);
    await phone.restart();
    assert.equal(phone.state().restored, true);
    await assertAgreesWithServer(phone, server);
    assert.equal(phone.customer(customerId).balancePaise, TRUE_BALANCE - 500_00);
  });
});

test('a read that fails is reported, and is not taken for damage', async () => {
  const { phone, customerId } = await shopWithUnsent();
  const { keyValue, files } = phone.device.boot();
  const book = await openBook({ keyValue, files, clock: phone.clock, accountId: ACCOUNT_ID });
  const { multiGet } = keyValue;
  keyValue.multiGet = () => Promise.reject(new Error('disk I/O error'));
  await assert.rejects(book.readLedger(customerId), { code: 'storage_failed' });
  keyValue.multiGet = multiGet;
  assert.equal((await book.readLedger(customerId)).lines[0].balancePaise, TRUE_BALANCE);
  assert.equal(book.getState().complete, true);
});

test('accounts on one phone see and erase nothing of each other', async () => {
  const device = createFakeDevice();
  const services = device.boot();
  const open = (accountId) => openBook({ ...services, accountId });
  for (const accountId of [ACCOUNT_ID, `${ACCOUNT_ID}0`]) {
    const book = await open(accountId);
    assert.deepEqual([book.getState().customers, await book.readNote('order')], [[], null]);
    await addCustomer(book, accountId);
    await book.writeNote('order', { by: accountId });
    await book.close();
    await assert.rejects(addCustomer(book), { code: 'storage_failed' });
  }

  await eraseBook({ ...services, accountId: ACCOUNT_ID });
  assert.deepEqual([...namesLike(device.values, ''), ...namesLike(device.texts, '')], []);
  assert.ok(!device.values.has(keyOf('root')));
  const kept = await open(`${ACCOUNT_ID}0`);
  assert.equal(kept.getState().customers[0].name, `${ACCOUNT_ID}0`);
  assert.deepEqual(await kept.readNote('order'), { by: `${ACCOUNT_ID}0` });
});

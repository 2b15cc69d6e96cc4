import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { aProduct, aShop, many } from '../../../backend/test/support/records.js';
import { eraseBook } from '../../src/services/storage/book.js';
import { createFakeClock, HOUR_MS, NOW } from './support/fakeClock.js';
import { diskFull, failedButReadsBack } from './support/fakeDevice.js';
import {
  ACCOUNT_ID,
  addCustomer,
  addProduct,
  assertAgreesWithServer,
  billOf,
  contentsOf,
  entryOf,
  newServer,
  startPhone,
  syncedPhone,
} from './support/phone.js';
import { rejectingApi } from './support/rejectingApi.js';
import { assertTidiesUp } from './support/storedValues.js';

/**
 * A phone whose ledger and bill pages are full, with unsent and rejected actions, and a server that
 * has news for it. `freshServer` gives that server again as it stood.
 */
async function busyShop() {
  const pushes = [];
  const server = await newServer();
  const api = rejectingApi({
    ...server,
    push: (changes) => (pushes.push(changes), server.push(changes)),
  });
  const phone = await syncedPhone(api);
  const { book } = phone;
  const [ramesh, anita] = [await addCustomer(book), await addCustomer(book, 'Anita')];
  const product = await addProduct(book);
  const bill = await book.saveBill(billOf(product, ramesh));
  for (const cash of many(11, () => billOf(product))) await book.saveBill(cash);
  for (const fields of many(18, () => entryOf(ramesh, 10))) await book.addEntry(fields);
  const rejected = await book.addEntry(entryOf(anita, 7));
  api.rejects.add(rejected.id);
  await phone.sync();

  const other = await syncedPhone(api);
  await other.book.saveBill(billOf(product, anita));
  await other.book.moveStock({
    id: randomUUID(),
    productId: product.id,
    delta: 3,
    reason: 'restock',
  });
  await other.sync();

  const entry = await book.addEntry(entryOf(ramesh, 500));
  await book.saveBill(billOf(product));
  await book.close();

  async function freshServer() {
    const again = await newServer();
    for (const changes of pushes) await again.push(changes);
    return again;
  }
  return { device: phone.device, freshServer, ramesh, anita, product, bill, entry, rejected };
}

const shop = await busyShop();
const { ramesh, anita, product } = shop;
const [id, secondId] = many(2, () => randomUUID());
const payment = entryOf(ramesh, -200);
const creditBill = billOf(product, ramesh, { lineCount: 2 });

const SAVES = {
  'an entry': (book) => book.addEntry(payment),
  'an edit': (book) => book.reviseEntry({ id, entry: shop.entry, changes: { amountPaise: 1 } }),
  'a move to another customer': (book) =>
    book.moveEntry({ removalId: id, additionId: secondId, entry: shop.entry, toCustomerId: anita }),
  'a customer with an opening balance': (book) =>
    book.saveCustomer({ id, name: 'Imran', phone: null, opening: payment }),
  'a product with its opening count': (book) =>
    book.saveProduct({ product: aProduct({ id }), opening: { id: secondId, delta: 4 } }),
  'a restock': (book) => book.moveStock({ id, productId: product.id, delta: 5, reason: 'restock' }),
  'a credit bill': (book) => book.saveBill(creditBill),
  'a cancellation': (book) => book.cancelBill(shop.bill),
  'the profile': (book) => book.saveShop(aShop({ name: 'New Name' })),
  'a correction': (book) => book.reviseEntry({ id, entry: shop.rejected, changes: { note: 'ok' } }),
};

const phoneOn = (device, api) => startPhone({ api, device, clock: createFakeClock(NOW + HOUR_MS) });

async function contentsAfter(work, device = shop.device) {
  const phone = await phoneOn(device.copy(), await shop.freshServer());
  await work(phone);
  return contentsOf(phone.book);
}

/** Runs `work` on a copy of the device once for each write it makes, dying at that write. */
async function atEveryWrite(device, work, check) {
  for (let writes = 0; ; writes++) {
    const copy = device.copy();
    copy.crashAfterWrites(writes);
    const run = {};
    await work(copy, run).catch((error) => assert.ok(copy.hasCrashed(), error));
    if (!copy.hasCrashed()) return writes;
    await check(copy, run);
  }
}

const recover = async (device) => (await phoneOn(device)).book.close();

/** Crashes at every write of `work` and then at every write of the recovery from that. */
async function assertSurvivesCrashes(work, assertShown, device = shop.device) {
  async function attempt(copy, run) {
    run.server = await shop.freshServer();
    const phone = await phoneOn(copy, run.server);
    await work(phone);
    run.isDone = !copy.hasCrashed();
    await phone.book.close();
  }

  async function check(crashed, { server, isDone }) {
    const assertRecovers = async (copy) => {
      const phone = await phoneOn(copy.copy(), server);
      assertShown(await contentsOf(phone.book), isDone);
      return phone;
    };
    await atEveryWrite(crashed, recover, assertRecovers);
    const phone = await assertRecovers(crashed);
    for (const { actionId } of phone.state().rejected) await phone.book.retryRejected(actionId);
    await assertAgreesWithServer(phone, server);
    await assertTidiesUp(phone);
  }

  assert.ok((await atEveryWrite(device, attempt, check)) >= 3);
}

const assertOneOf = (shown, states) =>
  assert.deepEqual(shown, states.find((state) => isDeepStrictEqual(state, shown)) ?? states[0]);

const before = await contentsAfter(() => {});

async function assertWholeOrAbsent(work) {
  const after = await contentsAfter(work);
  assert.notDeepEqual(after, before);
  await assertSurvivesCrashes(work, (shown, isDone) =>
    assertOneOf(shown, isDone ? [after] : [after, before]),
  );
}

describe('a crash at any write, and again in recovery', () => {
  for (const [what, save] of Object.entries(SAVES)) {
    test(`leaves ${what} whole or absent`, () => assertWholeOrAbsent(({ book }) => save(book)));
  }

  test('leaves a discarded action whole or gone', () =>
    assertWholeOrAbsent(({ book }) => book.discardRejected(book.getState().rejected[0].actionId)));

  test('during a push and a pull loses and doubles nothing', async () => {
    const sync = ({ engine }) => engine.syncNow();
    const after = await contentsAfter(sync);
    const numbered = ({ id: billId }) => after.bills.find((bill) => bill.id === billId);
    const pushed = { ...before, bills: before.bills.map(numbered) };
    await assertSurvivesCrashes(sync, (shown) => assertOneOf(shown, [after, pushed, before]));
  });

  test('after a reset keeps the unsent actions and shows no partial book as complete', async () => {
    const wiped = shop.device.copy();
    wiped.values.clear();
    const sync = ({ engine }) => engine.syncNow();
    const after = await contentsAfter(sync, wiped);
    assert.equal(after.ledgers[ramesh][0].id, shop.entry.id);
    const assertShown = (shown) => shown.complete && assert.deepEqual(shown, after);
    await assertSurvivesCrashes(sync, assertShown, wiped);
  });

  test('while erasing is finished by erasing again', async () => {
    const erase = (device) => eraseBook({ ...device.boot(), accountId: ACCOUNT_ID });
    const writes = await atEveryWrite(shop.device, erase, async (device) => {
      await erase(device);
      assert.deepEqual([device.values.size, device.texts.size], [0, 0]);
    });
    assert.ok(writes > 5);
  });
});

describe('a write that fails', () => {
  const FAULTS = {
    storage_full: (isDue) => (write) => isDue() && diskFull(write),
    storage_failed: (isDue) => (write) => write.text && isDue() && failedButReadsBack(),
  };

  for (const [code, faultOf] of Object.entries(FAULTS)) {
    for (const [what, save] of Object.entries(SAVES)) {
      test(`with ${code} leaves ${what} as the owner was told`, async () => {
        const after = await contentsAfter(({ book }) => save(book));
        const outcomes = new Set();
        for (let good = 0, writes = Infinity; good <= writes; good++) {
          const phone = await phoneOn(shop.device.copy());
          writes = 0;
          phone.device.refuseWrites(faultOf(() => writes++ >= good));
          const outcome = await save(phone.book).then(
            () => 'saved',
            (error) => error.code,
          );
          await phone.clock.advance(1000);
          const told = outcome === 'saved' ? after : before;
          assert.deepEqual(await contentsOf(phone.book), told);
          await phone.restart();
          assert.deepEqual(await contentsOf(phone.book), told);
          outcomes.add(outcome);
        }
        assert.deepEqual(outcomes, new Set([code, 'saved']));
      });
    }
  }

  test('can be tried again under the same ids once there is room', async () => {
    const server = await shop.freshServer();
    const phone = await phoneOn(shop.device.copy(), server);
    phone.device.refuseWrites((write) => !write.isFile && diskFull(write));
    await assert.rejects(phone.book.addEntry(payment), { code: 'storage_full' });
    phone.device.refuseWrites();
    await phone.book.addEntry({ ...payment, amountPaise: 100 });
    const [line] = await phone.lines(ramesh);
    assert.deepEqual([line.id, line.current.amountPaise, line.earlier], [payment.id, 100, []]);
  });
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { createMemoryApi } from '../../../../backend/test/support/memoryApi.js';
import { aBill, aProduct, aShop } from '../../../../backend/test/support/records.js';
import { openBook } from '../../../src/services/storage/book.js';
import { createSyncEngine } from '../../../src/services/sync/engine.js';
import { createFakeClock, TODAY } from './fakeClock.js';
import { createFakeDevice } from './fakeDevice.js';

export const ACCOUNT_ID = 'account-1';

/** The app's storage and sync on a fake device. `restart` is a crash followed by a start. */
export async function startPhone({ api, device = createFakeDevice(), clock = createFakeClock() }) {
  const phone = {
    api,
    device,
    clock,
    async restart() {
      clock.clearAll();
      phone.book = await openBook({ ...device.boot(), clock, accountId: ACCOUNT_ID });
      phone.engine = createSyncEngine({ book: phone.book, api, clock });
    },
    state: () => phone.book.getState(),
    customer: (id) => phone.state().customers.find((customer) => customer.id === id),
    lines: async (id, options) => (await phone.book.readLedger(id, options)).lines,
    async qtyOf(id) {
      await phone.book.loadStock();
      return phone.state().products.find((product) => product.id === id)?.qty;
    },
    /** A sync that must succeed. */
    async sync() {
      await phone.engine.syncNow();
      assert.equal(phone.engine.getState().errorCode, null);
    },
  };
  await phone.restart();
  return phone;
}

export async function newServer() {
  const api = createMemoryApi({ clock: createFakeClock() });
  await api.createShop(aShop());
  return api;
}

export async function syncedPhone(api, options) {
  const phone = await startPhone({ api, ...options });
  await phone.sync();
  return phone;
}

/** Positive rupees are credit given, negative ones a payment. */
export const entryOf = (customerId, rupees, date = TODAY) => ({
  id: randomUUID(),
  customerId,
  type: rupees > 0 ? 'credit' : 'payment',
  amountPaise: Math.abs(rupees) * 100,
  date,
  note: null,
});

/** A ₹295 bill for 2.5 kg, on credit if there is a customer. */
export const billOf = (product, customerId = null, fields = {}) =>
  aBill(product, { customerId, paymentMode: customerId ? 'credit' : 'cash', ...fields });

export async function addCustomer(book, name = 'Ramesh') {
  const id = randomUUID();
  await book.saveCustomer({ id, name, phone: null });
  return id;
}

export const addProduct = (book, qty = 10) =>
  book.saveProduct({ product: aProduct(), opening: { id: randomUUID(), delta: qty } });

export const revise = (book, entry, changes) =>
  book.reviseEntry({ id: randomUUID(), entry, changes });

/** A synced phone with one customer, who owes nothing, and 10 kg of one product. */
export async function phoneWithShop(wrapApi = (api) => api) {
  const server = await newServer();
  const phone = await syncedPhone(wrapApi(server));
  const customerId = await addCustomer(phone.book);
  const product = await addProduct(phone.book);
  await phone.sync();
  return { server, phone, customerId, product };
}

export const sortedById = (records) => [...records].sort((a, b) => (a.id < b.id ? -1 : 1));

/** All that a book can show, in a form that two books can be compared by. */
export async function contentsOf(book) {
  await book.loadStock();
  const ledgers = {};
  for (const { id } of book.getState().customers) {
    ledgers[id] = (await book.readLedger(id, { withDeleted: true })).lines;
  }
  const { bills } = await book.readBills();
  const { shop, customers, products, categories, complete } = book.getState();
  return {
    shop,
    customers: sortedById(customers).map(({ revision: _, ...customer }) => customer),
    products: sortedById(products),
    categories: sortedById(categories),
    ledgers,
    bills,
    complete,
  };
}

/** Syncs, and checks that the phone then shows just what a new phone downloads. */
export async function assertAgreesWithServer(phone, server) {
  await phone.sync();
  const fresh = await syncedPhone(server);
  assert.deepEqual(await contentsOf(phone.book), await contentsOf(fresh.book));
}

import { shiftDay } from '@kirana/core/dates';
import { derivedId } from '@kirana/core/ids';
import { aProduct, aShop } from '../../../../backend/test/support/records.js';
import { TODAY } from '../support/fakeClock.js';
import { billOf } from '../support/phone.js';

// What an owner does. Each looks at the phone and gives a plan, or nothing if it cannot be done now:
// `save(book)` does it, `facts` is what the oracle learns once it shows as saved, `id` names a
// record that it writes, and `isThere(state)` tells after a crash whether it was kept.

const DAYS = [0, 0, 0, -1, -40, -100].map((days) => shiftDay(TODAY, days));

const stampAfter = (record, now) => Math.max(now, record ? Date.parse(record.updatedAt) + 1 : 0);

const planOf = (id, facts, save) => ({
  id,
  facts,
  save,
  isThere: (state) => state.unsentIds.has(id),
});

const valuesOf = (random) => ({
  type: random.pick(['credit', 'credit', 'payment']),
  amountPaise: random.between(1, 90_000),
  date: random.pick(DAYS),
  note: random.pick([null, 'दूध']),
});

const originalOf = (fields, stamp) => ({ ...fields, revises: null, deleted: false, stamp });

// Most work goes to one customer, so that phones collide and pages fill.
const aCustomer = ({ state, random, favouriteId }) =>
  (random.chance(0.6) && state.customers.find(({ id }) => id === favouriteId)) ||
  random.pick(state.customers);

async function anEditableEntry(setting) {
  const customer = aCustomer(setting);
  if (!customer) return undefined;
  const { lines } = await setting.book.readLedger(customer.id, { withDeleted: true, limit: 6 });
  const { id, current } = setting.random.pick(lines) ?? {};
  const { rejectedIds } = setting.book.getState();
  const isEditable = id && !current.billId && !rejectedIds.has(id) && !rejectedIds.has(current.id);
  return isEditable ? current : undefined;
}

const revisionOf = (entry, id, changes, now) => ({
  ...entry,
  ...changes,
  id,
  revises: entry.revises ?? entry.id,
  stamp: stampAfter(entry, now),
});

function renaming(held, changes, now, save, listIn) {
  const version = { ...held, ...changes, stamp: stampAfter(held, now) };
  const isSame = (record) =>
    record.id === held.id && Date.parse(record.updatedAt) === version.stamp;
  return { ...planOf(held.id, { named: [version] }, save), isThere: (s) => listIn(s).some(isSame) };
}

export const OWNER_ACTIONS = {
  addCustomer({ random, now, favouriteId, state }) {
    const isFirst = state.complete && state.customers.length === 0;
    const customer = { id: isFirst ? favouriteId : random.id(), name: 'Anita', phone: null };
    const opening = random.chance(0.5) ? { id: random.id(), ...valuesOf(random) } : undefined;
    const entries = opening ? [originalOf({ ...opening, customerId: customer.id }, now)] : [];
    return planOf(customer.id, { named: [{ ...customer, stamp: now }], entries }, (book) =>
      book.saveCustomer({ ...customer, opening }),
    );
  },

  editCustomer(setting) {
    const { random, now, state } = setting;
    const held = aCustomer(setting);
    if (!held) return undefined;
    const isDeletable = held.deleted || (held.balancePaise === 0 && state.complete);
    const name = `Name ${random.between(1, 1e9)}`;
    const [changes, save] = isDeletable
      ? [{ deleted: !held.deleted }, (book) => book.setCustomerDeleted(held.id, !held.deleted)]
      : [{ name }, (book) => book.saveCustomer({ ...held, name })];
    return renaming(held, changes, now, save, ({ customers }) => customers);
  },

  editShop({ random, now, state }) {
    if (!state.shop) return undefined;
    const name = `Shop ${random.between(1, 1e9)}`;
    const save = (book) => book.saveShop(aShop({ name }));
    const listIn = ({ shop }) => [{ ...shop, id: 'shop' }];
    return renaming(listIn(state)[0], { name }, now, save, listIn);
  },

  addEntry(setting) {
    const { random, now } = setting;
    const customerId = aCustomer(setting)?.id;
    if (!customerId) return undefined;
    const fields = { id: random.id(), customerId, ...valuesOf(random) };
    const taps = random.pick([[1], [1, 2]]);
    return planOf(fields.id, { entries: [originalOf(fields, now)] }, (book) =>
      Promise.any(taps.map(() => book.addEntry(fields))).catch(({ errors }) => {
        throw errors[0];
      }),
    );
  },

  async reviseEntry(setting) {
    const { random, now } = setting;
    const entry = await anEditableEntry(setting);
    if (!entry) return undefined;
    const id = random.id();
    const flips = entry.deleted || random.chance(0.4);
    const changes = flips ? { deleted: !entry.deleted } : valuesOf(random);
    return planOf(id, { entries: [revisionOf(entry, id, changes, now)] }, (book) =>
      book.reviseEntry({ id, entry, changes }),
    );
  },

  async moveEntry(setting) {
    const { random, now, state } = setting;
    const entry = await anEditableEntry(setting);
    if (!entry || entry.deleted) return undefined;
    const [removalId, additionId] = [random.id(), random.id()];
    const toCustomerId = random.pick(state.customers).id;
    const addition = originalOf(
      { ...entry, id: additionId, customerId: toCustomerId },
      stampAfter(entry, now),
    );
    const entries = [
      revisionOf(entry, removalId, { deleted: true }, now),
      addition,
      {
        ...addition,
        id: derivedId(removalId, 'addition'),
        revises: additionId,
        stamp: addition.stamp + 1,
      },
    ];
    return planOf(additionId, { entries }, (book) =>
      book.moveEntry({ removalId, additionId, entry, toCustomerId }),
    );
  },

  addProduct({ random, now }) {
    const category = { id: random.id(), name: 'Grains' };
    const product = aProduct({ id: random.id(), categoryId: category.id });
    const opening = { id: random.id(), delta: random.between(1, 50) };
    const facts = {
      named: [{ ...product, stamp: now }],
      moves: [{ ...opening, productId: product.id }],
    };
    return planOf(product.id, facts, (book) => book.saveProduct({ product, category, opening }));
  },

  restock({ random, state }) {
    const productId = random.pick(state.products)?.id;
    if (!productId) return undefined;
    const move = {
      id: random.id(),
      productId,
      delta: random.between(1, 40) / 2,
      reason: 'restock',
    };
    return planOf(move.id, { moves: [move] }, (book) => book.moveStock(move));
  },

  sell(setting) {
    const { random, state } = setting;
    const product = random.pick(state.products);
    if (!product) return undefined;
    const customer = random.chance(0.5) ? aCustomer(setting) : null;
    const options = { id: random.id(), lineCount: random.between(1, 3), isGst: random.chance(0.8) };
    const bill = billOf(product, customer?.id, options);
    bill.lines.forEach((line) => (line.id = random.id()));
    return planOf(bill.id, { bills: [bill] }, (book) => book.saveBill(bill));
  },

  async cancel({ random, book }) {
    const bill = random.pick((await book.readBills({ status: 'active', limit: 2 })).bills);
    if (!bill) return undefined;
    const moveId = derivedId(bill.id, `cancel/${bill.lines[0].id}`);
    return planOf(moveId, { cancelled: [bill.id] }, (current) => current.cancelBill(bill));
  },
};

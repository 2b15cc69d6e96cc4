import { emptyDraft, parseDraft } from '@kirana/core/billForm';
import { changesOfBill } from '@kirana/core/bills';
import { dayInIndia, financialYear, shiftDay, startOfDayStamp, toStamp } from '@kirana/core/dates';
import { newEntry } from '@kirana/core/entries';
import { signedPaise } from '@kirana/core/ledger';
import { seededRandom } from '../../app/test/node/support/seededRandom.js';
import {
  CREDIT_NOTES,
  CUSTOMERS_BY_HABIT,
  PAYMENT_NOTES,
  PRODUCTS_BY_CATEGORY,
} from './catalogue.js';

const KHATA_DAYS = 150;
const BILLING_DAYS = 45;
const HOUR_MS = 60 * 60 * 1000;

/** Whether a customer buys on a day, and how many rupees they pay, by their habit. */
const HABITS = {
  monthly: ({ random, daysAgo, owed, turn }) => ({
    buys: random.chance(0.22),
    pays: daysAgo % 30 === (turn * 3) % 30 ? owed : 0,
  }),
  inParts: ({ random, owed }) => ({
    buys: random.chance(0.3),
    pays: random.chance(0.09) ? Math.floor((owed * random.between(2, 6)) / 1000) * 100 : 0,
  }),
  stopped: ({ random, daysAgo, turn }) => ({
    buys: daysAgo > 40 + turn * 30 && random.chance(0.06),
    pays: 0,
  }),
  ahead: ({ random, owed }) => ({ buys: random.chance(0.1), pays: owed > -450 ? 1500 : 0 }),
};

function makePeople(random, stamp) {
  return Object.entries(CUSTOMERS_BY_HABIT)
    .flatMap(([habit, names]) => names.map((name, turn) => ({ habit, name, turn })))
    .map(({ name, ...person }, index) => {
      const phone = index % 6 === 5 ? null : String(90000_00101 + index * 37);
      const stamps = { createdAt: stamp, updatedAt: stamp, deleted: false };
      return { ...person, owedPaise: 0, customer: { id: random.id(), name, phone, ...stamps } };
    });
}

function makeGoods(random, updatedAt) {
  return Object.entries(PRODUCTS_BY_CATEGORY).flatMap(([categoryName, rows]) => {
    const category = { id: random.id(), name: categoryName, updatedAt };
    return rows.map(([name, unit, hsn, gstRatePct, cost, price, leftToday]) => {
      const prices = { purchasePricePaise: cost * 100, salePricePaise: price * 100 };
      const rest = { categoryId: category.id, lowStockAt: 5, updatedAt, deleted: false };
      const product = { id: random.id(), name, unit, hsn, gstRatePct, ...prices, ...rest };
      return { category, product, leftToday };
    });
  });
}

function entriesOfDay(person, { random, daysAgo, timeOfDay }) {
  const owed = Math.floor(person.owedPaise / 100);
  const { buys, pays } = HABITS[person.habit]({ random, daysAgo, owed, turn: person.turn });
  const prices = Array.from({ length: random.between(1, 3) }, () => random.between(2, 30) * 5);
  const sumNote = prices.length > 1 ? prices.join('+') : null;
  const credit = {
    type: 'credit',
    amountPaise: prices.reduce((sum, price) => sum + price * 100, 0),
    note: random.chance(0.6) ? sumNote : random.pick(CREDIT_NOTES),
  };
  const payment = { type: 'payment', amountPaise: pays * 100, note: random.pick(PAYMENT_NOTES) };
  const times = [timeOfDay(), timeOfDay()].sort((a, b) => a - b);
  return [pays > 0 && payment, buys && credit].filter(Boolean).map((fields, index) => {
    const at = times[index];
    const made = { id: random.id(), customerId: person.customer.id, date: dayInIndia(at) };
    return { at, person, changes: { ledgerEntries: [newEntry({ ...made, ...fields }, at)] } };
  });
}

function aSale({ random, timeOfDay }, { shop, goods, people }) {
  const products = new Set(
    [1, 2, 3].slice(random.between(0, 2)).map(() => random.pick(goods).product),
  );
  const person = random.chance(0.1)
    ? random.pick(people.filter(({ habit }) => habit === 'inParts'))
    : null;
  const draft = {
    ...emptyDraft(random.id(), shop),
    customer: person?.customer ?? null,
    paymentMode: person ? 'credit' : random.pick(['cash', 'upi']),
    lines: Array.from(products, ({ id, unit }) => ({
      productId: id,
      typedQty: random.pick(unit === 'kg' ? ['0.5', '1', '2', '2.5'] : ['1', '1', '2']),
    })),
  };
  const productsById = new Map(Array.from(products, (product) => [product.id, product]));
  const at = timeOfDay();
  const stamps = { fy: financialYear(at), createdAt: toStamp(at), updatedAt: toStamp(at) };
  const { value: bill } = parseDraft(draft, { shop, productsById });
  return { at, person, changes: changesOfBill({ ...bill, ...stamps, status: 'active' }) };
}

function liveThrough(now, random, counter) {
  const history = [];
  for (let daysAgo = KHATA_DAYS; daysAgo >= 0; daysAgo -= 1) {
    const dayStart = Date.parse(startOfDayStamp(shiftDay(dayInIndia(now), -daysAgo)));
    const [opens, closes] = [8, 21].map((hour) => Math.min(dayStart + hour * HOUR_MS, now));
    const day = { random, daysAgo, timeOfDay: () => random.between(opens, closes) };
    const sales = daysAgo < BILLING_DAYS ? random.between(5, 10) : 0;
    const events = [
      ...counter.people.flatMap((person) => entriesOfDay(person, day)),
      ...Array.from({ length: sales }, () => aSale(day, counter)),
    ];
    for (const { person, changes } of events) {
      if (person) person.owedPaise += signedPaise(changes.ledgerEntries[0]);
    }
    history.push(...events.sort((a, b) => a.at - b.at).map(({ changes }) => changes));
  }
  return history;
}

/** Five months of a shop's life up to `now`, as its profile and its actions in the order made. */
export function demoShop(now) {
  const random = seededRandom(7);
  const opened = startOfDayStamp(shiftDay(dayInIndia(now), -KHATA_DAYS));
  const shop = {
    name: 'Shree Ganesh Kirana',
    address: 'Shop 4, Market Yard Road, Pune 411037',
    stateCode: '27',
    gstin: '27AAAAA0000A1Z2',
    gstRegistered: true,
    invoicePrefix: 'SGK',
    language: 'en',
    updatedAt: opened,
  };
  const people = makePeople(random, opened);
  const goods = makeGoods(random, opened);
  const history = liveThrough(now, random, { shop, goods, people });

  const sales = history.flatMap((changes) => changes.stockMoves ?? []);
  const stocked = goods.map(({ product, leftToday }) => {
    const delta = sales
      .filter((move) => move.productId === product.id)
      .reduce((qty, move) => qty - move.delta, leftToday);
    const opening = { id: random.id(), productId: product.id, delta, reason: 'adjust', at: opened };
    return { products: [product], stockMoves: [opening] };
  });
  const firstDay = {
    customers: people.map(({ customer }) => customer),
    categories: [...new Set(goods.map(({ category }) => category))],
  };
  return { shop, actions: [firstDay, ...stocked, ...history] };
}

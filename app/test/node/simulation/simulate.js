import assert from 'node:assert/strict';
import { aShop, pullAll } from '../../../../backend/test/support/records.js';
import { createFakeClock, HOUR_MS, untilIdle, YEAR_MS } from '../support/fakeClock.js';
import { diskFull } from '../support/fakeDevice.js';
import { contentsOf, startPhone } from '../support/phone.js';
import { seededRandom } from '../support/seededRandom.js';
import { assertTidiesUp, keyOf, namesLike } from '../support/storedValues.js';
import { createNetwork } from './network.js';
import { createOracle } from './oracle.js';
import { OWNER_ACTIONS } from './ownerActions.js';

const STEPS = 120;
// Every run crosses into a new financial year, unless a phone's clock says otherwise.
const START = Date.parse('2027-03-31T18:29:00.000Z');
const CLOCK_ERRORS = [0, 0, 0, 5 * HOUR_MS, -5 * HOUR_MS, YEAR_MS, -YEAR_MS];

const repeated = (counts) =>
  Object.entries(counts).flatMap(([name, count]) => Array(count).fill(name));

const FIRST_ACTIONS = repeated({ addCustomer: 3, addProduct: 2, addEntry: 16, sell: 6 });
const ACTIONS = repeated({
  addEntry: 6,
  reviseEntry: 6,
  sell: 4,
  cancel: 3,
  restock: 2,
  editCustomer: 2,
  moveEntry: 1,
  addCustomer: 1,
  addProduct: 1,
  editShop: 1,
});
const EVENTS = repeated({
  act: 30,
  deliver: 30,
  wait: 15,
  restart: 2,
  crashSoon: 4,
  fillDisk: 1,
  freeDisk: 4,
  reset: 1,
  damage: 1,
  setClock: 1,
  retry: 2,
});

/** Starts the app until it stays up: a crash that was planned may strike during recovery. */
async function boot(phone) {
  do {
    await phone
      .restart()
      .then(() => phone.book.loadStock())
      .catch((error) => assert.ok(phone.device.hasCrashed(), error));
  } while (phone.device.hasCrashed());
}

function eventsOf({ random, network, oracle }) {
  const favouriteId = random.id();

  async function restart(phone) {
    await phone.engine.stop();
    await boot(phone);
    phone.signInAgain();
  }

  async function act(phone, name = random.pick(ACTIONS)) {
    const { book, device } = phone;
    const setting = { book, state: phone.state(), now: phone.clock.now(), random, favouriteId };
    let plan;
    try {
      plan = await OWNER_ACTIONS[name](setting);
      await plan?.save(book);
      if (plan) oracle.record(plan.facts);
    } catch (error) {
      if (!device.hasCrashed()) return assert.equal(error.code, 'storage_full', error);
      await restart(phone);
      if (plan?.isThere(phone.state())) oracle.record(plan.facts);
      phone.engine.start();
    }
    if (plan && random.chance(0.04)) network.rejects.add(plan.id);
  }

  const afterCrash = (meddle) => async (phone) => {
    phone.device.crash();
    meddle?.(phone.device.values, phone);
    await restart(phone);
    phone.engine.start();
  };

  return {
    act,
    restart: afterCrash(),
    reset: afterCrash((values) => values.clear()),
    damage: afterCrash((values, phone) => {
      phone.wasDamaged = true;
      const key = random.pick([...namesLike(values, ''), keyOf('root')]);
      if (random.chance(0.5)) values.delete(key);
      else values.set(key, values.get(key)?.slice(0, 40) ?? '');
    }),
    async deliver() {
      for (let count = random.between(1, 4); count > 0; count--) {
        await network.step();
        await untilIdle();
      }
    },
    wait: (phone) => phone.clock.advance(random.pick([300, 1000, 1000, 40_000])),
    crashSoon: (phone) => phone.device.crashAfterWrites(random.between(0, 12)),
    fillDisk: (phone) => phone.device.refuseWrites(diskFull),
    freeDisk: (phone) => phone.device.refuseWrites(),
    setClock: (phone) => phone.clock.shift(random.pick(CLOCK_ERRORS)),
    async retry(phone) {
      network.rejects.clear();
      const retries = phone.state().rejected.map((one) => phone.book.retryRejected(one.actionId));
      await Promise.all(retries).catch((error) => assert.ok(phone.device.hasCrashed(), error));
    },
  };
}

/** Ends every fault, and syncs until nothing is unsent and each phone has heard from the others. */
async function calmDown(phones, network, events) {
  network.heal();
  for (const phone of phones) {
    phone.device.refuseWrites();
    phone.device.crashAfterWrites(Infinity);
    await events.restart(phone);
    // Reading everything brings any damage to light.
    await contentsOf(phone.book);
  }
  for (let round = 0, isLastRound = false; !isLastRound; round++) {
    assert.ok(round < 20, 'the queues never emptied');
    isLastRound = phones.every((phone) => phone.state().unsentCount === 0);
    for (const phone of phones) {
      await events.retry(phone);
      const synced = phone.sync();
      for (await untilIdle(); network.isBusy(); await untilIdle()) await network.step();
      await synced;
    }
  }
}

async function run(seed, signIn) {
  const random = seededRandom(seed);
  const network = createNetwork(random);
  const oracle = createOracle();
  const events = eventsOf({ random, network, oracle });
  const server = signIn();
  const shop = await server.createShop(aShop());
  oracle.record({ named: [{ ...shop, id: 'shop', stamp: Date.parse(shop.updatedAt) }] });

  const phones = [];
  while (phones.length < 3) {
    let api = signIn();
    const clock = createFakeClock(START + random.pick(CLOCK_ERRORS));
    const phone = await startPhone({ api: network.connect(() => api), clock });
    phones.push(Object.assign(phone, { signInAgain: () => (api = signIn()) }));
    await phone.book.loadStock();
  }
  await phones[0].book.startNewShop(shop);
  for (const name of FIRST_ACTIONS) await events.act(phones[0], name);
  network.rejects.clear();
  for (const phone of phones) phone.engine.start();

  for (let step = 0; step < STEPS; step++) {
    await untilIdle();
    for (const phone of phones) if (phone.device.hasCrashed()) await events.restart(phone);
    await untilIdle();
    await events[random.pick(EVENTS)](random.pick(phones));
  }
  await untilIdle();
  await calmDown(phones, network, events);

  oracle.assertServer(await pullAll(server));
  const shown = await Promise.all(phones.map((phone) => contentsOf(phone.book)));
  for (const [index, phone] of phones.entries()) {
    oracle.assertPhone(shown[index]);
    assert.deepEqual(shown[index], { ...shown[0], complete: true });
    await phone.engine.stop();
    // Damage to a page of stock moves lies unseen until that page is next needed.
    if (!phone.wasDamaged) await assertTidiesUp(phone);
  }
}

/**
 * Three phones work on one shop through every kind of fault, and must end up agreeing with the
 * server and with the oracle. `signIn()` gives an API for an account that has no shop yet.
 */
export const simulate = (seed, signIn) =>
  run(seed, signIn).catch((cause) => {
    throw new Error(`The simulation failed with seed ${seed}: ${cause.message}`, { cause });
  });

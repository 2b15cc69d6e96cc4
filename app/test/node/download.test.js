import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { signedPaise } from '@kirana/core/ledger';
import { aCustomer, anEntry, many } from '../../../backend/test/support/records.js';
import { ApiError } from '../../src/lib/httpClient.js';
import { diskFull } from './support/fakeDevice.js';
import { seededRandom } from './support/seededRandom.js';
import { entryOf, newServer, startPhone, syncedPhone } from './support/phone.js';

// 40 customers and 6,000 entries, which is four pages. A third of the entries are one customer's.
const random = seededRandom(1);
const customers = many(40, () => aCustomer({ id: random.id() }));
const [busiest, quiet] = customers;
const entries = many(6000, (index) =>
  anEntry(index % 3 ? random.pick(customers.slice(2)) : busiest, {
    id: random.id(),
    amountPaise: random.between(1, 9999),
    createdAt: new Date(Date.UTC(2026, 0, 1, index)).toISOString(),
    date: new Date(Date.UTC(2026, 0, 1, index)).toISOString().slice(0, 10),
  }),
);

async function filledServer() {
  const server = await newServer();
  await server.push({ customers });
  for (let start = 0; start < entries.length; start += 500) {
    await server.push({ ledgerEntries: entries.slice(start, start + 500) });
  }
  // Renamed last, so this customer arrives after their entries.
  await server.push({ customers: [{ ...busiest, updatedAt: '2027-02-01T00:00:00.000Z' }] });
  return server;
}

const server = await filledServer();

function assertTrueBalances({ complete, customers: shown }) {
  const trueBalance = (id) =>
    entries.reduce((sum, entry) => sum + (entry.customerId === id ? signedPaise(entry) : 0), 0);
  assert.deepEqual([complete, shown.length], [true, customers.length]);
  for (const { id, balancePaise } of shown) assert.equal(balancePaise, trueBalance(id));
}

describe('a first download', () => {
  test('shows its progress, and is complete only when every balance is true', async () => {
    const phone = await startPhone({ api: server });
    const counts = new Set();
    const states = [];
    phone.engine.subscribe(({ downloaded }) => counts.add(downloaded));
    phone.book.subscribe((state) => states.push(state));
    await phone.sync();
    assert.deepEqual([counts.size, Math.max(...counts)], [5, 6040]);
    assert.deepEqual(
      states.filter((state) => state.complete),
      [phone.state()],
    );
    assertTrueBalances(phone.state());
  });

  test('goes on from where the signal was lost', async () => {
    const asked = [];
    const pull = (since) =>
      asked.push(since) === 3
        ? Promise.reject(new ApiError({ code: 'network' }))
        : server.pull(since);
    const phone = await startPhone({ api: { pull } });
    await phone.engine.syncNow();
    await phone.restart();
    assert.equal(phone.state().complete, false);
    await phone.sync();
    assert.equal(asked[3], asked[2]);
    assertTrueBalances(phone.state());
  });

  test('ends true after crashes all along its way', async () => {
    const phone = await startPhone({ api: server });
    let crashes = 0;
    for (; !phone.state().complete; crashes++) {
      phone.device.crashAfterWrites(37 * crashes + 11);
      await phone.engine.syncNow();
      phone.device.crashAfterWrites(Infinity);
      await phone.restart();
    }
    assert.ok(crashes > 4);
    assertTrueBalances(phone.state());
  });

  test('stops on a full disk, says why, and finishes once there is room', async () => {
    const phone = await startPhone({ api: server });
    phone.device.refuseWrites((write) => phone.device.values.size > 150 && diskFull(write));
    await phone.engine.syncNow();
    assert.deepEqual(
      [phone.engine.getState().errorCode, phone.state().complete],
      ['storage_full', false],
    );
    phone.device.refuseWrites();
    await phone.sync();
    await phone.restart();
    assertTrueBalances(phone.state());
  });

  test('lets an entry be saved and sent before it ends', async () => {
    const phone = await startPhone({ api: await filledServer() });
    const seen = [];
    const unsubscribe = phone.book.subscribe(({ customers: shown }) => {
      if (shown.length === 0) return;
      unsubscribe();
      phone.book.addEntry(entryOf(quiet.id, 5));
      phone.book.subscribe((state) => state.complete || seen.push(state.unsentCount));
    });
    await phone.sync();
    assert.deepEqual(
      [seen.includes(1), seen.at(-1), phone.customer(quiet.id).balancePaise],
      [true, 0, 5_00],
    );
  });
});

describe('a long history is not read', () => {
  async function readsOf(phone, work) {
    const { reads, listings } = phone.device.counts;
    await work();
    assert.equal(phone.device.counts.listings, listings);
    return phone.device.counts.reads - reads;
  }

  test('to start, to open a customer or to save, though it fills 100 pages', async () => {
    const phone = await syncedPhone(server);
    assert.ok((await readsOf(phone, phone.restart)) <= 8);
    assert.ok((await readsOf(phone, () => phone.lines(busiest.id, { limit: 30 }))) <= 5);
    await phone.restart();
    const halfOfAll = entryOf(
      busiest.id,
      -Math.round(phone.customer(busiest.id).balancePaise / 200),
    );
    assert.ok((await readsOf(phone, () => phone.book.addEntry(halfOfAll))) <= 7);
    assert.match(phone.customer(busiest.id).dueSince, /^2026-0[45]/);
  });

  test('nor a long queue, before the first screen', async () => {
    const phone = await syncedPhone(await filledServer());
    for (const fields of many(500, () => entryOf(quiet.id, 1))) await phone.book.addEntry(fields);
    await phone.book.close();
    assert.ok((await readsOf(phone, phone.restart)) <= 8);
    const shown = () => [phone.state().unsentCount, phone.customer(quiet.id).balancePaise];
    assert.deepEqual(shown(), [500, 500_00]);
    await phone.book.addEntry(entryOf(quiet.id, 1));
    assert.equal(phone.state().unsentIds.size, 501);
    await phone.sync();
    assert.deepEqual(shown(), [0, 501_00]);
  });
});

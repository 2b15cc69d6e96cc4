import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { MAX_PUSH_BYTES, MAX_PUSH_ITEMS } from '@kirana/core/limits';
import { many, recordsIn } from '../../../backend/test/support/records.js';
import { createSyncEngine } from '../../src/services/sync/engine.js';
import { untilIdle } from './support/fakeClock.js';
import { addCustomer, billOf, entryOf, phoneWithShop } from './support/phone.js';

/** A started engine. `calls` holds the time of each request since it first went idle. */
async function runningEngine(handlers) {
  const shop = await phoneWithShop();
  const { server, phone } = shop;
  const { book, clock } = phone;
  const calls = { push: [], pull: [] };
  const noting = (name) => (argument) => {
    calls[name].push(clock.now());
    return server[name](argument);
  };
  const api = { push: noting('push'), pull: noting('pull') };
  const engine = createSyncEngine({ book, api, clock, ...handlers });
  engine.start();
  await untilIdle();
  assert.equal(calls.pull.splice(0).length, 1);
  const add = () => book.addEntry(entryOf(shop.customerId, 5));
  return { server, book, clock, engine, calls, add, phase: () => engine.getState().phase };
}

describe('the engine syncs', () => {
  test('within a second of a change, once for several', async () => {
    const { book, clock, calls, add } = await runningEngine();
    await add();
    await add();
    await clock.advance(1000);
    assert.deepEqual([calls.push.length, book.getState().unsentCount], [1, 0]);
  });

  test('every 30 s while active, and on becoming active again', async () => {
    const { clock, engine, calls } = await runningEngine();
    await clock.advance(90_000);
    assert.equal(calls.pull.length, 3);
    engine.setActive(false);
    await clock.advance(90_000);
    assert.equal(calls.pull.length, 3);
    engine.setActive(true);
    await untilIdle();
    assert.equal(calls.pull.length, 4);
  });

  test('on reconnecting, and is calm until then', async () => {
    const { server, book, clock, engine, add, phase } = await runningEngine();
    server.failWith('network');
    engine.setOnline(false);
    await add();
    await clock.advance(60_000);
    assert.deepEqual([phase(), book.getState().unsentCount], ['offline', 1]);
    server.recover();
    engine.setOnline(true);
    await untilIdle();
    assert.deepEqual([phase(), book.getState().unsentCount], ['idle', 0]);
  });

  test('again for a call made during a sync, and remembers when over a restart', async () => {
    const { book, clock, engine, add } = await runningEngine();
    const first = engine.syncNow();
    await Promise.all([add(), engine.syncNow(), first]);
    assert.equal(book.getState().unsentCount, 0);

    await engine.stop();
    const next = createSyncEngine({ book, clock, api: { pull: () => new Promise(() => {}) } });
    next.start();
    await untilIdle();
    assert.equal(next.getState().lastSyncedAt, new Date(clock.now()).toISOString());
  });
});

describe('a failure', () => {
  test('keeps its banner while retries back off, up to five minutes', async () => {
    const { server, clock, engine, calls, phase } = await runningEngine();
    server.failWith('server', { status: 503 });
    await engine.syncNow();
    const phases = new Set([phase()]);
    engine.subscribe((state) => phases.add(state.phase));
    await clock.advance(30 * 60_000);
    const gaps = calls.pull.slice(1).map((at, index) => at - calls.pull[index]);
    assert.deepEqual([...phases], ['failed']);
    assert.ok(gaps[0] <= 2000 && gaps.slice(1, 7).every((gap, index) => gap > gaps[index]));
    assert.ok(gaps.at(-1) > 200_000 && Math.max(...gaps) <= 300_000);

    server.recover();
    await engine.syncNow();
    assert.equal(phase(), 'idle');
  });

  test('with Retry-After is not retried sooner, even for a new change', async () => {
    const { server, clock, engine, calls, add } = await runningEngine();
    server.failWith('rate_limited', { status: 429, retryAfterSec: 60, times: 1 });
    await engine.syncNow();
    await add();
    await clock.advance(59_000);
    assert.equal(calls.push.length, 0);
    await clock.advance(2_000);
    assert.equal(calls.push.length, 1);
  });

  test('is what a Wi-Fi sign-in page amounts to', async () => {
    const { server, book, engine, add, phase } = await runningEngine();
    server.push = server.pull = async () => '<html>Please sign in</html>';
    await engine.syncNow();
    assert.equal(phase(), 'failed');
    await add();
    await engine.syncNow();
    const { unsentCount, rejected } = book.getState();
    assert.deepEqual([phase(), unsentCount, rejected], ['failed', 1, []]);
  });

  const ENDINGS = { signed_out: 'onSignedOut', account_deleted: 'onAccountDeleted' };
  for (const [code, handler] of Object.entries(ENDINGS)) {
    test(`of ${code} is told once, stops the engine and keeps the queue`, async (t) => {
      const told = t.mock.fn();
      const { server, book, clock, calls, add } = await runningEngine({ [handler]: told });
      server.failWith(code);
      await add();
      await clock.advance(600_000);
      const counts = [told.mock.callCount(), calls.push.length, book.getState().unsentCount];
      assert.deepEqual(counts, [1, 1, 1]);
    });
  }
});

test('a stopped engine sends nothing more and drops a late answer', async (t) => {
  const onSignedOut = t.mock.fn();
  const { server, book, clock, engine, calls, add } = await runningEngine({ onSignedOut });
  let refuse;
  server.push = () => new Promise((_, reject) => (refuse = reject));
  await add();
  await clock.advance(1000);
  await engine.stop();
  refuse({ code: 'signed_out' });
  await add();
  await engine.syncNow();
  await book.close();
  assert.deepEqual([calls.push.length, calls.pull.length, clock.pendingTimers()], [1, 0, 0]);
  assert.equal(onSignedOut.mock.callCount(), 0);
});

test('pushes keep to the limits, hold an id once and never split an action', async () => {
  const pushes = [];
  const { phone, customerId, product } = await phoneWithShop((api) => ({
    ...api,
    push: (changes) => (pushes.push(changes), api.push(changes)),
  }));
  const { book } = phone;
  for (const fields of many(600, () => entryOf(customerId, 1))) await book.addEntry(fields);
  for (const bill of many(3, () => billOf(product, customerId, { lineCount: 200 }))) {
    await book.cancelBill(await book.saveBill(bill));
  }
  await addCustomer(book);
  await phone.restart();
  await phone.sync();

  assert.deepEqual([phone.state().unsentCount, await phone.qtyOf(product.id)], [0, 10]);
  for (const changes of pushes.slice(1)) {
    const ids = recordsIn(changes).map(({ id }) => id);
    assert.ok(ids.length <= MAX_PUSH_ITEMS && new Set(ids).size === ids.length);
    assert.ok(Buffer.byteLength(JSON.stringify(changes)) <= MAX_PUSH_BYTES);
    assert.equal(changes.stockMoves?.length ?? 0, 200 * (changes.bills?.length ?? 0));
  }
});

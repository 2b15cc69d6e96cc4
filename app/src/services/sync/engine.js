import { toStamp } from '@kirana/core/dates';
import { systemClock } from '../../lib/clock.js';
import { ignoreFailure } from '../storage/errors.js';
import { exchange } from './exchange.js';

const AFTER_CHANGE_MS = 400;
const POLL_MS = 30_000;
const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 5 * 60_000;
const LAST_SYNCED_NOTE = 'lastSyncedAt';

/** Doubles with each failure. The clock's last digits keep phones from all returning at once. */
const retryDelay = (failures, nowMs) =>
  Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS) * (1 - (nowMs % 250) / 1000);

/** Decides when one book syncs with one account's API, and says how that is going. */
export function createSyncEngine({
  book,
  api,
  clock = systemClock,
  onSignedOut,
  onAccountDeleted,
}) {
  const endings = { signed_out: onSignedOut, account_deleted: onAccountDeleted };
  const listeners = new Set();
  let state = { phase: 'idle', lastSyncedAt: null, downloaded: 0, errorCode: null };
  let isStarted = false;
  let isStopped = false;
  let isOnline = true;
  let isActive = true;
  let failures = 0;
  let quietUntil = 0;
  let timer = null;
  let changeTimer = null;
  let running = null;
  let following = null;

  function setState(fields) {
    state = { ...state, ...fields };
    for (const listener of listeners) listener(state);
  }

  function throwIfStopped() {
    if (isStopped) throw new Error('The sync engine has stopped');
  }

  const whileRunning = (call) => async (argument) => {
    throwIfStopped();
    const answer = await api[call](argument);
    throwIfStopped();
    return answer;
  };
  const calls = {
    push: whileRunning('push'),
    pull: whileRunning('pull'),
    updateShop: whileRunning('updateShop'),
  };

  /** Never sooner than the server asked. */
  const later = (work, ms) => clock.setTimeout(work, Math.max(ms, quietUntil - clock.now()));

  function scheduleNext(ms) {
    clock.clearTimeout(timer);
    timer = isStarted && isActive ? later(sync, ms) : null;
  }

  function onWork() {
    if (!isOnline) return;
    changeTimer ??= later(() => {
      changeTimer = null;
      sync();
    }, AFTER_CHANGE_MS);
  }

  function countDownloaded(count) {
    if (!book.getState().complete) setState({ downloaded: state.downloaded + count });
  }

  async function succeed() {
    const lastSyncedAt = toStamp(clock.now());
    failures = 0;
    quietUntil = 0;
    await book.writeNote(LAST_SYNCED_NOTE, lastSyncedAt).catch(ignoreFailure);
    setState({ phase: 'idle', lastSyncedAt, downloaded: 0, errorCode: null });
    scheduleNext(POLL_MS);
  }

  function fail({ code = 'server', retryAfterSec }) {
    if (code in endings) {
      stop();
      // Not awaited: it will stop this engine and close the book.
      endings[code]?.();
      return;
    }
    failures += 1;
    quietUntil = clock.now() + (retryAfterSec ?? 0) * 1000;
    setState({ phase: isOnline ? 'failed' : 'offline', errorCode: code });
    scheduleNext(isOnline ? retryDelay(failures, clock.now()) : POLL_MS);
  }

  async function syncOnce() {
    // A retry that nobody asked for leaves the banner in place, so that it does not flicker.
    if (state.phase === 'idle') setState({ phase: 'syncing' });
    try {
      await exchange(book.sync, calls, countDownloaded);
      await succeed();
    } catch (error) {
      if (!isStopped) fail(error);
    }
  }

  /** One sync at a time. A call during one is answered by another that starts after it. */
  function sync() {
    if (isStopped) return Promise.resolve();
    if (!running) return (running = syncOnce().finally(() => (running = null)));
    return (following ??= running.then(() => {
      following = null;
      return sync();
    }));
  }

  function syncNow() {
    if (!isStopped && !running) setState({ phase: 'syncing' });
    return sync();
  }

  /** After this no request goes out, and the answer to one that is under way is dropped. */
  async function stop() {
    isStarted = false;
    isStopped = true;
    book.sync.setWorkListener(() => {});
    clock.clearTimeout(timer);
    clock.clearTimeout(changeTimer);
    changeTimer = null;
    if (state.phase === 'syncing') setState({ phase: 'idle' });
  }

  return {
    start() {
      isStarted = true;
      isStopped = false;
      book.sync.setWorkListener(onWork);
      book.readNote(LAST_SYNCED_NOTE).then((stamp) => {
        setState({ lastSyncedAt: state.lastSyncedAt ?? stamp });
      }, ignoreFailure);
      sync();
    },
    stop,
    syncNow,
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(online) {
      if (online === isOnline) return;
      isOnline = online;
      setState({ phase: online ? 'idle' : 'offline' });
      if (!online) return;
      failures = 0;
      if (isStarted) sync();
    },
    setActive(active) {
      if (active === isActive) return;
      isActive = active;
      clock.clearTimeout(timer);
      if (active && isStarted) sync();
    },
  };
}

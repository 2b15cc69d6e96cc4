import { clockIsWrong } from '@kirana/core/dates';
import { create } from 'zustand';
import { watchForeground } from '../services/foreground';
import { watchOnline } from '../services/network';
import { createSyncEngine } from '../services/sync/engine';
import { currentBook } from './bookStore';

const AT_REST = {
  phase: 'idle',
  lastSyncedAt: null,
  downloaded: 0,
  errorCode: null,
  wrongClock: false,
};

/** The state of the signed-in account's sync engine. */
export const useSyncStore = create(() => AT_REST);

let running = null;

export function startSync(engineOptions) {
  const engine = createSyncEngine(engineOptions);
  const mirror = () => useSyncStore.setState(engine.getState());
  const watchers = [
    engine.subscribe(mirror),
    watchOnline((online) => engine.setOnline(online)),
    watchForeground((active) => engine.setActive(active)),
  ];
  running = { engine, watchers };
  mirror();
  engine.start();
}

export async function stopSync() {
  if (!running) return;
  const { engine, watchers } = running;
  running = null;
  watchers.forEach((stopWatching) => stopWatching());
  await engine.stop();
  useSyncStore.setState(AT_REST, true);
}

/** For Retry and pull-to-refresh. Resolves when the attempt is over, and never rejects. */
export const syncNow = async () => running?.engine.syncNow();

export const noteServerTime = (serverMs) =>
  useSyncStore.setState({ wrongClock: clockIsWrong(Date.now(), serverMs) });

export const dismissRestored = () => currentBook().dismissRestored();

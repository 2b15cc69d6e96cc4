import { create } from 'zustand';
import { watchForeground } from '../services/foreground';
import { watchOnline } from '../services/network';
import { createSyncEngine } from '../services/sync/engine';
import { currentBook } from './bookStore';

const AT_REST = { phase: 'idle', lastSyncedAt: null, downloaded: 0, failing: false };

/**
 * The state of the signed-in account's sync engine. `failing` outlasts the 'failed' phase while
 * the next try runs, so that the banner does not blink with each retry.
 */
export const useSyncStore = create(() => AT_REST);

let running = null;

export function startSync(engineOptions) {
  const engine = createSyncEngine(engineOptions);
  function mirror() {
    const { phase, ...progress } = engine.getState();
    useSyncStore.setState(({ failing, downloaded }) => {
      const stillTrying = failing && phase === 'syncing' && progress.downloaded <= downloaded;
      return { ...progress, phase, failing: phase === 'failed' || stillTrying };
    });
  }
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

export const dismissRestored = () => currentBook().dismissRestored();

import { setImmediate } from 'node:timers/promises';

export const NOW = Date.parse('2027-01-05T10:00:00.000Z');
export const TODAY = '2027-01-05';
export const HOUR_MS = 60 * 60 * 1000;
export const YEAR_MS = 365 * 24 * HOUR_MS;

/** Lets everything run that waits on nothing but promises. */
export const untilIdle = () => setImmediate();

/** A clock that moves only when told to. `shift` changes the time it tells, as a person can. */
export function createFakeClock(start = NOW) {
  const timers = new Set();
  let elapsed = 0;
  let offset = start;

  return {
    now: () => offset + elapsed,
    setTimeout(work, ms) {
      const timer = { work, at: elapsed + ms };
      timers.add(timer);
      return timer;
    },
    clearTimeout: (timer) => timers.delete(timer),
    clearAll: () => timers.clear(),
    pendingTimers: () => timers.size,
    shift(ms) {
      offset += ms;
    },
    async advance(ms) {
      const end = elapsed + ms;
      for (;;) {
        await untilIdle();
        const [timer] = [...timers].sort((a, b) => a.at - b.at);
        if (!timer || timer.at > end) break;
        timers.delete(timer);
        elapsed = Math.max(elapsed, timer.at);
        timer.work();
      }
      elapsed = end;
    },
  };
}

import { useSyncExternalStore } from 'react';

function everySecond(check) {
  const timer = setInterval(check, 1000);
  return () => clearInterval(timer);
}

/** Whole seconds left until a time in milliseconds, counting down to 0. */
export const useSecondsUntil = (atMs) =>
  useSyncExternalStore(everySecond, () => Math.max(0, Math.ceil((atMs - Date.now()) / 1000)));

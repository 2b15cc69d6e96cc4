import { dayInIndia } from '@kirana/core/dates';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const CHECK_EVERY_MS = 30_000;

export const todayInIndia = () => dayInIndia(Date.now());

function subscribe(check) {
  const timer = setInterval(check, CHECK_EVERY_MS);
  const foreground = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    foreground?.remove();
  };
}

/** Today in India, kept right when the app stays open overnight. */
export const useToday = () => useSyncExternalStore(subscribe, todayInIndia);

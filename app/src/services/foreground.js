import { AppState } from 'react-native';

/** Tells `listener` when the app leaves the screen and when it returns. Gives a stop function. */
export function watchForeground(listener) {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}

import { useEffect } from 'react';
import { Platform } from 'react-native';

// Android raises no keyboard for a field that takes the focus before its sheet's window has it.
const ANDROID_WINDOW_MS = 250;

/** Focuses `input` (a ref) when it first shows. Gives the value for its `autoFocus` prop. */
export function useAutoFocus(input, wanted) {
  const late = wanted && Platform.OS === 'android';
  useEffect(() => {
    if (!late) return;
    const timer = setTimeout(() => input.current?.focus(), ANDROID_WINDOW_MS);
    return () => clearTimeout(timer);
  }, [input, late]);
  return wanted && !late;
}

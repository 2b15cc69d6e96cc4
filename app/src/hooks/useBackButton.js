import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes Android's Back on a screen outside the navigator, where it would leave the app. */
export function useBackButton(onBack) {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack]);
}

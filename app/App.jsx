import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { FeedbackHost } from './src/components/modals/FeedbackHost';
import { ShopSetupScreen } from './src/screens/auth/ShopSetupScreen';
import { WelcomeScreen } from './src/screens/auth/WelcomeScreen';
import { Navigator } from './src/screens/Navigator';
import { ErrorBoundary } from './src/screens/shell/ErrorBoundary';
import { OtherTabScreen } from './src/screens/shell/OtherTabScreen';
import { StartFailedScreen } from './src/screens/shell/StartFailedScreen';
import { StartingScreen } from './src/screens/shell/StartingScreen';
import { startApp, stopApp, useSessionStore } from './src/stores/sessionStore';
import { loadFallbackFonts } from './src/theme/fonts';

preventAutoHideAsync();

const SCREEN_OF_STAGE = {
  starting: StartingScreen,
  otherTab: OtherTabScreen,
  failed: StartFailedScreen,
  signedOut: WelcomeScreen,
  shopSetup: ShopSetupScreen,
  open: Navigator,
};

// Lets the first screen finish before the other scripts' fonts compete with it.
const FALLBACK_FONTS_DELAY_MS = 500;

export function App() {
  const stage = useSessionStore((state) => state.stage);
  const started = stage !== 'starting';
  const StageScreen = SCREEN_OF_STAGE[stage];

  useEffect(() => {
    startApp();
    return () => void stopApp();
  }, []);

  useEffect(() => {
    if (!started) return;
    hideSplash();
    const timer = setTimeout(loadFallbackFonts, FALLBACK_FONTS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [started]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        <ErrorBoundary key={stage}>
          <FeedbackHost>
            <StageScreen />
          </FeedbackHost>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

import Constants from 'expo-constants';

const API_PORT = 3000;

/** Under Expo Go, the API runs on the computer that serves the bundle. A built app has none. */
export function ownServerAddress() {
  const bundleHost = Constants.expoConfig?.hostUri;
  return bundleHost ? `http://${new URL(`http://${bundleHost}`).hostname}:${API_PORT}` : null;
}

import { dirname, join } from 'node:path';

// The state behind the stand-ins for native modules: what a test sets, and what it looks at.

const factorySettings = () => ({
  languageCode: 'en',
  online: true,
  storageFull: false,
  notificationsAllowed: true,
  /** AsyncStorage and the keychain. */
  values: new Map(),
  secrets: new Map(),
  /** What the app has handed to the system, oldest first. */
  notifications: [],
  printedHtml: [],
  sharedFiles: [],
  textMessages: [],
  networkListeners: new Set(),
  appStateListeners: new Set(),
});

export const phone = factorySettings();

/** Empties expo-file-system's own stand-in, which its package does not export. */
export function wipeFiles() {
  const folder = dirname(require.resolve('expo-file-system/package.json'));
  jest.requireActual(join(folder, 'mocks', 'FileSystem')).__resetMockFileSystem();
}

export function wipePhone() {
  Object.assign(phone, factorySettings());
  wipeFiles();
}

export function subscription(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

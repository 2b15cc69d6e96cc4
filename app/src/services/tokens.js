import * as SecureStore from 'expo-secure-store';
import { files } from './files';

const KEY = 'session';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
// The iOS keychain outlives an uninstall, and this file does not: a fresh install starts signed out.
const INSTALL_MARK = 'signed-in-here';

/** The tokens and whose they are, as one value, so that a crash cannot part them. */
export const savedSession = {
  async read() {
    if ((await files.read(INSTALL_MARK)) === null) return null;
    return JSON.parse(await SecureStore.getItemAsync(KEY, OPTIONS));
  },
  async write(session) {
    await SecureStore.setItemAsync(KEY, JSON.stringify(session), OPTIONS);
    await files.write(INSTALL_MARK, '');
  },
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};

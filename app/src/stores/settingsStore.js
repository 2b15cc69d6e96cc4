import { LANGUAGES } from '@kirana/core/languages';
import { create } from 'zustand';
import { i18n } from '../i18n';
import { keyValue } from '../services/keyValue';
import { phoneLanguage } from '../services/locale';
import { askNotificationPermission } from '../services/notifications';
import { declareLanguage } from '../services/pageLanguage';
import { loadFonts } from '../theme/fonts';
import { currentBook } from './bookStore';

const LANGUAGE_KEY = 'settings/language';
const ALERTS_KEY = 'settings/lowStockAlerts';

/** This phone's own choices, whoever is signed in. */
export const useSettingsStore = create(() => ({ language: 'en', lowStockAlerts: true }));

async function showLanguage(language) {
  useSettingsStore.setState({ language });
  await loadFonts(language);
  // Another may have been picked while these fonts loaded.
  if (useSettingsStore.getState().language !== language) return;
  await i18n.changeLanguage(language);
  declareLanguage(language);
}

/** Never fails: a store that cannot be used must still be explained in the owner's language. */
export async function loadSettings() {
  const stored = new Map(await keyValue.multiGet([LANGUAGE_KEY, ALERTS_KEY]).catch(() => []));
  useSettingsStore.setState({ lowStockAlerts: stored.get(ALERTS_KEY) !== 'off' });
  if (LANGUAGES.includes(stored.get(LANGUAGE_KEY))) return showLanguage(stored.get(LANGUAGE_KEY));
  const language = phoneLanguage();
  await Promise.allSettled([showLanguage(language), keyValue.setItem(LANGUAGE_KEY, language)]);
}

/** Also becomes the shop's language, in which its reminders are written. */
export async function chooseLanguage(language) {
  await Promise.all([showLanguage(language), keyValue.setItem(LANGUAGE_KEY, language)]);
  const shop = currentBook()?.getState().shop;
  if (shop && shop.language !== language) await saveShopProfile({ language });
}

export function saveShopProfile(changes) {
  const book = currentBook();
  const { updatedAt, ...profile } = book.getState().shop;
  return book.saveShop({ ...profile, ...changes });
}

/** Switching on asks the phone's permission, and fails with `alerts_blocked` without it. */
export async function setLowStockAlerts(wanted) {
  if (wanted && !(await askNotificationPermission())) {
    throw Object.assign(new Error('Notifications are not permitted'), { code: 'alerts_blocked' });
  }
  await keyValue.setItem(ALERTS_KEY, wanted ? 'on' : 'off');
  useSettingsStore.setState({ lowStockAlerts: wanted });
}

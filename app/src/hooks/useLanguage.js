import { useSyncExternalStore } from 'react';
import { i18n } from '../i18n';

// One i18next listener serves every piece of text on screen.
const listeners = new Set();
i18n.on('languageChanged', () => listeners.forEach((listener) => listener()));

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

const currentLanguage = () => i18n.language;

export const useLanguage = () => useSyncExternalStore(subscribe, currentLanguage);

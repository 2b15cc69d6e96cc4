import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './locales/en';
import * as gu from './locales/gu';
import * as hi from './locales/hi';
import * as mr from './locales/mr';
import * as ta from './locales/ta';
import * as te from './locales/te';

/** Each language in its own script, so that it can be found from any other. */
export const LANGUAGE_NAMES = {
  en: 'English',
  hi: 'हिन्दी',
  mr: 'मराठी',
  gu: 'ગુજરાતી',
  ta: 'தமிழ்',
  te: 'తెలుగు',
};

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React and the document templates escape text on its way out.
  interpolation: { escapeValue: false },
  react: { useSuspense: false },
  resources: {},
});

// The files of a language are split by area only to keep them short: they share one key space.
for (const [language, areas] of Object.entries({ en, hi, mr, gu, ta, te })) {
  for (const texts of Object.values(areas)) {
    i18n.addResourceBundle(language, 'translation', texts, true);
  }
}

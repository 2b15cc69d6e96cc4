import { languageForPhone } from '@kirana/core/languages';
import { getLocales } from 'expo-localization';

export const phoneLanguage = () => languageForPhone(getLocales()[0].languageCode);

import { StyleSheet } from 'react-native';
import { fontFamilyOf } from './fonts';
import { typeScale } from './index';

const stylesByLanguage = new Map();

function buildStyles(language) {
  const styles = { strong: { fontFamily: fontFamilyOf(language, true) } };
  for (const [variant, { strong, ...metrics }] of Object.entries(typeScale)) {
    styles[variant] = { ...metrics, fontFamily: fontFamilyOf(language, strong) };
  }
  return StyleSheet.create(styles);
}

/** The type scale in a language's font, and `strong` to embolden any step of it. */
export function textStylesOf(language) {
  if (!stylesByLanguage.has(language)) stylesByLanguage.set(language, buildStyles(language));
  return stylesByLanguage.get(language);
}

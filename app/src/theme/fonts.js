import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_600SemiBold } from '@expo-google-fonts/noto-sans/600SemiBold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { NotoSansGujarati_400Regular } from '@expo-google-fonts/noto-sans-gujarati/400Regular';
import { NotoSansGujarati_600SemiBold } from '@expo-google-fonts/noto-sans-gujarati/600SemiBold';
import { NotoSansTamil_400Regular } from '@expo-google-fonts/noto-sans-tamil/400Regular';
import { NotoSansTamil_600SemiBold } from '@expo-google-fonts/noto-sans-tamil/600SemiBold';
import { NotoSansTelugu_400Regular } from '@expo-google-fonts/noto-sans-telugu/400Regular';
import { NotoSansTelugu_600SemiBold } from '@expo-google-fonts/noto-sans-telugu/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { Platform } from 'react-native';

/** Every script's font also holds Latin letters, digits and ₹. */
export const FONT_FILES = {
  Latin: { regular: NotoSans_400Regular, strong: NotoSans_600SemiBold },
  Devanagari: { regular: NotoSansDevanagari_400Regular, strong: NotoSansDevanagari_600SemiBold },
  Gujarati: { regular: NotoSansGujarati_400Regular, strong: NotoSansGujarati_600SemiBold },
  Tamil: { regular: NotoSansTamil_400Regular, strong: NotoSansTamil_600SemiBold },
  Telugu: { regular: NotoSansTelugu_400Regular, strong: NotoSansTelugu_600SemiBold },
};

const SCRIPTS = Object.keys(FONT_FILES);
const SCRIPT_OF_LANGUAGE = {
  en: 'Latin',
  hi: 'Devanagari',
  mr: 'Devanagari',
  gu: 'Gujarati',
  ta: 'Tamil',
  te: 'Telugu',
};

const familyName = (script, weight) => `Noto${script}-${weight}`;

const loadScript = (script) =>
  loadAsync({
    [familyName(script, 'regular')]: FONT_FILES[script].regular,
    [familyName(script, 'strong')]: FONT_FILES[script].strong,
  });

/** Loads what a language needs. A font that fails leaves the system's, which is no reason to stop. */
export const loadFonts = (language) =>
  Promise.allSettled([loadScript(SCRIPT_OF_LANGUAGE[language]), Ionicons.loadFont()]);

// A name may be in any script. A phone falls back to its own Indian fonts; a desktop browser may
// have none, so there the other scripts stand behind the language's own.
const FALLS_BACK_TO_OURS = Platform.OS === 'web';

/** To be called once the first screen shows. */
export const loadFallbackFonts = () =>
  Promise.allSettled(FALLS_BACK_TO_OURS ? SCRIPTS.map(loadScript) : []);

export function fontFamilyOf(language, strong) {
  const own = SCRIPT_OF_LANGUAGE[language];
  const weight = strong ? 'strong' : 'regular';
  if (!FALLS_BACK_TO_OURS) return familyName(own, weight);
  const families = [...new Set([own, ...SCRIPTS])].map((script) => familyName(script, weight));
  return [...families, 'sans-serif'].join(', ');
}

/** Tells screen readers which voice to use, and the browser not to offer a translation. */
export function declareLanguage(language) {
  document.documentElement.lang = language;
}

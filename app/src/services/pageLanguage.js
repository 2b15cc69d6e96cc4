/** Only a web page has a language of its own to declare. See the web twin. */
export function declareLanguage() {}

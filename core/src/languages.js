export const LANGUAGES = ['en', 'hi', 'mr', 'gu', 'ta', 'te'];

/** The phone's language when it is one of the six, otherwise English. */
export const languageForPhone = (languageCode) =>
  LANGUAGES.includes(languageCode) ? languageCode : 'en';

// Devanagari, Bengali, Gurmukhi, Gujarati, Odia, Tamil, Telugu, Kannada and Malayalam.
const INDIAN_DIGIT = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;
// Contacts and chat apps wrap copied numbers in direction marks.
const INVISIBLE_MARK = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** Typed or pasted figures with Latin digits and nothing invisible around them. */
export const plainDigits = (typed) =>
  typed
    .replace(INVISIBLE_MARK, '')
    // Every one of those scripts keeps its zero at a code point that ends in 6.
    .replace(INDIAN_DIGIT, (digit) => String((digit.charCodeAt(0) & 0xf) - 6))
    .trim();

/** One line of typed text, without control characters or stray spaces. */
export const tidyText = (typed) =>
  typed
    .replace(/[\s\p{Cc}\p{Surrogate}]+/gu, ' ')
    .trim()
    .normalize('NFC');

/** Counts code points, as the database does, so an emoji is one character. */
export const fitsLength = (text, most) =>
  text.length <= most || (text.length <= 2 * most && Array.from(text).length <= most);

/** False for a NUL or half a surrogate pair, which no database returns as it was given. */
export const isStorableText = (text) => !UNSTORABLE.test(text);

/** The text, or its start and "…" if it has more than `most` code points. */
export const shortened = (text, most) =>
  fitsLength(text, most) ? text : `${Array.from(text).slice(0, most).join('').trimEnd()}…`;

import { MAX_NAME_LENGTH } from './limits.js';
import { soundPatterns } from './searchSounds.js';
import { anyDigit, LETTERS } from './searchSpellings.js';
import { plainDigits, tidyText } from './text.js';

// The query is turned into patterns that names are tested against as they stand. With no index to
// build, the first keystroke costs no more than any other.

const WORD_START = `(?:^|[^${LETTERS}])`;
const WORD_END = `(?![${LETTERS}])`;
const QUERY_WORD = /\d+|[^\s!-@[-`{-~‘’“”।]+/g;
const PHONE_NUMBER = /^[\d\s()+-]+$/;
const DIALLING_PREFIX = /^(?:\+(?:91?)?|0091|0(?=\d{4})|91(?=\d{5}))/;
const INITIALS = /^[b-df-hj-np-tv-z]{2,3}$/i;
const SHORTEST_ENDING = 3;

// Lower comes first.
const [SAME_NAME, SAME_WORD, BEGINS_WORD, SOUNDS_SAME, BEGINS_ALIKE, ENDS_WORD, NO_MATCH] = [
  0, 1, 2, 3, 4, 5, 6,
];

const pattern = (source) => new RegExp(source, 'i');
const literally = (text) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&').replace(/\d/g, anyDigit);

function letterRanker(word) {
  const typed = literally(word);
  const { whole, begun } = soundPatterns(word.toLowerCase()) ?? { whole: typed, begun: typed };
  const begins = pattern(`${WORD_START}(?:${typed}|${begun})`);
  // "lal" finds Ramlal. Nothing is looked for in mid-word, or "uma" would find every Kumar.
  const ends = word.length >= SHORTEST_ENDING && pattern(`(?:${typed}|${whole})${WORD_END}`);
  const beginsAsTyped = pattern(WORD_START + typed);
  const isAsTyped = pattern(WORD_START + typed + WORD_END);
  const soundsSame = pattern(WORD_START + whole + WORD_END);
  return (text) => {
    if (!begins.test(text)) return ends && ends.test(text) ? ENDS_WORD : NO_MATCH;
    if (beginsAsTyped.test(text)) return isAsTyped.test(text) ? SAME_WORD : BEGINS_WORD;
    return soundsSame.test(text) ? SOUNDS_SAME : BEGINS_ALIKE;
  };
}

function digitRanker(typed) {
  const inText = pattern(literally(typed));
  return (text, digits) => {
    if (inText.test(text) || digits?.endsWith(typed)) return SAME_WORD;
    return digits?.includes(typed) ? BEGINS_WORD : NO_MATCH;
  };
}

/** A name ranks by the word of the query that it matches worst. */
function wordsRanker(query) {
  const words = new Set(query.match(QUERY_WORD) ?? [query]);
  const rankers = [...words].map((word) => (/^\d/.test(word) ? digitRanker : letterRanker)(word));
  const sameName = pattern(`^${literally(query)}$`);
  return (text, digits) => {
    let worst = SAME_WORD;
    for (let at = 0; at < rankers.length && worst !== NO_MATCH; at += 1) {
      worst = Math.max(worst, rankers[at](text, digits));
    }
    return worst === SAME_WORD && sameName.test(text) ? SAME_NAME : worst;
  };
}

/** Figures alone may also be the start of a phone number, spaced or with +91 or 0 before it. */
function phoneRanker(query) {
  const number = query.replace(/[\s()-]/g, '').replace(DIALLING_PREFIX, '');
  const byWords = wordsRanker(query);
  return (text, digits) =>
    Math.min(digits?.startsWith(number) ? SAME_WORD : NO_MATCH, byWords(text, digits));
}

/** Spaces come and go: "sharma ji" is Sharmaji, and "rk" is R. K. Traders. */
function nameRanker(query) {
  const respaced = INITIALS.test(query) ? Array.from(query).join(' ') : query.replaceAll(' ', '');
  const byWords = wordsRanker(query);
  if (respaced === query) return byWords;
  const asRespaced = pattern(WORD_START + respaced.split(' ').map(literally).join('[. ]+'));
  return (text, digits) => {
    const rank = byWords(text, digits);
    return rank > BEGINS_WORD && asRespaced.test(text) ? BEGINS_WORD : rank;
  };
}

const nameOf = (item) => item.name;
const phoneOf = (item) => item.phone;

/**
 * The items that match every word of the query, in any of the five scripts or by digits of the
 * phone. The closest matches come first, and equally close ones keep their order.
 */
export function searchByName(items, typed, { textOf = nameOf, digitsOf = phoneOf } = {}) {
  const query = tidyText(plainDigits(typed.slice(0, 2 * MAX_NAME_LENGTH)));
  if (query === '') return items;
  const rankOf = PHONE_NUMBER.test(query) ? phoneRanker(query) : nameRanker(query);
  const ranks = Array.from({ length: NO_MATCH }, () => []);
  for (const item of items) ranks[rankOf(textOf(item), digitsOf(item))]?.push(item);
  return ranks.flat();
}

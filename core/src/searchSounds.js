import {
  CONSONANTS,
  LONG_A,
  OTHER_VOWEL,
  SILENT,
  SYLLABIC_R,
  TAMIL_FILLER,
  UNFINISHED,
  UNWRITTEN_A,
  VIRAMA,
  VOWELS,
} from './searchSpellings.js';

// A typed word becomes "steps", each the sounds that one of its letters may stand for, and the
// steps become a pattern for every way of writing them.

// Enough to tell any two names apart, and it bounds the work that a pattern can cause.
const MOST_STEPS = 20;

const either = (...patterns) => `(?:${patterns.join('|')})`;

const ANY_A = either(VOWELS.a, UNWRITTEN_A);
const NO_VOWEL = `${either(VIRAMA, TAMIL_FILLER, "(?<=[a-z])['’]?", `(?=${SYLLABIC_R})`)}${SILENT}?`;
// Past the first syllable an "a" comes and goes (Kamla, Kamala), as does a space (Ram Lal).
const A_OR_NO_VOWEL = `${either(VOWELS.a, VIRAMA, TAMIL_FILLER)}?${SILENT}?[ .'’-]?`;

const PATTERNS = {
  ...CONSONANTS,
  ...VOWELS,
  a: ANY_A,
  longA: VOWELS.a,
  filler: NO_VOWEL,
  ai: either(VOWELS.ai, ANY_A + either(VOWELS.i, `(?:${CONSONANTS.y})[ுు]?`)),
  au: either(VOWELS.au, ANY_A + either(VOWELS.u, VOWELS.o, CONSONANTS.v)),
};

const READERS = Object.entries({
  ...CONSONANTS,
  ...VOWELS,
  longA: LONG_A,
  filler: TAMIL_FILLER,
}).map(([sound, spelling]) => [sound, new RegExp(spelling, 'y')]);
const AFTER_SYLLABIC_R = new RegExp(`(?<=${SYLLABIC_R})`, 'y');
const AT_UNWRITTEN_A = new RegExp(`${UNWRITTEN_A}(?=.)`, 'y');
const SKIPPED = new RegExp(either(VIRAMA, SILENT), 'y');

function lengthAt(reader, word, at) {
  reader.lastIndex = at;
  return reader.exec(word)?.[0].length ?? -1;
}

/** The longest spelling at each place wins. Gives null for a letter of some other script. */
function readSteps(word) {
  const steps = [];
  for (let at = 0; at < word.length && steps.length < MOST_STEPS;) {
    const lengths = READERS.map(([, reader]) => lengthAt(reader, word, at));
    const longest = Math.max(...lengths);
    if (longest > 0) {
      steps.push(READERS.filter((_, index) => lengths[index] === longest).map(([sound]) => sound));
    } else if (lengthAt(SKIPPED, word, at) < 0) {
      return null;
    }
    at += Math.max(longest, 1);
    if (lengthAt(AFTER_SYLLABIC_R, word, at) === 0) steps.push(['i', 'u']);
    if (lengthAt(AT_UNWRITTEN_A, word, at) === 0) steps.push(['a']);
  }
  return steps;
}

const isConsonant = (step) => step?.some((sound) => sound in CONSONANTS);
const isA = (step) => step?.every((sound) => sound === 'a' || sound === 'longA');
const GLIDES = { i: 'ai', y: 'ai', u: 'au', o: 'au', v: 'au' };
const isGlide = (step) => step.includes('ai') || step.includes('au');

/** Jai and Jay are one sound, as are Rao and Rav; the "y" of Maya begins a syllable. */
function joinGlides(steps) {
  const joined = [];
  steps.forEach((step, at) => {
    const beginsSyllable = isConsonant(step) && steps[at + 1] && !isConsonant(steps[at + 1]);
    const glide = isA(joined.at(-1)) && !beginsSyllable && GLIDES[step[0]];
    if (glide) joined[joined.length - 1] = [glide];
    else joined.push(step);
  });
  return joined;
}

function patternOfStep(step, at, steps) {
  const [before, after] = [steps[at - 1], steps[at + 1]];
  const isLoose = (index) =>
    index > 1 && steps[index].join() === 'a' && isConsonant(steps[index + 1]);
  if (isLoose(at)) return A_OR_NO_VOWEL;
  if (isA(step) && !after && at > 1) return either(VOWELS.a, `(?!${OTHER_VOWEL})`);
  const sounds = step.includes('longA') && after ? ['longA'] : step;
  const pattern = either(...sounds.map((sound) => PATTERNS[sound]));
  if (!isConsonant(step) || !before) return pattern;
  if (!isConsonant(before) && !isGlide(before)) return `${SILENT}?${at > 2 ? ' ?' : ''}${pattern}`;
  return (at === 1 && isConsonant(before) ? NO_VOWEL : A_OR_NO_VOWEL) + pattern;
}

/**
 * Patterns for whatever sounds like a lower-case word: `whole` if it is all typed, and `begun` if
 * more may follow. Null when the word is in none of the five scripts.
 */
export function soundPatterns(word) {
  const steps = readSteps(word.replaceAll('x', 'ks'));
  if (!steps?.length) return null;
  const parts = joinGlides(steps).map(patternOfStep);
  const last = parts.pop();
  const unfinished = UNFINISHED[word.at(-1)];
  return {
    whole: `${parts.join('')}${last}${either(VIRAMA, 'a')}?${SILENT}?`,
    begun: parts.join('') + (unfinished ? either(last, unfinished) : last),
  };
}

// How each sound of a name may be written in Latin, Devanagari, Gujarati, Tamil and Telugu, as
// regular expression source. One table both reads what was typed and matches it against names.

// The four Indian scripts keep their letters in the same order, so Devanagari stands for all.
const SCRIPT_STARTS = [0x900, 0xa80, 0xb80, 0xc00];
const inEachScript = (letter) =>
  SCRIPT_STARTS.map((start) => String.fromCharCode(letter.charCodeAt(0) - 0x900 + start));

/** A class of these Devanagari letters and their likes. Tamil has fewer, so its own do more jobs. */
const anyOf = (letters, tamil = '') => `[${[...letters].flatMap(inEachScript).join('')}${tamil}]`;

function rangeOf(first, last) {
  const lasts = inEachScript(last);
  return inEachScript(first).reduce((ranges, from, at) => `${ranges}${from}-${lasts[at]}`, '');
}

export const LETTERS = `a-zÀ-ɏ${rangeOf('\u0900', '\u0963')}\u0971-\u097f\u200c\u200d`;
export const VIRAMA = anyOf('्');
export const SYLLABIC_R = anyOf('ृऋ');
export const LONG_A = `aa+|${anyOf('ाआ')}`;
export const SILENT = `${anyOf('़ँ').slice(0, -1)}\u200c\u200d]`;
export const OTHER_VOWEL = `[eiou${rangeOf('ि', 'ौ')}]`;
const NASAL_DOT = anyOf('ं');
const LIP_LETTER = `[${rangeOf('प', 'म')}]`;

/** The "a" that an Indian consonant carries when no other sign follows it. */
export const UNWRITTEN_A = `(?<=[${rangeOf('क', 'ह')}${rangeOf('़', '़')}])(?![${rangeOf('़', '्')}])`;

/** Tamil parts two consonants with a vowel: Priya is பிரியா, and Lakshmi லட்சுமி. */
export const TAMIL_FILLER = '[ிு](?=[ரமயல])';

// `also` holds the odd ones: the x of Laxmi, the ह of सिंह, ज्ञ for "gy", and ड़ for the r of Chopra.
const consonant = (latin, letters, also) =>
  [also, `(?:${latin}){1,2}`, `${letters}(?:${VIRAMA}${letters})?${SILENT}?`]
    .filter(Boolean)
    .join('|');

export const CONSONANTS = {
  k: consonant('kh?|c(?![hei])|q', anyOf('कख'), '(?=x)|ட(?=்ச)'),
  g: consonant(
    'gh?',
    anyOf('गघ', 'க'),
    `(?<=${NASAL_DOT})${anyOf('ह')}|${anyOf('ज')}(?=.${anyOf('ञ')})|(?<=ங்)(?!க)`,
  ),
  ch: consonant('c?chh?', anyOf('चछ')),
  j: consonant('j[hy]?|z(?!h)', anyOf('जझ'), `${anyOf('ज')}${VIRAMA}${anyOf('य')}|(?<=ஞ்)ச`),
  t: consonant('th?', anyOf('टठतथ')),
  d: consonant('dh?', anyOf('डढदध', 'டத')),
  n: consonant('n', anyOf('ङञणनऩ'), `${NASAL_DOT}(?!${LIP_LETTER})`),
  p: consonant('p(?!h)', anyOf('प')),
  f: consonant('f|ph', anyOf('फ', 'ப'), 'ஃப'),
  b: consonant('bh?', anyOf('बभ', 'ப')),
  m: consonant('m', anyOf('म'), `${NASAL_DOT}(?![${rangeOf('क', 'न')}${rangeOf('श', 'ह')}])`),
  y: consonant('y', anyOf('य'), `(?<=${anyOf('ज')}.)${anyOf('ञ')}`),
  r: consonant('r', anyOf('रऱ'), `${SYLLABIC_R}|[डढ]़|இர`),
  l: consonant('l|zh', anyOf('लळऴ'), 'இல(?=ட்ச)'),
  v: consonant('[vw]', anyOf('व')),
  s: consonant('sh?|c(?=[ei])', anyOf('शषस', 'ச'), 'x'),
  h: consonant('h', anyOf('हः'), '(?<=[\u0b85-\u0bcc])க|(?<=n)gh'),
};

export const VOWELS = {
  // Verma, Rehman and Ahmed are said with an "a".
  a: `[aáàā]+|${anyOf('ाअआ')}|e(?=r[^aeiou\\s]|h)|(?<=m)e(?=d\\b)`,
  i: `ee|[iíī]+|(?<=[^aeiou\\s])y(?![aeiou])|${anyOf('िीइई')}|(?<=${SYLLABIC_R})|(?<=ிர)ு`,
  u: `o[ou]|[uúū]+|${anyOf('ुूउऊ')}|(?<=${SYLLABIC_R})`,
  e: `[eéè]i?|ai(?=kh)|${anyOf('ॅॆेऍऎएॲ')}`,
  o: `[oóō]|${anyOf('ॉॊोऑऒओ')}`,
  ai: `ei|${anyOf('ैऐ')}`,
  au: `o[uw]|${anyOf('ौऔ')}`,
};

/** What a last Latin letter may yet become: "de" is on its way to Deepak, and "c" to Chetan. */
export const UNFINISHED = {
  a: anyOf('ैौऐऔ'),
  e: anyOf('ीई'),
  o: anyOf('ूऊ'),
  c: anyOf('चछ'),
  p: anyOf('फ'),
};

const INDIAN_ZEROS = [...'०০੦૦୦௦౦೦൦'].map((zero) => zero.charCodeAt(0));

export const anyDigit = (digit) =>
  `[${digit}${String.fromCharCode(...INDIAN_ZEROS.map((zero) => zero + Number(digit)))}]`;

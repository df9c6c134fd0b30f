// Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. Japanese voicing marks and
// Indic vowel signs make different words, so they stay.
const ACCENTS = /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f]/g;
const PLAIN_SPELLINGS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ', '’': "'" };
const RESPELLED = new RegExp(`[${Object.keys(PLAIN_SPELLINGS).join('')}]`, 'g');

const LETTER = /\p{L}/u;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

const ISOLATED = /[\u2066-\u2068][^\u2069]*\u2069/g;

const firstLetter = (text) => text.match(LETTER)?.[0] ?? '';

/** Text as a search compares it: without case, accents, character width or spare spaces. */
export const foldText = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(RESPELLED, (letter) => PLAIN_SPELLINGS[letter])
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();

/** Whether text reads from the right. As in Unicode's own rule, its first letter outside an isolate decides. */
export const isRightToLeft = (text) => RIGHT_TO_LEFT.test(firstLetter(text.replace(ISOLATED, '')));

/**
 * A value for use inside `surrounding` text. If that runs the other way, each line gets Unicode's invisible
 * isolates: without them, the code "48 21#" reads "#21 48" in an Arabic sentence.
 */
export function isolatedIn(surrounding, value) {
  const fromRight = isRightToLeft(value);
  if (!firstLetter(surrounding) || isRightToLeft(surrounding) === fromRight) return value;
  return value.replace(/.+/g, `${fromRight ? '\u2067' : '\u2066'}$&\u2069`);
}

/** "LO" for Lucía Ortega. A script without capitals gets one letter, since two would read as a word. */
export function initialsOf(name) {
  const [first = '', ...others] = name.normalize('NFC').split(/\s+/).map(firstLetter).filter(Boolean);
  const hasCapitals = first.toLowerCase() !== first.toUpperCase();
  return hasCapitals ? `${first}${others.pop() ?? ''}`.toUpperCase() : first;
}

/** Gives a test for whether some texts hold every word of a search, in any order. */
export function matcherFor(search) {
  const words = foldText(search).split(' ').filter(Boolean);
  return (...texts) => {
    if (words.length === 0) return true;
    const folded = foldText(texts.filter(Boolean).join(' '));
    return words.every((word) => folded.includes(word));
  };
}

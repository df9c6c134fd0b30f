import { detectAll } from 'tinyld/light';

const MIN_WORDS = 4;
const MIN_UNSPACED_LETTERS = 8;
const MIN_SCORE = 0.14;
const MIN_LEAD = 1.8;
const SAMPLE_LENGTH = 600;

const LINKS_AND_CODES = /\S*(?:@|:\/\/|www\.)\S*|\d+/g;
const UNSPACED_LETTER = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]/gu;

// The light detector knows 24 languages, and takes their neighbours for them. `letters` give a neighbour away.
const NEIGHBOURS = {
  ru: { languages: ['uk', 'be', 'bg', 'sr', 'mk', 'kk', 'ky', 'mn', 'tg'], letters: /[іїєґўјљњћђџәғқңөү]/i },
  ar: { languages: ['fa', 'ur', 'ps', 'ku', 'sd', 'ug'], letters: /[پچژگکی]/ },
  pl: { languages: ['cs', 'sk', 'sl', 'hr', 'bs', 'sr', 'lt'], letters: /[čšžřěđů]/i },
  no: { languages: ['nb', 'nn', 'da', 'is', 'fo'] },
  es: { languages: ['ca', 'gl'] },
  pt: { languages: ['gl'] },
  nl: { languages: ['af'] },
  fi: { languages: ['et'] },
  tr: { languages: ['az'] },
  hi: { languages: ['mr', 'ne'] },
  he: { languages: ['yi'] },
  zh: { languages: ['ja'] },
};

const saysEnough = (text) =>
  new Set(text.toLowerCase().match(/[\p{L}\p{M}]{2,}/gu)).size >= MIN_WORDS ||
  text.match(UNSPACED_LETTER)?.length >= MIN_UNSPACED_LETTERS;

/** The language that a text is clearly in, or null. `expected` is the one that its writer is thought to speak. */
export function detectLanguage(text, expected) {
  const prose = text.slice(0, SAMPLE_LENGTH).replace(LINKS_AND_CODES, ' ');
  if (!saysEnough(prose)) return null;
  const [best, next] = detectAll(prose);
  if (!best || best.accuracy < Math.max(MIN_SCORE, MIN_LEAD * (next?.accuracy ?? 0))) return null;
  const { languages = [], letters } = NEIGHBOURS[best.lang] ?? {};
  return languages.includes(expected) || letters?.test(prose) ? null : best.lang;
}

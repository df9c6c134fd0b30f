import 'moment/min/locales.js';

const IBERIAN_PATTERNS = { 'dddd D MMMM': 'dddd, D [de] MMMM', 'MMMM YYYY': 'MMMM [de] YYYY' };

/** Each language's form of an English moment pattern, where it differs. */
const PATTERNS = {
  es: IBERIAN_PATTERNS,
  pt: IBERIAN_PATTERNS,
  de: {
    D: 'D.',
    'D MMM': 'D. MMM',
    'D MMM YYYY': 'D. MMM YYYY',
    'ddd D MMM': 'ddd D. MMM',
    'ddd D MMM YYYY': 'ddd D. MMM YYYY',
    'ddd D MMM HH:mm': 'ddd D. MMM HH:mm',
    'ddd D MMM, HH:mm': 'ddd D. MMM, HH:mm',
    'dddd D MMMM': 'dddd, D. MMMM',
  },
};

// moment's pt capitalises weekdays, which is wrong inside a sentence. Its pt-br has the same names in lower case.
const MOMENT_LOCALES = { pt: 'pt-br' };

/** Formats a moment in an interface language. moment's global locale stays English, for parsing and storage. */
export const formatInLanguage = (date, pattern, language) =>
  date
    .clone()
    .locale(MOMENT_LOCALES[language] ?? language)
    .format(PATTERNS[language]?.[pattern] ?? pattern);

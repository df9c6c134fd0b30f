import { SOURCE_LANGUAGE, translate } from '#domain/locales/texts.js';

export { defineText } from '#domain/locales/texts.js';

const listeners = new Set();
// A screen has dozens of texts without values, and i18next takes about 0.1 ms for each.
const translationCache = new Map();
let language = SOURCE_LANGUAGE;

/**
 * All interface text goes through here: `t('Hello, {{name}}', { name })`.
 * A plural gives its singular beside it: `t('{{count}} nights', { count, defaultValue_one: '1 night' })`.
 * A word with two meanings takes a context, which is never shown: `t('Open|verb')`.
 */
export function t(text, values) {
  if (values) return translate(language, text, values);
  if (!translationCache.has(text)) translationCache.set(text, translate(language, text));
  return translationCache.get(text);
}

/** The member's language, as an ISO 639-1 code. */
export const currentLanguage = () => language;

/** The catalogue of `nextLanguage` must be loaded: see `services/language.js`. */
export function setCurrentLanguage(nextLanguage) {
  if (nextLanguage === language) return;
  language = nextLanguage;
  translationCache.clear();
  listeners.forEach((listener) => listener());
}

export function subscribeToLanguage(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

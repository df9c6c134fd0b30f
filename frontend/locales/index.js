import { SOURCE_LANGUAGE, translate } from '#domain/locales/texts.js';

export { defineText } from '#domain/locales/texts.js';

const listeners = new Set();
let language = SOURCE_LANGUAGE;

/**
 * All interface text goes through here: `t('Hello, {{name}}', { name })`.
 * A plural gives its singular beside it: `t('{{count}} nights', { count, defaultValue_one: '1 night' })`.
 * A word with two meanings takes a context, which is never shown: `t('Open|verb')`.
 */
export const t = (text, values) => translate(language, text, values);

/** The member's language, as an ISO 639-1 code. */
export const currentLanguage = () => language;

/** The catalogue of `nextLanguage` must be loaded: see `services/language.js`. */
export function setCurrentLanguage(nextLanguage) {
  if (nextLanguage === language) return;
  language = nextLanguage;
  listeners.forEach((listener) => listener());
}

export function subscribeToLanguage(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

import { createInstance } from 'i18next';

/** The languages of the interface and of messages to members. Guests' languages are in `phrases/`. */
export const INTERFACE_LANGUAGES = ['en', 'es', 'fr', 'de', 'it', 'pt'];

/** The language of the texts in the source code, which are the catalogues' keys. */
export const SOURCE_LANGUAGE = 'en';

export const TRANSLATED_LANGUAGES = INTERFACE_LANGUAGES.filter((language) => language !== SOURCE_LANGUAGE);

/** The BCP 47 tag for number formats and names. A plain `pt` would mean Brazilian Portuguese. */
export const getLocaleTag = (language) => (language === 'pt' ? 'pt-PT' : language);

/** Appended to a plural text to form the catalogue key of its singular. */
export const SINGULAR_SUFFIX = '_one';

const CONTEXT_SUFFIX = /\|[a-z]+$/;

const i18n = createInstance();
i18n.init({
  lng: SOURCE_LANGUAGE,
  fallbackLng: false,
  resources: {},
  initAsync: false,
  showSupportNotice: false,
  // The English text is the key, so its full stops and colons are not separators.
  keySeparator: false,
  nsSeparator: false,
  // React and the email renderer escape their own output.
  interpolation: { escapeValue: false },
});

/** Maps each English string that `defineText` interpolated to its `{ text, values }`. */
const interpolatedTexts = new Map();

export const hasCatalogue = (language) => i18n.hasResourceBundle(language, 'translation');

export const addCatalogue = (language, catalogue) =>
  i18n.addResourceBundle(language, 'translation', catalogue);

function renderText(language, text, values = {}) {
  // Hermes lacks the PluralRules that i18next uses. Singular texts spell out "1", so 0 is plural in French too.
  const singularText = values.count === 1 && values.defaultValue_one;
  return i18n.t(singularText ? text + SINGULAR_SUFFIX : text, {
    lng: language,
    defaultValue: singularText || text.replace(CONTEXT_SUFFIX, ''),
    replace: values,
  });
}

/** Returns `text` in `language`. A text that is not in the catalogue is returned in English. */
export function translate(language, text, values) {
  if (!text) return '';
  const source = interpolatedTexts.get(text) ?? { text, values };
  return renderText(language, source.text, source.values);
}

/**
 * Marks an English text for the catalogues and returns it, for labels and error messages that reach `t` later.
 * The result for each set of `values` stays in memory, so pass bounded values such as limits, never user input.
 */
export function defineText(text, values) {
  if (!values) return text;
  const englishText = renderText(SOURCE_LANGUAGE, text, values);
  interpolatedTexts.set(englishText, { text, values });
  return englishText;
}

import { createInstance } from 'i18next';

const i18n = createInstance();

i18n.init({
  lng: 'en',
  fallbackLng: false,
  resources: {},
  initAsync: false,
  showSupportNotice: false,
  // The English text is the key, so its full stops and colons mean nothing special.
  keySeparator: false,
  nsSeparator: false,
  // React escapes what it draws.
  interpolation: { escapeValue: false },
});

/**
 * All interface text goes through here: `t('Hello, {{name}}', { name })`.
 * A plural gives its singular beside it: `t('{{count}} nights', { count, defaultValue_one: '1 night' })`.
 */
export const t = (text, values) => i18n.t(text, values);

/** The member's language, as an ISO 639-1 code. */
export const currentLanguage = () => i18n.language;

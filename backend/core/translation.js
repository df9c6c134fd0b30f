import { readFileSync } from 'node:fs';
import {
  addCatalogue,
  hasCatalogue,
  INTERFACE_LANGUAGES,
  SOURCE_LANGUAGE,
  translate,
} from '#domain/locales/texts.js';
import { parseAcceptLanguage } from '#domain/rules/language.js';

function readCatalogue(language) {
  const url = new URL(`../../domain/locales/catalogues/${language}.json`, import.meta.url);
  return JSON.parse(readFileSync(url, 'utf8'));
}

/** Returns `t(text, values)` for one of INTERFACE_LANGUAGES. A catalogue is read on first use. */
export function createTranslator(language) {
  if (language !== SOURCE_LANGUAGE && !hasCatalogue(language))
    addCatalogue(language, readCatalogue(language));
  return (text, values) => translate(language, text, values);
}

/** The interface language that the request's Accept-Language prefers, or English. */
export const getRequestLanguage = ({ headers }) =>
  parseAcceptLanguage(headers['accept-language']).find((code) => INTERFACE_LANGUAGES.includes(code)) ??
  SOURCE_LANGUAGE;

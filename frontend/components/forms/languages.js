import { INTERFACE_LANGUAGES } from '#domain/locales/texts.js';
import { LANGUAGE_CODES, nativeLanguageName } from '#domain/rules/language.js';
import { getLanguageName } from '@/locales/names';

const COMMON = ['en', 'es', 'fr', 'de', 'it', 'pt', 'nl', 'pl', 'ru', 'zh', 'ja', 'ar'];

const createOption = (code) => ({
  value: code,
  label: nativeLanguageName(code),
  detail: getLanguageName(code),
});

/** Every language as a choice: those in `first`, then the common ones, then the rest. */
export const languageOptions = (first = []) =>
  [...new Set([...first, ...COMMON, ...LANGUAGE_CODES])].map(createOption);

export const getInterfaceLanguageOptions = () => INTERFACE_LANGUAGES.map(createOption);

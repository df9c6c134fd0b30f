import { INTERFACE_LANGUAGES } from '#domain/locales/texts.js';
import { LANGUAGE_CODES, nativeLanguageName } from '#domain/rules/language.js';
import { getLanguageName } from '@/locales/names';
import { sortByLabel } from './sortByLabel';

const COMMON = ['en', 'es', 'fr', 'de', 'it', 'pt', 'nl', 'pl', 'ru', 'zh', 'ja', 'ar'];

const createOption = (code) => ({
  value: code,
  label: nativeLanguageName(code),
  detail: getLanguageName(code),
});

/** Every language as a choice: those in `first`, then the common ones, then the rest by their translated name. */
export function languageOptions(first = []) {
  const leadingCodes = [...new Set([...first, ...COMMON])];
  const otherCodes = LANGUAGE_CODES.filter((code) => !leadingCodes.includes(code));
  const otherLanguages = sortByLabel(otherCodes.map((code) => ({ code, label: getLanguageName(code) })));
  return [...leadingCodes, ...otherLanguages.map(({ code }) => code)].map(createOption);
}

export const getInterfaceLanguageOptions = () => INTERFACE_LANGUAGES.map(createOption);

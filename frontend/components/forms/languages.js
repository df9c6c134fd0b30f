import { INTERFACE_LANGUAGES } from '#domain/locales/texts.js';
import { LANGUAGE_CODES, nativeLanguageName } from '#domain/rules/language.js';
import { ascending } from '#domain/rules/order.js';
import { getLanguageName } from '@/locales/names';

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
  return [...leadingCodes.map(createOption), ...otherCodes.map(createOption).sort(ascending('detail'))];
}

export const getInterfaceLanguageOptions = () => INTERFACE_LANGUAGES.map(createOption);

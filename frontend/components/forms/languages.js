import { englishLanguageName, LANGUAGE_CODES, nativeLanguageName } from '#domain/rules/language.js';
import { t } from '@/locales';

const COMMON = ['en', 'es', 'fr', 'de', 'it', 'pt', 'nl', 'pl', 'ru', 'zh', 'ja', 'ar'];

/** Every language as a choice: those in `first`, then the common ones, then the rest. */
export const languageOptions = (first = []) =>
  [...new Set([...first, ...COMMON, ...LANGUAGE_CODES])].map((code) => ({
    value: code,
    label: nativeLanguageName(code),
    detail: t(englishLanguageName(code)),
  }));

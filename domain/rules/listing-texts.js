import { chooseLanguage } from './language.js';

/** The texts that a listing has per language. */
export const LISTING_TEXTS = ['title', 'description', 'houseRules', 'accessInstructions'];

/** One of those texts by language. Access instructions are a string with its translations beside it. */
export function textsOf(apartment, field) {
  if (field !== 'accessInstructions') return apartment[field];
  const { accessInstructions, accessLanguage = 'en', accessTranslations } = apartment;
  return { ...(accessInstructions && { [accessLanguage]: accessInstructions }), ...accessTranslations };
}

/** `{ text, language }` in the wanted language, else English, else any. The text is '' if none is written. */
export function listingText(apartment, field, wanted) {
  const texts = textsOf(apartment, field);
  const language = chooseLanguage(wanted, Object.keys(texts));
  return { text: texts[language] ?? '', language };
}

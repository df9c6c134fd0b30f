import { chooseLanguage } from './language.js';

/** The texts that a listing has per language. */
export const LISTING_TEXTS = ['title', 'description', 'houseRules', 'accessInstructions'];

/** One of those texts by language. Access instructions are a string with its translations beside it. */
export function getListingTexts(apartment, field) {
  if (field !== 'accessInstructions') return apartment[field];
  const { accessInstructions, accessLanguage = 'en', accessTranslations } = apartment;
  return { ...(accessInstructions && { [accessLanguage]: accessInstructions }), ...accessTranslations };
}

/** `{ text, language }` in `preferredLanguage`, else English, else any. `text` is '' if there is none. */
export function chooseListingText(apartment, field, preferredLanguage) {
  const texts = getListingTexts(apartment, field);
  const language = chooseLanguage(preferredLanguage, Object.keys(texts));
  return { text: texts[language] ?? '', language };
}

/** The languages in which any of `fields` is written, with the host's own first. */
export function getListingLanguages(apartment, fields = LISTING_TEXTS) {
  const usedLanguages = fields.flatMap((field) => Object.keys(getListingTexts(apartment, field))).sort();
  return [...new Set([apartment.accessLanguage, 'en', ...usedLanguages])].filter((code) =>
    usedLanguages.includes(code),
  );
}

function diffTexts(before, after) {
  const codes = Object.keys({ ...before, ...after });
  const changed = codes.filter((code) => (before[code] || null) !== (after[code] || null));
  return Object.fromEntries(changed.map((code) => [code, after[code] || null]));
}

/**
 * The edit that gives an apartment these `texts` (`{ field: { language: text } }`). It holds only the
 * differences, so it does not overwrite concurrent edits to other languages.
 */
export function buildTextsEdit(apartment, texts) {
  const edit = {};
  for (const [field, byLanguage] of Object.entries(texts)) {
    const changes = diffTexts(getListingTexts(apartment, field), byLanguage);
    if (Object.keys(changes).length === 0) continue;
    edit[field === 'accessInstructions' ? 'accessTranslations' : field] = changes;
  }
  const original = edit.accessTranslations?.[apartment.accessLanguage];
  if (original !== undefined) {
    edit.accessInstructions = original ?? '';
    edit.accessTranslations[apartment.accessLanguage] = null;
  }
  return edit;
}

import { englishLanguageName } from '#domain/rules/language.js';
import { currentLanguage } from '.';

// Hermes lacks Intl.DisplayNames, so `npm run display-names` writes its results to `display-names/`.
const displayNamesByLanguage = {};

export function addDisplayNames(language, displayNames) {
  displayNamesByLanguage[language] = displayNames;
}

export const findDisplayName = (type, code) => displayNamesByLanguage[currentLanguage()]?.[type][code];

/** The name as written inside a sentence: "German", "alemán". */
export const getLanguageName = (code) => findDisplayName('language', code) ?? englishLanguageName(code);

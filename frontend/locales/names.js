import { countries } from 'countries-list';
import { currencies } from 'countries-list/currencies';
import { englishLanguageName } from '#domain/rules/language.js';
import { currentLanguage } from '.';

// Hermes lacks Intl.DisplayNames, so `npm run display-names` writes its results to `display-names/`.
const displayNamesByLanguage = {};

export function addDisplayNames(language, displayNames) {
  displayNamesByLanguage[language] = displayNames;
}

const findDisplayName = (type, code) => displayNamesByLanguage[currentLanguage()]?.[type][code];

/** The name as written inside a sentence: "German", "alemán". */
export const getLanguageName = (code) => findDisplayName('language', code) ?? englishLanguageName(code);

export const getCountryName = (code) => findDisplayName('region', code) ?? countries[code]?.name;

export const getCurrencyName = (code) => findDisplayName('currency', code) ?? currencies[code].name;

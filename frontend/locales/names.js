import { countries } from 'countries-list';
import { currencies } from 'countries-list/currencies';
import { englishLanguageName } from '#domain/rules/language.js';
import { findDisplayName } from './display-name-registry';

/** The name as written inside a sentence: "German", "alemán". */
export const getLanguageName = (code) => findDisplayName('language', code) ?? englishLanguageName(code);

export const getCountryName = (code) => findDisplayName('region', code) ?? countries[code]?.name;

export const getCurrencyName = (code) => findDisplayName('currency', code) ?? currencies[code].name;

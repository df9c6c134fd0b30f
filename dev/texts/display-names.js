// Writes the names of languages, countries and currencies in each interface language, from Node's CLDR data.
import { writeFileSync } from 'node:fs';
import { countries } from 'countries-list';
import { currencies } from 'countries-list/currencies';
import { LANGUAGE_CODES } from '#domain/rules/language.js';
import { getLocaleTag, TRANSLATED_LANGUAGES } from '#domain/locales/texts.js';

function listDisplayNames(language, type, codes) {
  const displayNames = new Intl.DisplayNames(getLocaleTag(language), { type, fallback: 'none' });
  return Object.fromEntries(codes.map((code) => [code, displayNames.of(code)]));
}

for (const language of TRANSLATED_LANGUAGES) {
  const namesByType = {
    language: listDisplayNames(language, 'language', LANGUAGE_CODES),
    region: listDisplayNames(language, 'region', Object.keys(countries)),
    currency: listDisplayNames(language, 'currency', Object.keys(currencies)),
  };
  const url = new URL(`../../frontend/locales/display-names/${language}.json`, import.meta.url);
  writeFileSync(url, `${JSON.stringify(namesByType, null, 2)}\n`);
}

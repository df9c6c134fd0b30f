import { PAGE_WORDS } from '#domain/phrases/guest-pages/index.js';
import { parseAcceptLanguage, readLanguage } from '#domain/rules/language.js';
import { LISTING_TEXTS, getListingTexts } from '#domain/rules/listing-texts.js';

const MAPS_LINKS = [
  [/iPhone|iPad|Macintosh/, 'maps:?q='],
  [/Android/, 'geo:0,0?q='],
];

/**
 * The reader's `language` is the one picked on the page, else the guest's, else the browser's. For a listing
 * language that PAGE_WORDS lacks, the page's own `words` stay English.
 */
export function getReader({ query, headers }, { apartment, guestLanguage } = {}) {
  const written = apartment
    ? LISTING_TEXTS.flatMap((field) => Object.keys(getListingTexts(apartment, field)))
    : [];
  const languages = [...new Set([...Object.keys(PAGE_WORDS), ...written])];
  const accepted = parseAcceptLanguage(headers['accept-language']);
  const language = [query.lang, guestLanguage, ...accepted, 'en']
    .map((tag) => readLanguage(String(tag)))
    .find((code) => languages.includes(code));
  const wordsLanguage = language in PAGE_WORDS ? language : 'en';
  const [, mapsLink] = MAPS_LINKS.find(([device]) => device.test(headers['user-agent'])) ?? [];
  return { language, languages, wordsLanguage, words: PAGE_WORDS[wordsLanguage], mapsLink };
}

import { readFileSync, writeFileSync } from 'node:fs';

const getCatalogueUrl = (language) =>
  new URL(`../../domain/locales/catalogues/${language}.json`, import.meta.url);

const listPlaceholders = (text) => [...new Set(text.match(/\{\{.*?\}\}/g))].sort().join(' ');

export const readCatalogue = (language) => JSON.parse(readFileSync(getCatalogueUrl(language), 'utf8'));

/** Rewrites a catalogue with exactly the keys of `texts`, sorted. A new key gets an empty translation. */
export function updateCatalogue(language, texts) {
  const catalogue = readCatalogue(language);
  const entries = [...texts.keys()].sort().map((key) => [key, catalogue[key] ?? '']);
  writeFileSync(getCatalogueUrl(language), `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
}

/** Returns one instruction for each difference between `catalogue` and the `texts` of the source code. */
export function checkCatalogue(catalogue, texts) {
  const problems = [];
  for (const { key, englishText, location } of texts.values()) {
    const expectedPlaceholders = listPlaceholders(englishText);
    if (!catalogue[key]) problems.push(`Translate "${key}" (${location})`);
    else if (listPlaceholders(catalogue[key]) !== expectedPlaceholders)
      problems.push(`Use exactly the placeholders [${expectedPlaceholders}] in "${key}"`);
  }
  Object.keys(catalogue).forEach((key, index, keys) => {
    if (!texts.has(key)) problems.push(`Remove the unused "${key}"`);
    if (index > 0 && key < keys[index - 1]) problems.push(`Sort "${key}" before "${keys[index - 1]}"`);
  });
  return problems;
}

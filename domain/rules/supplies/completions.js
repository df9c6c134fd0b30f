import { foldText } from '../text.js';
import { CATALOGUE, translateSupplyName, getNameKey, getSortKey, findSupply } from './catalogue.js';

const MAX_COMPLETIONS = 4;

/**
 * Names for `query` in `language`: prefix matches, then word matches, then matches in another language.
 * `knownNames`, from stock and past purchases, precede the catalogue's.
 */
export function getCompletions(query, knownNames, language) {
  const words = foldText(query).split(/[ -]/).filter(Boolean);
  if (words.length === 0) return [];
  const matchesQuery = (name) =>
    words.every((word) =>
      getSortKey(name)
        .split(/[ '-]/)
        .some((own) => own.startsWith(word)),
    );

  const candidates = [...knownNames, ...CATALOGUE.map(({ names }) => names[0])];
  const names = [...new Map(candidates.map((name) => [getNameKey(name), name])).values()].map((name) =>
    translateSupplyName(language, name),
  );
  const translatedMatches = names.filter((name) => findSupply(name)?.names.some(matchesQuery));
  const own = names.filter(matchesQuery);
  const prefixMatches = own.filter((name) => getSortKey(name).startsWith(words[0]));
  return [...new Set([...prefixMatches, ...own, ...translatedMatches])].slice(0, MAX_COMPLETIONS);
}

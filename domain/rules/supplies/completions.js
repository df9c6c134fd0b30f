import { foldText } from '../text.js';
import { CATALOGUE, nameIn, nameKey, sortKey, supplyNamed } from './catalogue.js';

const MAX_COMPLETIONS = 4;

/**
 * Names for what was typed, in the reader's language: those that start with it, then those with a word that does,
 * then those that match in another language. `known` ones, from stock and past purchases, precede the catalogue's.
 */
export function completionsFor(typed, known, language) {
  const words = foldText(typed).split(/[ -]/).filter(Boolean);
  if (words.length === 0) return [];
  const matches = (name) =>
    words.every((word) =>
      sortKey(name)
        .split(/[ '-]/)
        .some((own) => own.startsWith(word)),
    );

  const everything = [...known, ...CATALOGUE.map(({ names }) => names[0])];
  const names = [...new Map(everything.map((name) => [nameKey(name), name])).values()].map((name) =>
    nameIn(language, name),
  );
  const translated = names.filter((name) => supplyNamed(name)?.names.some(matches));
  const own = names.filter(matches);
  const leading = own.filter((name) => sortKey(name).startsWith(words[0]));
  return [...new Set([...leading, ...own, ...translated])].slice(0, MAX_COMPLETIONS);
}

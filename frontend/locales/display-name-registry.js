// Separate from names.js, whose country and currency tables the first screen does not need.
import { currentLanguage } from '.';

// Hermes lacks Intl.DisplayNames, so `npm run display-names` writes its results to `display-names/`.
const displayNamesByLanguage = {};

export function addDisplayNames(language, displayNames) {
  displayNamesByLanguage[language] = displayNames;
}

export const findDisplayName = (type, code) => displayNamesByLanguage[currentLanguage()]?.[type][code];

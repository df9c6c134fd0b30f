import { currentLanguage } from '@/locales';

/** A copy of `options` in the alphabetical order of the member's language. */
export function sortByLabel(options) {
  const collator = new Intl.Collator(currentLanguage());
  return [...options].sort((a, b) => collator.compare(a.label, b.label));
}

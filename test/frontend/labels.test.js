import germanCatalogue from '#domain/locales/catalogues/de.json';
import { addCatalogue } from '#domain/locales/texts.js';
import { STAY_LINK_MARK } from '#domain/rules/guest-page.js';
import { languageOptions } from '@/components/forms/languages';
import { localizeStayLink, restoreStayLink } from '@/components/messages/labels';
import { setCurrentLanguage } from '@/locales';
import germanNames from '@/locales/display-names/de.json';
import { addDisplayNames } from '@/locales/names';

beforeAll(() => {
  addCatalogue('de', germanCatalogue);
  addDisplayNames('de', germanNames);
  setCurrentLanguage('de');
});

test('the guest page’s mark is displayed in the member’s language', () => {
  expect(localizeStayLink(`Mira ${STAY_LINK_MARK}.`)).toBe('Mira [Link zur Gästeseite].');
});

test('an edited text is stored with the mark that the server replaces', () => {
  expect(restoreStayLink('Abre [Link zur Gästeseite].')).toBe(`Abre ${STAY_LINK_MARK}.`);
});

test('a language name with an umlaut is sorted by its base letter', () => {
  const names = languageOptions().map(({ detail }) => detail);
  expect(names.filter((name) => ['Dänisch', 'Dzongkha'].includes(name))).toEqual(['Dänisch', 'Dzongkha']);
});

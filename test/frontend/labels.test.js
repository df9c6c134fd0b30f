import germanCatalogue from '#domain/locales/catalogues/de.json';
import { addCatalogue } from '#domain/locales/texts.js';
import { STAY_LINK_MARK } from '#domain/rules/guest-page.js';
import { localizeStayLink, restoreStayLink } from '@/components/messages/labels';
import { setCurrentLanguage } from '@/locales';

beforeAll(() => {
  addCatalogue('de', germanCatalogue);
  setCurrentLanguage('de');
});

test('the guest page’s mark is displayed in the member’s language', () => {
  expect(localizeStayLink(`Mira ${STAY_LINK_MARK}.`)).toBe('Mira [Link zur Gästeseite].');
});

test('an edited text is stored with the mark that the server replaces', () => {
  expect(restoreStayLink('Abre [Link zur Gästeseite].')).toBe(`Abre ${STAY_LINK_MARK}.`);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import moment from 'moment';
import { formatInLanguage } from '#domain/locales/dates.js';
import { defineText, TRANSLATED_LANGUAGES } from '#domain/locales/texts.js';
import { parseAcceptLanguage } from '#domain/rules/language.js';
import { createTranslator } from '../../backend/core/translation.js';
import { checkCatalogue, readCatalogue } from '../../dev/texts/catalogues.js';
import { extractProjectTexts, extractTexts } from '../../dev/texts/extract.js';

const projectTexts = extractProjectTexts();

for (const language of TRANSLATED_LANGUAGES) {
  test(`the ${language} catalogue has exactly the texts of the source code`, () => {
    const problems = checkCatalogue(readCatalogue(language), projectTexts);
    const instruction = `Run "npm run texts", then edit domain/locales/catalogues/${language}.json:`;
    assert.equal(problems.length, 0, [instruction, ...problems].join('\n'));
  });
}

for (const [catalogue, expectedProblem] of [
  [{}, 'Translate "Hi, {{name}}" (a.js:1)'],
  [{ 'Hi, {{name}}': 'Olá, {{nome}}' }, 'Use exactly the placeholders [{{name}}] in "Hi, {{name}}"'],
  [{ Bye: 'Adeus', 'Hi, {{name}}': 'Olá, {{name}}' }, 'Remove the unused "Bye"'],
]) {
  test(`the catalogue check reports: ${expectedProblem}`, () => {
    const [text] = extractTexts(`t('Hi, {{name}}', { name })`, 'a.js');
    assert.deepEqual(checkCatalogue(catalogue, new Map([[text.key, text]])), [expectedProblem]);
  });
}

test('the extractor finds marked texts, conditional texts and singulars', () => {
  const source = `defineText('A'); t(x ? 'B' : y ?? 'C'); t('{{count}} Ds', { count, defaultValue_one: '1 D' })`;
  const keys = extractTexts(source, 'a.js').map(({ key }) => key);
  assert.deepEqual(keys, ['A', 'B', 'C', '{{count}} Ds', '{{count}} Ds_one']);
});

test('the extractor rejects a concatenated text', () => {
  assert.throws(() => extractTexts(`t('Hi, ' + name)`, 'a.js'), /a\.js:1: pass one string literal/);
});

for (const [language, count, expectedText] of [
  ['en', 1, '1 night'],
  ['de', 1, '1 Nacht'],
  ['de', 2, '2 Nächte'],
  ['fr', 0, '0 nuits'],
  ['pt', 0, '0 noites'],
]) {
  test(`a count of ${count} in ${language} reads "${expectedText}"`, () => {
    const t = createTranslator(language);
    assert.equal(t('{{count}} nights', { count, defaultValue_one: '1 night' }), expectedText);
  });
}

test('a context selects a translation, and is not shown in English', () => {
  assert.equal(createTranslator('de')('View|scenery'), 'Aussicht');
  assert.equal(createTranslator('en')('View|scenery'), 'View');
});

test('a text that was defined with values is translated from its English string', () => {
  const message = defineText('Use at most {{max}} characters.', { max: 7 });
  assert.equal(message, 'Use at most 7 characters.');
  assert.equal(createTranslator('it')(message), 'Usa al massimo 7 caratteri.');
});

test('interpolation leaves a user’s text unchanged', () => {
  const name = '$t(Save) {{name}} $& <b>';
  assert.equal(createTranslator('es')('Hello, {{name}}', { name }), `Hola, ${name}`);
});

for (const [language, expectedDate] of [
  ['en', 'Thursday 15 July'],
  ['de', 'Donnerstag, 15. Juli'],
  ['pt', 'quinta-feira, 15 de julho'],
]) {
  test(`a date in ${language} reads "${expectedDate}"`, () => {
    assert.equal(formatInLanguage(moment.utc('2027-07-15'), 'dddd D MMMM', language), expectedDate);
  });
}

test('formatting a date leaves moment’s global locale unchanged', () => {
  formatInLanguage(moment.utc('2027-07-15'), 'MMMM', 'fr');
  assert.equal(moment.locale(), 'en');
});

test('Accept-Language is ordered by weight, without refused or unknown languages', () => {
  assert.deepEqual(parseAcceptLanguage('en;q=0.5, pt-PT, de;q=0, *;q=0.1'), ['pt', 'en']);
});

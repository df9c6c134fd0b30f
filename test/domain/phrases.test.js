import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadPhrasesIn, PHRASE_LANGUAGES, REPLY_GROUPS } from '#domain/phrases/index.js';
import { STARTERS, starterTemplate } from '#domain/phrases/starters.js';
import { templates } from '#domain/records/templates.js';
import { PLACEHOLDERS } from '#domain/rules/placeholders.js';
import { isRightToLeft } from '#domain/rules/text.js';

const phrases = await loadPhrasesIn(PHRASE_LANGUAGES);

const textsOf = (language) =>
  Object.fromEntries([
    ...Object.entries(phrases[language].replies),
    ...Object.entries(phrases[language].templates).flatMap(([key, { subject, body }]) => [
      [`${key} subject`, subject],
      [`${key} body`, body],
    ]),
  ]);

const bracedIn = (text) => (text.match(/(?<=\{)[^}]*/g) ?? []).sort();

test('the library has 6 templates and 30 replies, and uses only real placeholders', () => {
  const listed = REPLY_GROUPS.flatMap(({ replies }) => replies);
  assert.equal(new Set(listed).size, 30);
  assert.equal(PHRASE_LANGUAGES.length, 12);
  assert.deepEqual(Object.keys(phrases.en.replies), listed);
  assert.deepEqual(Object.keys(phrases.en.templates), Object.keys(STARTERS));
  for (const name of Object.values(textsOf('en')).flatMap(bracedIn)) assert.ok(name in PLACEHOLDERS, name);
  for (const key of Object.keys(STARTERS)) templates.createSchema.parse(starterTemplate(key, phrases));
});

for (const language of PHRASE_LANGUAGES.filter((code) => code !== 'en')) {
  test(`${language} has every text, with the same placeholders as English`, () => {
    const [texts, english] = [textsOf(language), textsOf('en')];
    assert.deepEqual(Object.keys(texts), Object.keys(english));
    for (const [key, text] of Object.entries(texts)) {
      assert.ok(text.trim() && text !== english[key], key);
      assert.deepEqual(bracedIn(text), bracedIn(english[key]), key);
      assert.equal(isRightToLeft(text), language === 'ar', key);
    }
  });
}

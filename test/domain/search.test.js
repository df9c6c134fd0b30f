import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { excerptOf, searchWords } from '#domain/rules/search.js';
import { foldText } from '#domain/rules/text.js';

const marked = (text, search) =>
  excerptOf(text, searchWords(search))
    .map((piece) => (piece.found ? `[${piece.text}]` : piece.text))
    .join('');

test('an excerpt marks words as they were written, and starts near the first', () => {
  assert.equal(marked('¿Tenéis\ncuna?', 'CUNA teneis'), '¿[Tenéis] [cuna]?');
  assert.equal(marked('Wir stehen seit zehn Minuten auf der Straße', 'strasse'), '…auf der [Straße]');
  assert.equal(marked('空港からのﾊﾞｽは', 'バス'), '空港からの[ﾊﾞｽ]は');
  assert.equal(marked('Hola', 'lucia'), 'Hola');
});

test('any word of a text is marked in its excerpt', () => {
  const word = fc.string({ unit: fc.constantFrom(...'aÉñßØİж空バش😀'), minLength: 1, maxLength: 8 });
  fc.assert(
    fc.property(fc.array(word, { minLength: 1 }), fc.nat(), (words, pick) => {
      const wanted = foldText(words[pick % words.length]);
      const pieces = excerptOf(words.join(' '), [wanted]);
      assert.ok(foldText(pieces.find(({ found }) => found).text).includes(wanted));
    }),
    { seed: 7 },
  );
});

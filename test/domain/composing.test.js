import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { passagesOf, withNumbersIntact } from '#domain/rules/direction.js';
import { measureSms } from '#domain/rules/sms.js';

test('a text is counted in the parts that it is charged in', () => {
  for (const [text, parts, left, costly] of [
    ['Hola', 1, 156],
    ['a'.repeat(160), 1, 0],
    ['a'.repeat(161), 2, 145],
    ['€'.repeat(81), 2, 143],
    ['á'.repeat(70), 1, 0, 'á'],
    [`á${'a'.repeat(159)}`, 3, 41, 'á'],
    ['Здравствуйте', 1, 58],
  ]) {
    assert.deepEqual(measureSms(text), { parts, left, costly }, text);
  }
});

test('each passage keeps its direction, and numbers stay whole in right-to-left ones', () => {
  assert.deepEqual(passagesOf('رقمي +971 50 123\nوالرمز 4821# في 12\n\nMy code is 4821#'), [
    'رقمي \u2066+971 50 123\u2069\nوالرمز \u20664821#\u2069 في 12\n',
    'My code is 4821#',
  ]);
  for (const kept of [
    'loft-24-7',
    '24-7x',
    'https://example.org/12-34#5',
    '15:00',
    '\u2066Loft / 12-34\u2069',
  ]) {
    assert.equal(withNumbersIntact(`هنا ${kept}`), `هنا ${kept}`);
  }
});

test('passages lose nothing of a message', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'aشא1 #+-\n') }), (text) => {
      assert.equal(
        passagesOf(text)
          .join('\n')
          .replace(/[\u2066-\u2069]/g, ''),
        text,
      );
    }),
    { seed: 7 },
  );
});

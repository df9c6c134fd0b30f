import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { email, money, phone, timeOfDay } from '#domain/records/fields.js';
import { phoneKey, phoneSpellings, readPhone } from '#domain/rules/phone.js';

const SEEDED = { seed: 2027, numRuns: 200 };
const faultOf = (schema, value) => schema.safeParse(value).error.issues[0].message;

test('phone numbers are read as people type them', () => {
  for (const typed of [
    '0034 600 11 22 33',
    '(+34) 600-11-22-33',
    '\u202a+34 600\u00a0112 233\u202c',
    '＋３４６００１１２２３３',
    'tel:+34600112233',
  ]) {
    assert.equal(phone.parse(typed), '+34600112233', typed);
  }
  assert.equal(phone.parse('+44 (0)7400 123456'), '+447400123456');
  assert.equal(readPhone('07400 123456', 'GB'), '+447400123456');
  assert.match(faultOf(phone, '600 11 22 33'), /country code/);
  assert.match(faultOf(phone, '+34 600'), /not a complete/);
});

test('every spelling of a number has the same key', () => {
  const numbers = fc.stringMatching(/^\+(52|521|54|549|5511|55119|34)[1-9]\d{7,9}$/);
  fc.assert(
    fc.property(numbers, (number) => {
      assert.ok(phoneSpellings(number).includes(number));
      for (const spelling of phoneSpellings(number)) assert.equal(phoneKey(spelling), phoneKey(number));
    }),
    SEEDED,
  );
});

test('an amount means the same in every country’s spelling', () => {
  const locales = fc.constantFrom('en', 'de', 'fr', 'de-CH', 'pt');
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 999_999_999 }), locales, (cents, locale) => {
      assert.equal(
        money.parse((cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 })),
        cents / 100,
      );
    }),
    SEEDED,
  );
  assert.match(faultOf(money, '1.234'), /thousands or cents/);
  assert.match(faultOf(money, '1,23,4'), /Enter an amount/);
});

test('a time of day is read in its common spellings', () => {
  for (const typed of ['15:00', '15.00', '15h', '15h00', '15', '3 PM', '3:00pm'])
    assert.equal(timeOfDay.parse(typed), '15:00', typed);
  assert.match(faultOf(timeOfDay, '25:00'), /Enter a time/);
});

test('an email address is read as mail apps copy it', () => {
  for (const pasted of ['Yuki Tanaka <Yuki@example.org>', ' <yuki@example.org>', 'mailto:yuki@example.org']) {
    assert.equal(email.parse(pasted), 'yuki@example.org', pasted);
  }
});

test('two pasted email addresses are refused', () => {
  assert.match(faultOf(email, 'ana@example.org, Rui <rui@example.org>'), /Enter an email address/);
});

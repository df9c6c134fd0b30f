import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { exampleStay } from '#domain/rules/example-stay.js';
import { fillIn, PLACEHOLDERS } from '#domain/rules/placeholders.js';
import {
  findEmptyPlaceholders,
  missingLanguages,
  olderBodies,
  shouldSendLate,
  splitAtPlaceholders,
  unknownPlaceholders,
} from '#domain/rules/template-advice.js';

const STAY = exampleStay('2027-07-01');

test('a slip in a placeholder is pointed out with the one that was meant', () => {
  for (const [typed, meant] of Object.entries({
    '{guest_frist_name}': 'guest_first_name',
    '{first name}': 'guest_first_name',
    '{{door_code}}': 'door_code',
    '{code}': 'door_code',
    '{Check-out date}': 'checkout_date',
    '{adress}': 'address',
    '｛ｗｉｆｉ｝': 'wifi',
  })) {
    assert.deepEqual(unknownPlaceholders(`a ${typed} b ${typed}`), [{ typed, nearest: `{${meant}}` }]);
  }
  assert.deepEqual(unknownPlaceholders('{ Door_Code }{wifi} :-}'), []);
});

test('a text with no warning is filled in exactly where it is marked', () => {
  const piece = fc.constantFrom('{', '}', ' ', '\n', 'wifi', 'é', '{door_code}', '{ NIGHTS }');
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const whole = pieces.join('');
      const parts = splitAtPlaceholders(whole);
      assert.equal(parts.map(({ text }) => text).join(''), whole);
      fc.pre(!parts.some(({ unknown }) => unknown));
      const filled = parts.map(({ text, placeholder }) =>
        placeholder ? PLACEHOLDERS[placeholder].value(STAY, 'en') : text,
      );
      assert.equal(filled.join(''), fillIn(whole, STAY, 'en').text);
    }),
    { seed: 3, numRuns: 300 },
  );
});

test('the example stay has a value for every placeholder', () => {
  const all = Object.keys(PLACEHOLDERS).map((name) => `{${name}}`);
  assert.deepEqual(fillIn(all.join(' '), STAY, 'ja').empty, []);
});

test('missing languages come commonest first, with what those guests would get', () => {
  const guests = ['ja', 'nl', 'es', 'nl'].map((guestLanguage) => ({ guestLanguage }));
  assert.deepEqual(missingLanguages({ languages: ['de', 'es'] }, guests), [
    { language: 'nl', count: 2, instead: 'de' },
    { language: 'ja', count: 1, instead: 'de' },
  ]);
});

test('bodies are older than an edited one until they have caught up', () => {
  const day = (number) => `2027-07-0${number}T10:00:00.000Z`;
  const older = ([en, es, de], rewritten) => {
    const saved = {
      createdAt: day(1),
      languages: ['en', 'es', 'de'],
      bodies: { en: 'Hi', es: 'Hola', de: 'Hallo' },
      bodiesEditedAt: { en: day(en), es: day(es), de: day(de) },
    };
    return olderBodies(saved, { ...saved, bodies: { ...saved.bodies, ...rewritten } }).older;
  };
  assert.deepEqual(older([1, 1, 1]), []);
  assert.deepEqual(older([1, 1, 1], { en: 'Hello' }), ['es', 'de']);
  assert.deepEqual(older([1, 2, 1]), ['en', 'de']);
  assert.deepEqual(older([2, 3, 1]), ['de']);
  assert.deepEqual(older([2, 3, 1], { de: 'Guten Tag' }), []);
});

test('sending late is advised for whatever gets a guest in', () => {
  const template = { active: true, trigger: 'before_checkin', sendLate: false, bodies: { en: 'Hi' } };
  const advised = (fields) => shouldSendLate({ ...template, ...fields });
  assert.equal(advised({}), true);
  assert.equal(advised({ trigger: 'after_checkin', bodies: { en: 'Code {door_code}' } }), true);
  for (const fields of [
    { sendLate: true },
    { active: false },
    { trigger: 'manual' },
    { trigger: 'after_checkout' },
  ])
    assert.equal(advised(fields), false);
});

const WITH_CODE = { ...STAY.apartment, id: 'with-code', address: '' };
const WITHOUT_CODE = { ...WITH_CODE, id: 'without-code', doorCode: '' };
const DOOR_CODE_TEMPLATE = { bodies: { en: 'Welcome!', es: 'Código: {door_code}' }, apartmentIds: [] };

test('a placeholder in any language is reported with the apartments where it is empty', () => {
  assert.deepEqual(findEmptyPlaceholders(DOOR_CODE_TEMPLATE, [WITH_CODE, WITHOUT_CODE]), [
    { name: 'door_code', apartments: [WITHOUT_CODE] },
  ]);
});

test('an empty placeholder is not reported for an apartment that the template is not for', () => {
  const template = { ...DOOR_CODE_TEMPLATE, apartmentIds: [WITH_CODE.id] };
  assert.deepEqual(findEmptyPlaceholders(template, [WITH_CODE, WITHOUT_CODE]), []);
});

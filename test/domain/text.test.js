import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { getFirstName } from '#domain/rules/first-name.js';
import { foldText, initialsOf, isRightToLeft } from '#domain/rules/text.js';

test('a search ignores case, accents, width and spacing', () => {
  const alike = [
    ['  São   Paulo ', 'sao paulo'],
    ['Łódź', 'lodz'],
    ['Straße', 'STRASSE'],
    ['İzmir Işık', 'izmir isik'],
    ['Tromsø', 'tromso'],
    ['ΟΔΟΣ', 'οδός'],
    ['O’Neill', "o'neill"],
    ['مُحَمَّد', 'محمد'],
    ['Ｗｉｆｉ', 'wifi'],
    ['ｶﾞｽ', 'ガス'],
  ];
  for (const [saved, typed] of alike) assert.equal(foldText(saved), foldText(typed));
});

test('marks that make a different word are kept', () => {
  for (const word of ['ガス', 'パン', 'かぎ', '서울', 'किताब']) assert.equal(foldText(word), word);
});

test('folding twice changes nothing more', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => foldText(foldText(text)) === foldText(text)),
    { seed: 1 },
  );
});

test('the first letter decides the direction', () => {
  assert.equal(isRightToLeft('15:00 هل يمكن؟'), true);
  assert.equal(isRightToLeft('🙂 שלום Anna'), true);
  assert.equal(isRightToLeft('Hello نور'), false);
  assert.equal(isRightToLeft('4821'), false);
});

test('initials suit the script of the name', () => {
  const names = [
    'joost de vries',
    ' E\u0301lodie ',
    'Иван Петров',
    'نور حداد',
    '𠮷田 優希',
    '🙂 (Ana)',
    '+34 600',
  ];
  assert.deepEqual(names.map(initialsOf), ['JV', 'É', 'ИП', 'ن', '𠮷', 'A', '']);
});

test('the first name is found however the full name was typed', () => {
  for (const [fullName, expected] of [
    ['LUCÍA ORTEGA', 'Lucía'],
    ['jean-luc martin', 'Jean-Luc'],
    ['Prof. Dr. Anna Weber', 'Anna'],
    ['Müller, Hans', 'Hans'],
    ['DUBOIS Camille', 'Camille'],
    ['DE LA CRUZ María', 'María'],
    ['Ana, Rui and Tom', 'Ana'],
    ['Mrs Smith', 'Mrs Smith'],
    ['DeShawn Cole', 'DeShawn'],
    ['JP Morel', 'JP'],
    ['田中 ゆき', '田中'],
  ]) {
    assert.equal(getFirstName(fullName), expected);
  }
});

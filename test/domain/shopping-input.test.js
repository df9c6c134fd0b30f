import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SUPPLY_PHRASES } from '#domain/phrases/supplies/index.js';
import {
  CATALOGUE,
  translateSupplyName,
  getNameKey,
  findSupply,
  translateUnit,
} from '#domain/rules/supplies/catalogue.js';
import { getCompletions } from '#domain/rules/supplies/completions.js';
import { parseShoppingList } from '#domain/rules/supplies/parse-list.js';

const parseItems = (text) =>
  parseShoppingList(text).items?.map(({ quantity, unit, name }) =>
    [quantity, unit, name].filter(Boolean).join('|'),
  );

test('an amount is understood before or after the name', () => {
  const spellings = [
    '6 sponges',
    'sponges x6',
    '6x sponges',
    '6 × sponges',
    'sponges X 6',
    'sponges 6',
    'sponges (6)',
    'sponges: 6',
    'sponges - 6',
    ' ６\u00a0 sponges ',
    'sponges\t6',
    '6;sponges',
    'sponges, 6',
  ];
  for (const typed of spellings) assert.deepEqual(parseItems(typed), ['6|sponges'], typed);
  for (const typed of ['2 rolls bin bags', '2 rolls of bin bags', 'bin bags 2 rolls', 'bin bags\t2\trolls']) {
    assert.deepEqual(parseItems(typed), ['2|rolls|bin bags'], typed);
  }
  assert.deepEqual(parseItems('3 rollos de papel higiénico'), ['3|rollos|papel higiénico']);
  assert.deepEqual(parseItems('2 bolsas de basura'), ['2|bolsas de basura']);
  assert.deepEqual(parseItems('4 60W bulbs'), ['4|60W bulbs']);
});

test('a dictated number is a quantity before a known supply or unit', () => {
  assert.deepEqual(parseItems('Six sponges, duas esponjas, two rolls of tape, three bean salad'), [
    '6|sponges',
    '2|esponjas',
    '2|rolls|tape',
    '1|three bean salad',
  ]);
});

test('a number that is part of the name stays there', () => {
  for (const name of [
    '7up',
    '7 up',
    '60W bulbs',
    '60 W bulbs',
    'WD 40',
    'WD-40',
    '3 in 1 tablets',
    'towels 40 x 60',
    '1.5L water',
    'Kleenex',
    'filtros nº4',
  ]) {
    assert.deepEqual(parseItems(name), [`1|${name}`]);
  }
});

test('a pasted list loses its headings, bullets, numbering and empty lines', () => {
  const pasted = '\ufeffKitchen:\n- 6 sponges\r\n\r\n• bleach\r\n3. 7up x2\n- [ ] milk, 2 jars jam\n';
  assert.deepEqual(parseItems(pasted), ['6|sponges', '1|bleach', '2|7up', '1|milk', '2|jars|jam']);
});

test('a pasted table loses its column headings and its total', () => {
  const expected = ['6|sponges', '2|rolls|bin bags'];
  assert.deepEqual(parseItems('Item\tQty\tUnit\nsponges\t6\nbin bags\t2\trolls\nTotal\t8'), expected);
  assert.deepEqual(
    parseItems('| Artikel | Menge |\n|---|--:|\n| sponges | 6 |\n| bin bags | 2 rolls |'),
    expected,
  );
});

test('a pasted table loses its title rows', () => {
  assert.deepEqual(parseItems('Harbour Loft, week 12\t\t\nJanuary 2027\t\t\nItem\tQty\nsponges\t6'), [
    '6|sponges',
  ]);
  assert.deepEqual(parseItems('Shopping list for Monday\t\nsponges\t6'), ['6|sponges']);
});

test('items above a pasted table are kept', () => {
  assert.deepEqual(parseItems('bleach\n2 door stops\nItem\tQty\nsponges\t6'), [
    '1|bleach',
    '2|door stops',
    '6|sponges',
  ]);
});

test('a unit after an empty quantity cell stays with its item', () => {
  assert.deepEqual(parseItems('bin bags\t\trolls'), ['1|rolls|bin bags']);
});

test('lines that are already ticked are not added', () => {
  assert.deepEqual(parseItems('- [x] milk\n☑ jam\n- [ ] bleach'), ['1|bleach']);
});

test('messages copied from a chat lose their time, sender and emphasis', () => {
  const pasted = '[09/01, 10:12] Inês: 6 sponges\n[1/9/27, 10:13:05 AM] Inês: *bleach* x2\n**milk**';
  assert.deepEqual(parseItems(pasted), ['6|sponges', '2|bleach', '1|milk']);
});

test('a negative, fractional or absurd quantity, or no name, is named with its line', () => {
  for (const line of [
    '-3 sponges',
    '0 sponges',
    '1.5 sponges',
    '1,5 sponges',
    '1/2 sponges',
    'sponges x-2',
    '99999 sponges',
    '1,000 sponges',
    '10 000 sponges',
  ]) {
    assert.deepEqual(parseShoppingList(`milk\n${line}`), {
      fault: 'Enter a whole number from 1 to 9999.',
      line,
    });
  }
  assert.match(parseShoppingList('½ kg sugar').fault, /whole number/);
  for (const typed of ['', '  ', '6', 'x6']) assert.match(parseShoppingList(typed).fault, /Say what to buy/);
  assert.match(parseShoppingList('milk\n'.repeat(101)).fault, /at most 100/);
});

test('each catalogue supply has a name in every language, which is read back as that supply alone', () => {
  for (const { id, names } of CATALOGUE) {
    for (const phrases of Object.values(SUPPLY_PHRASES)) assert.ok(phrases.names[id], id);
    for (const name of names)
      assert.equal(findSupply(parseShoppingList(`2 ${name}`).items[0].name)?.id, id, name);
  }
});

test('members read catalogue names and units in their own language, and other names as typed', () => {
  assert.equal(translateSupplyName('en', ' PAPEL  higienico'), 'Toilet paper');
  assert.equal(translateSupplyName('de', 'sponge'), 'Schwämme');
  assert.equal(translateSupplyName('ja', 'lejía'), 'Bleach');
  assert.equal(translateSupplyName('fr', 'Pastéis de nata'), 'Pastéis de nata');
  assert.equal(getNameKey('Pastéis de nata'), getNameKey('pasteis  denata'));
  assert.deepEqual(
    [translateUnit('en', 'rollos', 1), translateUnit('pt', 'box', 2), translateUnit('en', 'crates', 1)],
    ['roll', 'caixas', 'crates'],
  );
});

test('completions put the team’s own names first, and find the catalogue in any language', () => {
  assert.deepEqual(getCompletions('toi', ['Toile cirée'], 'en').slice(0, 2), ['Toile cirée', 'Toilet paper']);
  assert.deepEqual(getCompletions('papel hig', [], 'en'), ['Toilet paper']);
});

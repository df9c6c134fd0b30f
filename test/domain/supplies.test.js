import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createItemSnapshot } from '#domain/records/shopping-items.js';
import { applySupplyWrite } from '#domain/rules/supplies/index.js';
import { indexRecords, openLedger, SupplyError } from '#domain/rules/supplies/ledger.js';

const NAMES = ['Sponges', 'esponjas', 'Bleach', 'Fuses'];
const apartmentId = 'loft';
const idFrom = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
const everything = (book) => book.filterByApartment(apartmentId, Boolean);

/** Each gives a write's type, verb, id and values, from records that may be long out of date. */
const MOVES = [
  ({ id, name, n }) => ['stockItems', 'create', id, { apartmentId, name, quantity: n, minimum: 3 }],
  ({ stock, n }) =>
    stock && ['stockItems', 'edit', stock.id, { quantity: n - 1, seenDelivered: stock.delivered }],
  ({ stock, n }) => stock && ['stockItems', 'edit', stock.id, { minimum: n }],
  ({ stock, name }) => stock && ['stockItems', 'edit', stock.id, { name }],
  ({ stock }) => stock && ['stockItems', 'suggest', stock.id, {}],
  ({ stock }) => stock && ['stockItems', 'remove', stock.id],
  ({ id, name, n }) => ['shoppingItems', 'create', id, { apartmentId, name, quantity: n }],
  ({ item, id }) =>
    item && ['shoppingItems', 'edit', item.id, { done: true, seen: createItemSnapshot(item, id) }],
  ({ item }) => item && ['shoppingItems', 'edit', item.id, { done: false }],
  ({ item, id }) =>
    item && ['shoppingItems', 'edit', item.id, { stocked: true, seen: createItemSnapshot(item, id) }],
  ({ item, id, n }) =>
    item && ['shoppingItems', 'edit', item.id, { quantity: n, seen: createItemSnapshot(item, id) }],
  ({ item, name }) => item && ['shoppingItems', 'edit', item.id, { name }],
  ({ item, id, n }) =>
    item && [
      'shoppingItems',
      'buy-part',
      item.id,
      { quantity: n, partId: id, seen: createItemSnapshot(item) },
    ],
  ({ item }) => item && ['shoppingItems', 'remove', item.id],
];

function attempt(ledger, write) {
  const snapshot = () => ({ stock: everything(ledger.stockItems), items: everything(ledger.shoppingItems) });
  const before = snapshot();
  try {
    applySupplyWrite(ledger, write);
  } catch (error) {
    if (!(error instanceof SupplyError)) throw error;
    assert.deepEqual(snapshot(), before);
  }
  return snapshot();
}

test('a write laid over its own result changes nothing, and no write breaks what the database insists on', () => {
  const step = fc.record({
    move: fc.nat(MOVES.length - 1),
    pick: fc.nat(99),
    name: fc.constantFrom(...NAMES),
    n: fc.integer({ min: 1, max: 7 }),
  });
  const property = fc.property(fc.array(step, { maxLength: 50, size: 'max' }), (steps) => {
    const ledger = openLedger(indexRecords([]), indexRecords([]));
    const known = { stockItems: new Set(), shoppingItems: new Set() };
    steps.forEach(({ move, pick, ...rest }, index) => {
      const [stock, item] = Object.values(known).map((records) => [...records][pick % records.size]);
      const [type, verb, id, values] = MOVES[move]({ stock, item, id: idFrom(index), ...rest }) ?? [];
      if (!type) return;
      const write = { type, verb, id, values, memberId: 'ines', at: new Date(index * 1000).toISOString() };
      const once = attempt(ledger, write);
      assert.deepEqual(attempt(ledger, write), once);

      const suggested = once.items
        .filter((each) => each.suggested && !each.done)
        .map((each) => each.stockItemId);
      assert.equal(new Set(suggested).size, suggested.length);
      assert.ok(once.items.every(({ quantity, done, stocked }) => quantity > 0 && (done || !stocked)));
      assert.ok(once.stock.every(({ quantity }) => quantity >= 0));

      if (verb === 'create') known[type].add({ unit: '', delivered: 0, ...values, id });
      once.stock.forEach((record) => known.stockItems.add(record));
      once.items.forEach((record) => known.shoppingItems.add(record));
    });
  });
  fc.assert(property, { seed: 5, numRuns: 300 });
});

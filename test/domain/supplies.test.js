import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createItemSnapshot } from '#domain/records/shopping-items.js';
import { applySupplyWrite } from '#domain/rules/supplies/index.js';
import { indexRecords, openLedger, SupplyError } from '#domain/rules/supplies/ledger.js';

const NAMES = ['Sponges', 'esponjas', 'Bleach', 'Fuses'];
const apartmentId = 'loft';
const createId = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
const listRecords = (overlay) => overlay.filterByApartment(apartmentId, Boolean);

/** Each gives a write's type, verb, id and values, from records that may be long out of date. */
const WRITE_BUILDERS = [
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

function applyWrite(ledger, write) {
  const takeSnapshot = () => ({
    stock: listRecords(ledger.stockItems),
    items: listRecords(ledger.shoppingItems),
  });
  const before = takeSnapshot();
  try {
    applySupplyWrite(ledger, write);
  } catch (error) {
    if (!(error instanceof SupplyError)) throw error;
    assert.deepEqual(takeSnapshot(), before);
  }
  return takeSnapshot();
}

test('a write laid over its own result changes nothing, and no write breaks what the database insists on', () => {
  const step = fc.record({
    builderIndex: fc.nat(WRITE_BUILDERS.length - 1),
    recordIndex: fc.nat(99),
    name: fc.constantFrom(...NAMES),
    n: fc.integer({ min: 1, max: 7 }),
  });
  const property = fc.property(fc.array(step, { maxLength: 50, size: 'max' }), (steps) => {
    const ledger = openLedger(indexRecords([]), indexRecords([]));
    const known = { stockItems: new Set(), shoppingItems: new Set() };
    steps.forEach(({ builderIndex, recordIndex, ...rest }, index) => {
      const [stock, item] = Object.values(known).map((records) => [...records][recordIndex % records.size]);
      const [type, verb, id, values] =
        WRITE_BUILDERS[builderIndex]({ stock, item, id: createId(index), ...rest }) ?? [];
      if (!type) return;
      const write = { type, verb, id, values, memberId: 'ines', at: new Date(index * 1000).toISOString() };
      const result = applyWrite(ledger, write);
      assert.deepEqual(applyWrite(ledger, write), result);

      const suggested = result.items
        .filter((each) => each.suggested && !each.done)
        .map((each) => each.stockItemId);
      assert.equal(new Set(suggested).size, suggested.length);
      assert.ok(result.items.every(({ quantity, done, stocked }) => quantity > 0 && (done || !stocked)));
      assert.ok(result.stock.every(({ quantity }) => quantity >= 0));

      if (verb === 'create') known[type].add({ unit: '', delivered: 0, ...values, id });
      result.stock.forEach((record) => known.stockItems.add(record));
      result.items.forEach((record) => known.shoppingItems.add(record));
    });
  });
  fc.assert(property, { seed: 5, numRuns: 300 });
});

function listOpenAmounts(additions) {
  const ledger = openLedger(indexRecords([]), indexRecords([]));
  additions.forEach((fields, index) => {
    const values = { apartmentId, name: 'Toilet paper', ...fields };
    applySupplyWrite(ledger, { type: 'shoppingItems', verb: 'create', id: createId(index), values });
  });
  return listRecords(ledger.shoppingItems).map(({ quantity, unit }) => `${quantity} ${unit}`.trim());
}

test('a quantity without a unit is not added to one with a unit', () => {
  assert.deepEqual(listOpenAmounts([{ quantity: 12 }, { quantity: 2, unit: 'packs' }]), ['12', '2 packs']);
});

test('a bare name adds one of the unit that is already listed', () => {
  assert.deepEqual(listOpenAmounts([{ quantity: 2, unit: 'packs' }, {}]), ['3 packs']);
});

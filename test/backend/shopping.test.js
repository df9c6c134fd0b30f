import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createItemSnapshot } from '#domain/records/shopping-items.js';
import { getSharedServer } from '../support/shared-server.js';
import { newShop } from '../support/supplies.js';
import { addApartment, loadAll, newOwner } from '../support/workspace.js';

const server = await getSharedServer();

const tickOf = (item) => ({ done: true, seen: createItemSnapshot(item, randomUUID()) });

test('adding what is open for that apartment raises it once, in any spelling or language', async () => {
  const { shelve, add, list } = await newShop(server);
  const stock = await shelve({ name: 'Toilet paper', unit: 'rolls' });
  const first = await add({ name: 'Toilet paper', quantity: 2 });
  const again = { id: randomUUID(), name: ' PAPEL  higienico', quantity: 3, urgent: true };
  await add(again);
  const { id, stockItemId, urgent } = await add(again);
  assert.deepEqual([id, stockItemId, urgent], [first.id, stock.id, true]);

  await add({ name: 'Toilet paper', apartmentId: null });
  await add({ name: 'Toilet paper', quantity: 2, unit: 'packs' });
  assert.deepEqual(await list(), ['open 1 Toilet paper', 'open 2 Toilet paper', 'open 5 Toilet paper']);
});

test('queued edits to an item that was merged reach its own share', async () => {
  const { owner, shelve, add, editItem, list, countOf } = await newShop(server);
  const stock = await shelve();
  await add({ quantity: 3 });
  const [bought, removed, renamed] = [1, 2, 3].map(() => ({ id: randomUUID(), quantity: 2 }));
  for (const item of [bought, removed, renamed]) await add(item);
  await editItem(bought, { quantity: 4 });
  assert.deepEqual(await list(), ['open 11 Sponges']);

  await owner.delete(`/shopping-items/${removed.id}`);
  await editItem(renamed, { name: 'Scourers' });
  await editItem(bought, { done: true });
  await editItem(bought, { stocked: true });
  assert.deepEqual(await list(), ['open 2 Scourers', 'open 3 Sponges', 'stocked 4 Sponges']);
  assert.equal(await countOf(stock), 7);
});

test('a tick buys what its author saw, even if it was raised or removed meanwhile', async () => {
  const { owner, add, editItem, list } = await newShop(server);
  const [sponges, bleach] = [await add({ quantity: 6 }), await add({ name: 'Bleach' })];
  await add({ quantity: 3 });
  await owner.delete(`/shopping-items/${bleach.id}`);
  for (const item of [sponges, bleach]) await editItem(item, tickOf(item));
  assert.deepEqual(await list(), ['bought 1 Bleach', 'bought 6 Sponges', 'open 3 Sponges']);
});

test('buying part splits off a bought row, and undoing that joins them again', async () => {
  const { owner, add, editItem, list } = await newShop(server);
  const { id } = await add({ quantity: 10 });
  const part = await owner.post(`/shopping-items/${id}/buy-part`, { quantity: 4 });
  assert.equal(part.doneBy, owner.memberId);
  assert.deepEqual(await list(), ['bought 4 Sponges', 'open 6 Sponges']);
  await editItem(part, { done: false });
  assert.deepEqual(await list(), ['open 10 Sponges']);
});

test('an item with no stock of its name ends at bought', async () => {
  const { add, editItem } = await newShop(server);
  const item = await editItem(await add(), { done: true });
  await assert.rejects(editItem(item, { stocked: true }), /409.*not part of an apartment’s stock/);
});

test('a provider has the stock and items of their apartments and the team’s, and a stranger has none', async () => {
  const { owner, shelve, add, list, newProvider } = await newShop(server);
  const [provider, stranger] = [await newProvider(), await newOwner(server)];
  const { id: apartmentId } = await addApartment(owner, { name: 'Tile House' });
  const [own, stock] = [await shelve({ quantity: 0 }), await shelve({ apartmentId })];
  const item = await add({ name: 'Wine', apartmentId });
  await add({ name: 'Bleach', apartmentId: null });

  assert.deepEqual(await list(provider), ['open 1 Bleach', 'open 4 Sponges']);
  assert.deepEqual(
    (await loadAll(provider)).stockItems.map(({ id }) => id),
    [own.id],
  );
  assert.deepEqual(await list(stranger), []);
  const writes = [
    ['PATCH', `/stock-items/${stock.id}`, { quantity: 0 }],
    ['DELETE', `/stock-items/${stock.id}`],
    ['POST', '/stock-items', { apartmentId, name: 'Milk' }],
    ['POST', '/shopping-items', { apartmentId, name: 'Wine' }],
    ['POST', '/shopping-items', { stockItemId: stock.id, name: 'Sponges' }],
    ['PATCH', `/shopping-items/${item.id}`, tickOf(item)],
  ];
  for (const member of [provider, stranger]) {
    for (const write of writes)
      assert.match(String((await member.call(...write)).status), /^40[0349]$/, write[1]);
  }
  assert.deepEqual(await list(), ['open 1 Bleach', 'open 1 Wine', 'open 4 Sponges']);
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { getSharedServer } from '../support/shared-server.js';
import { newShop } from '../support/supplies.js';
import { loadAll } from '../support/workspace.js';

const server = await getSharedServer();

const ago = (ms) => new Date(server.clock.now() - ms).toISOString();

test('a low item has one suggestion, which follows its count and leaves when that recovers', async () => {
  const { shelve, editStock, list } = await newShop(server);
  const stock = await shelve();
  const steps = [
    [{ quantity: 2 }, []],
    [{ quantity: 1 }, ['open 3 Sponges']],
    [{ quantity: 0 }, ['open 4 Sponges']],
    [{ target: 10, name: 'Scourers' }, ['open 10 Scourers']],
    [{ quantity: 2 }, []],
    [{ minimum: 5 }, ['open 8 Scourers']],
  ];
  for (const [edit, expected] of steps) {
    await editStock(stock, edit);
    assert.deepEqual(await list(), expected, JSON.stringify(edit));
  }
});

test('a dismissed suggestion stays away until one tap adds it again, and an edited one stays', async () => {
  const { owner, shelve, editStock, editItem, items, list } = await newShop(server);
  const stock = await shelve({ quantity: 1 });
  await owner.delete(`/shopping-items/${(await items())[0].id}`);
  await editStock(stock, { quantity: 0 });
  assert.deepEqual(await list(), []);
  await Promise.all([1, 2].map(() => owner.post(`/stock-items/${stock.id}/suggest`, {})));
  assert.deepEqual(await list(), ['open 4 Sponges']);
  await editItem((await items())[0], { quantity: 12 });
  await editStock(stock, { quantity: 9 });
  assert.deepEqual(await list(), ['open 12 Sponges']);
});

test('twenty writers at once make one suggestion, and the database refuses a second', async () => {
  const { shelve, editStock, items } = await newShop(server);
  const stock = await shelve({ quantity: 30, minimum: 25 });
  await Promise.all(Array.from({ length: 20 }, (_, quantity) => editStock(stock, { quantity })));
  assert.deepEqual(
    (await items()).map(({ stockItemId }) => stockItemId),
    [stock.id],
  );
  const copy = `insert into shopping_items (id, workspace_id, stock_item_id, name, suggested)
    select gen_random_uuid(), workspace_id, id, name, true from stock_items where id = $1`;
  await assert.rejects(server.db.owner.query(copy, [stock.id]), { constraint: 'one_open_suggestion' });
});

test('a purchase is put in stock exactly once, with no second suggestion until then', async () => {
  const { shelve, editStock, editItem, items, list, countOf } = await newShop(server);
  const stock = await shelve({ quantity: 1 });
  const [item] = await items();
  await editItem(item, { done: true });
  await editStock(stock, { quantity: 0, minimum: 4 });
  assert.deepEqual(await list(), ['bought 3 Sponges']);
  await Promise.all(Array.from({ length: 20 }, () => editItem(item, { stocked: true })));
  assert.equal(await countOf(stock), 3);
  assert.deepEqual(await list(), ['open 5 Sponges', 'stocked 3 Sponges']);
  await assert.rejects(editItem(item, { done: false }), /409.*in stock already/);
});

test('a bought suggestion counts as put away when the count recovers', async () => {
  const { shelve, editStock, editItem, items, list, countOf } = await newShop(server);
  const stock = await shelve({ quantity: 1 });
  const item = await editItem((await items())[0], { done: true });
  await editStock(stock, { quantity: 4 });
  assert.deepEqual(await list(), ['stocked 3 Sponges']);
  await editItem(item, { stocked: true });
  assert.equal(await countOf(stock), 4);
});

test('the later count wins, and does not erase a delivery that its author had not seen', async () => {
  const { shelve, add, editStock, editItem } = await newShop(server);
  const stock = await shelve({ quantity: 10 });
  const count = async (edit) => (await editStock(stock, edit)).quantity;
  await editItem(await add({ quantity: 6 }), { done: true, stocked: true });
  assert.equal(await count({ quantity: 9, changedAt: ago(60_000) }), 15);
  assert.equal(await count({ quantity: 8, seenDelivered: 0 }), 14);
  assert.equal(await count({ quantity: 13, seenDelivered: 6 }), 13);
  assert.equal(await count({ quantity: 2, seenDelivered: 6, changedAt: ago(30_000) }), 13);
});

test('the history tells who counted, with a run of taps as one line', async () => {
  const { shelve, newProvider } = await newShop(server);
  const [{ id }, provider] = [await shelve(), await newProvider()];
  for (const quantity of [4, 5, 6]) await provider.patch(`/stock-items/${id}`, { quantity });
  const { history, countedBy, updatedBy } = await provider.get(`/stock-items/${id}`);
  assert.deepEqual(
    history.map(({ kind, from, to }) => `${kind} ${from} ${to}`),
    ['count 3 6', 'start 3 3'],
  );
  assert.deepEqual([countedBy, updatedBy], [provider.memberId, provider.memberId]);
});

test('a shelf that two people set up is one item, which takes the counts of both', async () => {
  const { owner, shelve, editStock } = await newShop(server);
  const first = await shelve();
  const id = randomUUID();
  assert.equal((await shelve({ id, name: 'esponjas', quantity: 9, assumed: true })).quantity, 3);
  await editStock({ id }, { quantity: 7 });
  assert.deepEqual(
    (await loadAll(owner)).stockItems.map((stock) => [stock.id, stock.quantity]),
    [[first.id, 7]],
  );
});

test('removing a stock item takes its untouched suggestion along and leaves what people added', async () => {
  const { owner, shelve, add, list } = await newShop(server);
  await add({ name: 'Bleach' });
  for (const name of ['Sponges', 'Bleach'])
    await owner.delete(`/stock-items/${(await shelve({ name, quantity: 0 })).id}`);
  assert.deepEqual(await list(), ['open 1 Bleach']);
});

test('a negative, fractional or absurd count, or an empty name, is refused with the reason', async () => {
  const { shelve, editStock, countOf } = await newShop(server);
  const stock = await shelve();
  for (const quantity of [-1, 1.5, 1e9, 'many']) {
    await assert.rejects(editStock(stock, { quantity }), /400.*whole number from 0 to 9999/);
  }
  await assert.rejects(shelve({ name: ' ' }), /400.*Give the item a name/);
  assert.equal(await countOf(stock), 3);
});

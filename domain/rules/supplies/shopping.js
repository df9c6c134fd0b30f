import { defineText } from '../../locales/texts.js';
import { mustResolve, SupplyFault } from './ledger.js';
import { capped } from './levels.js';
import { linked, newItem, putOpen } from './open-items.js';
import { deliver } from './stock.js';
import { isUntouched, reserveId } from './suggestions.js';

export const IN_STOCK = defineText('This is in stock already. Change the count there instead.');
const NO_SHELF = defineText('This is not part of an apartment’s stock.');

const asBought = (item, { memberId, at }) => ({ ...item, done: true, doneBy: memberId, doneAt: at });

/** The item less a quantity, and no longer answering to `id`. */
function less(item, quantity, id) {
  const { [id]: share, ...merged } = item.merged;
  return { ...item, quantity: item.quantity - quantity, merged, touched: true };
}

/** Buys some of an open item as a row with this `id`. The rest stays open. */
function splitOff({ shoppingItems: list }, item, id, quantity, write) {
  if (quantity >= item.quantity) {
    list.put(asBought({ ...item, quantity, merged: { ...item.merged, [id]: quantity } }, write));
    return;
  }
  list.put(less(item, quantity, id));
  list.put(asBought({ ...item, id, quantity, merged: {}, touched: true }, write));
}

/** A tick buys what its author saw. What others had added meanwhile stays open. */
function tick(ledger, item, write) {
  const { id, values } = write;
  const quantity = values.seen?.quantity ?? item.merged[id] ?? item.quantity;
  if (id !== item.id) return splitOff(ledger, item, id, quantity, write);
  const hasRest = quantity < item.quantity && !isUntouched(item);
  ledger.shoppingItems.put(asBought({ ...item, quantity, merged: hasRest ? {} : item.merged }, write));
  if (hasRest) ledger.shoppingItems.put({ ...less(item, quantity), id: values.seen.restId });
}

function changeFields(ledger, item, fields, { id, values: { seen } }) {
  let next = { ...item, ...fields, touched: true };
  if (id !== item.id && fields.quantity) {
    // Its author meant their own share, not the total that it became part of.
    const isSettled = item.done || fields.quantity === item.merged[id];
    const raise = isSettled ? 0 : fields.quantity - (seen?.quantity ?? item.merged[id]);
    next.quantity = capped(Math.max(1, item.quantity + raise));
    next.merged = { ...item.merged, [id]: fields.quantity };
  }
  const isOtherThing = ['name', 'unit', 'apartmentId'].some((field) => next[field] !== item[field]);
  if (isOtherThing && id !== item.id && !item.done && item.merged[id] < item.quantity) {
    ledger.shoppingItems.put(less(item, item.merged[id], id));
    next = { ...next, id, quantity: next.merged[id], merged: {}, suggested: false };
  }
  if (isOtherThing) next = linked(ledger, next);
  if (next.done) ledger.shoppingItems.put(next);
  else putOpen(ledger, next);
}

function refuseIfFinal(item, values) {
  const undoes = ['done', 'stocked', 'quantity', 'apartmentId'].some(
    (field) => field in values && values[field] !== item[field],
  );
  if (item.stocked && undoes) throw new SupplyFault('conflict', IN_STOCK);
  if (values.stocked && !item.stocked && !item.stockItemId) throw new SupplyFault('conflict', NO_SHELF);
}

/** It left the list while someone was in the shop, and they have bought it all the same. */
function restoreAsBought(ledger, { restId, ...seen }, write) {
  const item = asBought(linked(ledger, newItem({ ...seen, id: write.id }, write)), write);
  reserveId(ledger, ledger.shoppingItems.put(item));
}

function edit(ledger, write) {
  const { done, stocked, seen, ...fields } = write.values;
  const item = () => mustResolve(ledger.shoppingItems, write.id);
  if (done && seen && !ledger.shoppingItems.resolve(write.id)) restoreAsBought(ledger, seen, write);
  refuseIfFinal(item(), write.values);

  if (Object.keys(fields).length > 0) changeFields(ledger, item(), fields, write);
  if ((done || stocked) && !item().done) tick(ledger, item(), write);
  if (stocked && !item().stocked && item().stockItemId) deliver(ledger, item(), write);
  if (done === false && item().done && !item().stocked) {
    putOpen(ledger, linked(ledger, { ...item(), done, doneBy: null, doneAt: null, cleared: false }));
  }
}

function create(ledger, write) {
  const { id, values } = write;
  if (ledger.shoppingItems.resolve(id)) return;
  const { done, stocked, seen, stockItemId, ...fields } = values;
  const stock = stockItemId && mustResolve(ledger.stockItems, stockItemId);
  const shelf = stock && { name: stock.name, apartmentId: stock.apartmentId };
  const item = linked(ledger, newItem({ ...fields, ...shelf, id }, write));
  if (done) ledger.shoppingItems.put(asBought(item, write));
  else putOpen(ledger, item);
}

/** Removing what was merged into another item takes back only its own share. */
function remove({ shoppingItems: list }, { id }) {
  const item = mustResolve(list, id);
  const share = item.done ? 0 : item.merged[id];
  if (id !== item.id && share < item.quantity) list.put(less(item, share, id));
  else list.drop(item);
}

function buyPart(ledger, write) {
  const { partId: id, quantity, seen } = write.values;
  if (ledger.shoppingItems.resolve(id)) return;
  const item = ledger.shoppingItems.resolve(write.id);
  if (item && !item.done) splitOff(ledger, item, id, quantity, write);
  else if (seen) restoreAsBought(ledger, { ...seen, quantity }, { ...write, id });
  else throw new SupplyFault(item ? 'conflict' : 'missing', defineText('This has been bought already.'));
}

export const SHOPPING_WRITES = { create, edit, remove, 'buy-part': buyPart };

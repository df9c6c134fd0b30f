import { defineText } from '../../locales/texts.js';
import { resolveOrThrow, SupplyError } from './ledger.js';
import { capQuantity } from './levels.js';
import { linkToStock, createItem, putOpenItem } from './open-items.js';
import { deliverPurchase } from './stock.js';
import { isUntouched, reserveSuggestionId } from './suggestions.js';

export const ALREADY_IN_STOCK = defineText('This is in stock already. Change the count there instead.');
const NOT_A_STOCK_ITEM = defineText('This is not part of an apartment’s stock.');

const markBought = (item, { memberId, at }) => ({ ...item, done: true, doneBy: memberId, doneAt: at });

/** `item` reduced by `quantity`, and without the merged share `id`. */
function subtractQuantity(item, quantity, id) {
  const { [id]: share, ...merged } = item.merged;
  return { ...item, quantity: item.quantity - quantity, merged, touched: true };
}

/** Buys some of an open item as a row with this `id`. The rest stays open. */
function splitPurchase({ shoppingItems: list }, item, id, quantity, write) {
  if (quantity >= item.quantity) {
    list.put(markBought({ ...item, quantity, merged: { ...item.merged, [id]: quantity } }, write));
    return;
  }
  list.put(subtractQuantity(item, quantity, id));
  list.put(markBought({ ...item, id, quantity, merged: {}, touched: true }, write));
}

/** A tick buys what its author saw. What others had added meanwhile stays open. */
function tickItem(ledger, item, write) {
  const { id, values } = write;
  const quantity = values.seen?.quantity ?? item.merged[id] ?? item.quantity;
  if (id !== item.id) return splitPurchase(ledger, item, id, quantity, write);
  const hasRemainder = quantity < item.quantity && !isUntouched(item);
  ledger.shoppingItems.put(markBought({ ...item, quantity, merged: hasRemainder ? {} : item.merged }, write));
  if (hasRemainder) ledger.shoppingItems.put({ ...subtractQuantity(item, quantity), id: values.seen.restId });
}

function changeFields(ledger, item, fields, { id, values: { seen } }) {
  let next = { ...item, ...fields, touched: true };
  if (id !== item.id && fields.quantity) {
    // Its author meant their own share, not the total that it became part of.
    const isSettled = item.done || fields.quantity === item.merged[id];
    const delta = isSettled ? 0 : fields.quantity - (seen?.quantity ?? item.merged[id]);
    next.quantity = capQuantity(Math.max(1, item.quantity + delta));
    next.merged = { ...item.merged, [id]: fields.quantity };
  }
  const changesIdentity = ['name', 'unit', 'apartmentId'].some((field) => next[field] !== item[field]);
  if (changesIdentity && id !== item.id && !item.done && item.merged[id] < item.quantity) {
    ledger.shoppingItems.put(subtractQuantity(item, item.merged[id], id));
    next = { ...next, id, quantity: next.merged[id], merged: {}, suggested: false };
  }
  if (changesIdentity) next = linkToStock(ledger, next);
  if (next.done) ledger.shoppingItems.put(next);
  else putOpenItem(ledger, next);
}

function refuseIfFinal(item, values) {
  const undoes = ['done', 'stocked', 'quantity', 'apartmentId'].some(
    (field) => field in values && values[field] !== item[field],
  );
  if (item.stocked && undoes) throw new SupplyError('conflict', ALREADY_IN_STOCK);
  if (values.stocked && !item.stocked && !item.stockItemId)
    throw new SupplyError('conflict', NOT_A_STOCK_ITEM);
}

/** Recreates, as bought, an item that was removed while its buyer was offline. */
function restorePurchase(ledger, { restId, ...seen }, write) {
  const item = markBought(linkToStock(ledger, createItem({ ...seen, id: write.id }, write)), write);
  reserveSuggestionId(ledger, ledger.shoppingItems.put(item));
}

function editItem(ledger, write) {
  const { done, stocked, seen, ...fields } = write.values;
  const item = () => resolveOrThrow(ledger.shoppingItems, write.id);
  if (done && seen && !ledger.shoppingItems.resolve(write.id)) restorePurchase(ledger, seen, write);
  refuseIfFinal(item(), write.values);

  if (Object.keys(fields).length > 0) changeFields(ledger, item(), fields, write);
  if ((done || stocked) && !item().done) tickItem(ledger, item(), write);
  if (stocked && !item().stocked && item().stockItemId) deliverPurchase(ledger, item(), write);
  if (done === false && item().done && !item().stocked) {
    putOpenItem(ledger, linkToStock(ledger, { ...item(), done, doneBy: null, doneAt: null, cleared: false }));
  }
}

function addItem(ledger, write) {
  const { id, values } = write;
  if (ledger.shoppingItems.resolve(id)) return;
  const { done, stocked, seen, stockItemId, ...fields } = values;
  const stock = stockItemId && resolveOrThrow(ledger.stockItems, stockItemId);
  const stockFields = stock && { name: stock.name, apartmentId: stock.apartmentId };
  const item = linkToStock(ledger, createItem({ ...fields, ...stockFields, id }, write));
  if (done) ledger.shoppingItems.put(markBought(item, write));
  else putOpenItem(ledger, item);
}

/** Removing what was merged into another item takes back only its own share. */
function removeItem({ shoppingItems: list }, { id }) {
  const item = resolveOrThrow(list, id);
  const share = item.done ? 0 : item.merged[id];
  if (id !== item.id && share < item.quantity) list.put(subtractQuantity(item, share, id));
  else list.drop(item);
}

function buyPart(ledger, write) {
  const { partId: id, quantity, seen } = write.values;
  if (ledger.shoppingItems.resolve(id)) return;
  const item = ledger.shoppingItems.resolve(write.id);
  if (item && !item.done) splitPurchase(ledger, item, id, quantity, write);
  else if (seen) restorePurchase(ledger, { ...seen, quantity }, { ...write, id });
  else throw new SupplyError(item ? 'conflict' : 'missing', defineText('This has been bought already.'));
}

export const SHOPPING_WRITES = { create: addItem, edit: editItem, remove: removeItem, 'buy-part': buyPart };

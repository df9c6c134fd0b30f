import { defineText } from '../../locales/texts.js';
import { stockItems } from '../../records/stock-items.js';
import { isSameSupply, getNameKey } from './catalogue.js';
import { resolveOrThrow, SupplyError } from './ledger.js';
import { capQuantity } from './levels.js';
import { putOpenItem } from './open-items.js';
import {
  updateSuggestions,
  isUntouched,
  getPendingItems,
  markStockedIfRecovered,
  suggestRefill,
} from './suggestions.js';

export const NAME_TAKEN = defineText('This apartment has that in its stock already.');

const HISTORY_LENGTH = 10;
// One person's taps within this time are one count.
const COUNT_SESSION_MS = 5 * 60_000;

function setQuantity(stock, to, kind, { memberId, at }) {
  const [last, ...earlier] = stock.history;
  const continuesCount =
    kind === 'count' &&
    last?.kind === kind &&
    last.memberId === memberId &&
    Date.parse(at) - Date.parse(last.at) < COUNT_SESSION_MS;
  const entry = { kind, memberId, at, from: continuesCount ? last.from : stock.quantity, to };
  const history = [entry, ...(continuesCount ? earlier : stock.history)].slice(0, HISTORY_LENGTH);
  const countStamps = kind !== 'delivery' && { countedBy: memberId, countedAt: at };
  return { ...stock, quantity: to, history, updatedBy: memberId, ...countStamps };
}

/** The delivered quantity that a count's author had not seen. Without `seenDelivered`, timestamps decide. */
function getUnseenQuantity(stock, { values: { seenDelivered }, at }) {
  if (seenDelivered !== undefined) return Math.max(0, stock.delivered - seenDelivered);
  const later = stock.history.filter((entry) => entry.kind === 'delivery' && entry.at > at);
  return later.reduce((sum, { from, to }) => sum + to - from, 0);
}

const findDuplicate = (ledger, { id, apartmentId, name }) =>
  ledger.stockItems.filterByApartment(
    apartmentId,
    (other) => other.id !== id && getNameKey(other.name) === getNameKey(name),
  )[0];

/** Links open items of the same name to `stock`, and gives all linked items its name and unit. */
function relinkShoppingItems(ledger, stock) {
  const { id: stockItemId, name, unit } = stock;
  const unlinkedItems = ledger.shoppingItems.filterByApartment(
    stock.apartmentId,
    (item) => !item.done && !item.stockItemId && isSameSupply(item, stock),
  );
  for (const { id } of [...unlinkedItems, ...getPendingItems(ledger, stock)]) {
    const item = ledger.shoppingItems.get(id);
    const linkedItem = { ...item, stockItemId, name, unit: item.suggested ? unit : item.unit || unit };
    if (item.done) ledger.shoppingItems.put(linkedItem);
    else putOpenItem(ledger, linkedItem);
  }
}

function editStock(ledger, write) {
  const before = resolveOrThrow(ledger.stockItems, write.id);
  const { quantity, seenDelivered, ...fields } = write.values;
  let stock = { ...before, ...fields, updatedBy: write.memberId };
  if (fields.name && findDuplicate(ledger, stock)) throw new SupplyError('conflict', NAME_TAKEN);
  if (quantity !== undefined) {
    stock = setQuantity(stock, capQuantity(quantity + getUnseenQuantity(before, write)), 'count', write);
  }
  ledger.stockItems.put(stock);
  if (stock.name !== before.name || stock.unit !== before.unit) relinkShoppingItems(ledger, stock);
  markStockedIfRecovered(ledger, before, stock);
  updateSuggestions(ledger, before, stock, write);
}

function addStock(ledger, write) {
  const { id, memberId, at } = write;
  if (ledger.stockItems.resolve(id)) return;
  const { assumed, ...values } = write.values;
  const newStock = { ...stockItems.defaults, ...values, id, createdAt: at, updatedBy: memberId };

  // Two devices created the same stock item concurrently.
  const duplicate = findDuplicate(ledger, newStock);
  if (duplicate) {
    ledger.stockItems.put({ ...duplicate, merged: { ...duplicate.merged, [id]: newStock.quantity } });
    if (!assumed) editStock(ledger, { ...write, values: { ...values, name: duplicate.name } });
    return;
  }
  const stock = ledger.stockItems.put(
    assumed ? newStock : setQuantity(newStock, newStock.quantity, 'start', write),
  );
  relinkShoppingItems(ledger, stock);
  updateSuggestions(ledger, null, stock, write);
}

function removeStock(ledger, { id }) {
  const stock = resolveOrThrow(ledger.stockItems, id);
  for (const item of getPendingItems(ledger, stock)) {
    if (isUntouched(item)) ledger.shoppingItems.drop(item);
    else ledger.shoppingItems.put({ ...item, stockItemId: null, suggested: false });
  }
  ledger.stockItems.drop(stock);
}

/** Adds a purchase to its stock item. If that is still low, the remainder is suggested. */
export function deliverPurchase(ledger, item, write) {
  const before = ledger.stockItems.get(item.stockItemId);
  ledger.shoppingItems.put({ ...item, stocked: true });
  const stock = ledger.stockItems.put({
    ...setQuantity(before, capQuantity(before.quantity + item.quantity), 'delivery', write),
    delivered: before.delivered + item.quantity,
  });
  updateSuggestions(ledger, null, stock, write);
}

export const STOCK_WRITES = {
  create: addStock,
  edit: editStock,
  remove: removeStock,
  suggest: (ledger, write) => suggestRefill(ledger, resolveOrThrow(ledger.stockItems, write.id), write),
};

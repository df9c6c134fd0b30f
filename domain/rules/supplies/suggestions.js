import { isLow, isOnItsWay, getRefillQuantity } from './levels.js';
import { createItem } from './open-items.js';

// A suggestion's id is derived from its stock item's id and `suggestionCount`, so a device that computes one
// offline and the server arrive at the same id.
const ID_PREFIX_LENGTH = 8;
const parseIdPrefix = (id) => parseInt(id.slice(0, ID_PREFIX_LENGTH), 16);
const getSuggestionId = (stockId, number) =>
  ((parseIdPrefix(stockId) + number) >>> 0).toString(16).padStart(ID_PREFIX_LENGTH, '0') +
  stockId.slice(ID_PREFIX_LENGTH);

/** Keeps a later suggestion from taking the id of one that only a device had made. */
export function reserveSuggestionId({ stockItems }, item) {
  const [stock] = stockItems.filterByApartment(item.apartmentId, ({ id }) =>
    id.endsWith(item.id.slice(ID_PREFIX_LENGTH)),
  );
  const number = stock && (parseIdPrefix(item.id) - parseIdPrefix(stock.id)) | 0;
  if (number > stock?.suggestionCount) stockItems.put({ ...stock, suggestionCount: number });
}

/** The shopping items of `stock` that are open, or bought and not yet stocked. */
export const getPendingItems = (ledger, stock) =>
  ledger.shoppingItems.filterByApartment(
    stock.apartmentId,
    (item) => item.stockItemId === stock.id && !item.stocked,
  );

export const isUntouched = (item) => item.suggested && !item.touched && !item.done;

/** Lists a low item, unless it is open or on its way already. */
export function suggestRefill(ledger, stock, write) {
  if (!isLow(stock) || getPendingItems(ledger, stock).length > 0) return;
  const { id: stockItemId, apartmentId, name, unit } = stock;
  const suggestionCount = stock.suggestionCount + 1;
  const id = getSuggestionId(stockItemId, suggestionCount);
  ledger.stockItems.put({ ...stock, suggestionCount });
  ledger.shoppingItems.put(
    createItem(
      { id, stockItemId, apartmentId, name, unit, quantity: getRefillQuantity(stock), suggested: true },
      write,
    ),
  );
}

/** Brings the list in line with a stock item's new level. One that was low already is not suggested again. */
export function updateSuggestions(ledger, before, stock, write) {
  for (const item of getPendingItems(ledger, stock).filter(isUntouched)) {
    if (!isLow(stock)) ledger.shoppingItems.drop(item);
    else if (item.quantity !== getRefillQuantity(stock))
      ledger.shoppingItems.put({ ...item, quantity: getRefillQuantity(stock) });
  }
  if (!before || !isLow(before) || stock.minimum > before.minimum) suggestRefill(ledger, stock, write);
}

/** A count that rises to the minimum includes the bought suggestion, which must not be added again. */
export function markStockedIfRecovered(ledger, before, stock) {
  if (!isLow(before) || isLow(stock) || stock.quantity <= before.quantity) return;
  for (const item of getPendingItems(ledger, stock)) {
    if (item.suggested && isOnItsWay(item)) ledger.shoppingItems.put({ ...item, stocked: true });
  }
}

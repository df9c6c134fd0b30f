import { isLow, isOnItsWay, refillFor } from './levels.js';
import { newItem } from './open-items.js';

// A suggestion's id follows from its stock item's and from how many that has had. So a device can tick one that it
// worked out offline, and the server knows which is meant.
const HEAD = 8;
const headOf = (id) => parseInt(id.slice(0, HEAD), 16);
const suggestionId = (stockId, number) =>
  ((headOf(stockId) + number) >>> 0).toString(16).padStart(HEAD, '0') + stockId.slice(HEAD);

/** Keeps a later suggestion from taking the id of one that only a device had made. */
export function reserveId({ stockItems }, item) {
  const [stock] = stockItems.inApartment(item.apartmentId, ({ id }) => id.endsWith(item.id.slice(HEAD)));
  const number = stock && (headOf(item.id) - headOf(stock.id)) | 0;
  if (number > stock?.suggestionCount) stockItems.put({ ...stock, suggestionCount: number });
}

/** What is open or on its way for a stock item. */
export const pendingFor = (ledger, stock) =>
  ledger.shoppingItems.inApartment(
    stock.apartmentId,
    (item) => item.stockItemId === stock.id && !item.stocked,
  );

export const isUntouched = (item) => item.suggested && !item.touched && !item.done;

/** Lists a low item, unless it is open or on its way already. */
export function suggest(ledger, stock, write) {
  if (!isLow(stock) || pendingFor(ledger, stock).length > 0) return;
  const { id: stockItemId, apartmentId, name, unit } = stock;
  const suggestionCount = stock.suggestionCount + 1;
  const id = suggestionId(stockItemId, suggestionCount);
  ledger.stockItems.put({ ...stock, suggestionCount });
  ledger.shoppingItems.put(
    newItem({ id, stockItemId, apartmentId, name, unit, quantity: refillFor(stock), suggested: true }, write),
  );
}

/** Brings the list in line with a stock item's new level. One that was low already is not suggested again. */
export function followLevel(ledger, before, stock, write) {
  for (const item of pendingFor(ledger, stock).filter(isUntouched)) {
    if (!isLow(stock)) ledger.shoppingItems.drop(item);
    else if (item.quantity !== refillFor(stock))
      ledger.shoppingItems.put({ ...item, quantity: refillFor(stock) });
  }
  if (!before || !isLow(before) || stock.minimum > before.minimum) suggest(ledger, stock, write);
}

/** A count that recovers has the bought suggestion in it, which must not be added on top. */
export function putAwayIfRecovered(ledger, before, stock) {
  if (!isLow(before) || isLow(stock) || stock.quantity <= before.quantity) return;
  for (const item of pendingFor(ledger, stock)) {
    if (item.suggested && isOnItsWay(item)) ledger.shoppingItems.put({ ...item, stocked: true });
  }
}

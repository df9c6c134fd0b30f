import { defineText } from '../../locales/texts.js';
import { stockItems } from '../../records/stock-items.js';
import { isSameSupply, nameKey } from './catalogue.js';
import { mustResolve, SupplyFault } from './ledger.js';
import { capped } from './levels.js';
import { putOpen } from './open-items.js';
import { followLevel, isUntouched, pendingFor, putAwayIfRecovered, suggest } from './suggestions.js';

export const NAME_TAKEN = defineText('This apartment has that in its stock already.');

const HISTORY_LENGTH = 10;
// One person's taps within this time are one count.
const ONE_COUNT_MS = 5 * 60_000;

function withQuantity(stock, to, kind, { memberId, at }) {
  const [last, ...earlier] = stock.history;
  const goesOn =
    kind === 'count' &&
    last?.kind === kind &&
    last.memberId === memberId &&
    Date.parse(at) - Date.parse(last.at) < ONE_COUNT_MS;
  const line = { kind, memberId, at, from: goesOn ? last.from : stock.quantity, to };
  const history = [line, ...(goesOn ? earlier : stock.history)].slice(0, HISTORY_LENGTH);
  const counter = kind !== 'delivery' && { countedBy: memberId, countedAt: at };
  return { ...stock, quantity: to, history, updatedBy: memberId, ...counter };
}

/** How much was put in stock that a count's author had not seen. If they don't say, the times decide. */
function unseenDeliveries(stock, { values: { seenDelivered }, at }) {
  if (seenDelivered !== undefined) return Math.max(0, stock.delivered - seenDelivered);
  const later = stock.history.filter((line) => line.kind === 'delivery' && line.at > at);
  return later.reduce((sum, { from, to }) => sum + to - from, 0);
}

const namesake = (ledger, { id, apartmentId, name }) =>
  ledger.stockItems.inApartment(
    apartmentId,
    (other) => other.id !== id && nameKey(other.name) === nameKey(name),
  )[0];

/** What is listed for a stock item takes its name and unit, and what is open under that name is tied to it. */
function gatherItems(ledger, stock) {
  const { id: stockItemId, name, unit } = stock;
  const strays = ledger.shoppingItems.inApartment(
    stock.apartmentId,
    (item) => !item.done && !item.stockItemId && isSameSupply(item, stock),
  );
  for (const { id } of [...strays, ...pendingFor(ledger, stock)]) {
    const item = ledger.shoppingItems.get(id);
    const tied = { ...item, stockItemId, name, unit: item.suggested ? unit : item.unit || unit };
    if (item.done) ledger.shoppingItems.put(tied);
    else putOpen(ledger, tied);
  }
}

function edit(ledger, write) {
  const before = mustResolve(ledger.stockItems, write.id);
  const { quantity, seenDelivered, ...fields } = write.values;
  let stock = { ...before, ...fields, updatedBy: write.memberId };
  if (fields.name && namesake(ledger, stock)) throw new SupplyFault('conflict', NAME_TAKEN);
  if (quantity !== undefined) {
    stock = withQuantity(stock, capped(quantity + unseenDeliveries(before, write)), 'count', write);
  }
  ledger.stockItems.put(stock);
  if (stock.name !== before.name || stock.unit !== before.unit) gatherItems(ledger, stock);
  putAwayIfRecovered(ledger, before, stock);
  followLevel(ledger, before, stock, write);
}

function create(ledger, write) {
  const { id, memberId, at } = write;
  if (ledger.stockItems.resolve(id)) return;
  const { assumed, ...values } = write.values;
  const fresh = { ...stockItems.defaults, ...values, id, createdAt: at, updatedBy: memberId };

  // Two people set up the same shelf, each without seeing the other's.
  const twin = namesake(ledger, fresh);
  if (twin) {
    ledger.stockItems.put({ ...twin, merged: { ...twin.merged, [id]: fresh.quantity } });
    if (!assumed) edit(ledger, { ...write, values: { ...values, name: twin.name } });
    return;
  }
  const stock = ledger.stockItems.put(assumed ? fresh : withQuantity(fresh, fresh.quantity, 'start', write));
  gatherItems(ledger, stock);
  followLevel(ledger, null, stock, write);
}

function remove(ledger, { id }) {
  const stock = mustResolve(ledger.stockItems, id);
  for (const item of pendingFor(ledger, stock)) {
    if (isUntouched(item)) ledger.shoppingItems.drop(item);
    else ledger.shoppingItems.put({ ...item, stockItemId: null, suggested: false });
  }
  ledger.stockItems.drop(stock);
}

/** Adds a purchase to its shelf. If that is still low, the rest is suggested. */
export function deliver(ledger, item, write) {
  const before = ledger.stockItems.get(item.stockItemId);
  ledger.shoppingItems.put({ ...item, stocked: true });
  const stock = ledger.stockItems.put({
    ...withQuantity(before, capped(before.quantity + item.quantity), 'delivery', write),
    delivered: before.delivered + item.quantity,
  });
  followLevel(ledger, null, stock, write);
}

export const STOCK_WRITES = {
  create,
  edit,
  remove,
  suggest: (ledger, write) => suggest(ledger, mustResolve(ledger.stockItems, write.id), write),
};

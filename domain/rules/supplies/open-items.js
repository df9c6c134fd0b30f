import { MAX_NOTE_LENGTH, shoppingItems } from '../../records/shopping-items.js';
import { isSameSupply } from './catalogue.js';
import { capQuantity } from './levels.js';

export const createItem = (values, { memberId, at }) => ({
  ...shoppingItems.defaults,
  createdBy: memberId,
  createdAt: at,
  ...values,
});

/** `item`, linked to its apartment's stock item of the same name if there is one. */
export function linkToStock(ledger, item) {
  const [stock] = ledger.stockItems.filterByApartment(item.apartmentId, (other) => isSameSupply(other, item));
  return {
    ...item,
    stockItemId: stock?.id ?? null,
    unit: item.unit || (stock?.unit ?? ''),
    suggested: item.suggested && stock?.id === item.stockItemId,
  };
}

// "12 toilet paper" may mean rolls or packs, so it is not added to a quantity that has a unit.
const hasAmbiguousUnit = (item, other) => !item.unit && item.quantity > 1 && Boolean(other.unit);

const canMerge = (a, b) =>
  (isSameSupply(a, b) && !hasAmbiguousUnit(a, b) && !hasAmbiguousUnit(b, a)) ||
  (a.suggested && b.suggested && Boolean(a.stockItemId) && a.stockItemId === b.stockItemId);

/**
 * Stores an open item. If the same supply is already open for that apartment, the two are merged, and `merged`
 * records the quantity that this id contributed: a device may still hold edits addressed to it.
 */
export function putOpenItem({ shoppingItems: list }, item) {
  const [duplicate] = list.filterByApartment(
    item.apartmentId,
    (other) => !other.done && other.id !== item.id && canMerge(other, item),
  );
  if (!duplicate) return list.put(item);
  if (list.get(item.id)) list.drop(item);
  return list.put({
    ...duplicate,
    quantity: capQuantity(duplicate.quantity + item.quantity),
    unit: duplicate.unit || item.unit,
    note: [...[...new Set([duplicate.note, item.note])].filter(Boolean).join('\n')]
      .slice(0, MAX_NOTE_LENGTH)
      .join(''),
    urgent: duplicate.urgent || item.urgent,
    touched: true,
    merged: { ...duplicate.merged, ...item.merged, [item.id]: item.quantity },
  });
}

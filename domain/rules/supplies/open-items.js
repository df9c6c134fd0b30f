import { MAX_NOTE, shoppingItems } from '../../records/shopping-items.js';
import { isSameSupply } from './catalogue.js';
import { capped } from './levels.js';

export const newItem = (values, { memberId, at }) => ({
  ...shoppingItems.defaults,
  createdBy: memberId,
  createdAt: at,
  ...values,
});

/** The item, tied to its apartment's stock of the same name if there is any. */
export function linked(ledger, item) {
  const [stock] = ledger.stockItems.inApartment(item.apartmentId, (other) => isSameSupply(other, item));
  return {
    ...item,
    stockItemId: stock?.id ?? null,
    unit: item.unit || (stock?.unit ?? ''),
    suggested: item.suggested && stock?.id === item.stockItemId,
  };
}

const areTwins = (a, b) =>
  isSameSupply(a, b) ||
  (a.suggested && b.suggested && Boolean(a.stockItemId) && a.stockItemId === b.stockItemId);

/**
 * Puts an item on the open list. Where the same thing is open for that apartment already, that one is raised, and
 * remembers in `merged` what share this id brought: a device may still hold edits addressed to it.
 */
export function putOpen({ shoppingItems: list }, item) {
  const [twin] = list.inApartment(
    item.apartmentId,
    (other) => !other.done && other.id !== item.id && areTwins(other, item),
  );
  if (!twin) return list.put(item);
  if (list.get(item.id)) list.drop(item);
  return list.put({
    ...twin,
    quantity: capped(twin.quantity + item.quantity),
    unit: twin.unit || item.unit,
    note: [...[...new Set([twin.note, item.note])].filter(Boolean).join('\n')].slice(0, MAX_NOTE).join(''),
    urgent: twin.urgent || item.urgent,
    touched: true,
    merged: { ...twin.merged, ...item.merged, [item.id]: item.quantity },
  });
}

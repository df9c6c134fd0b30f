import { createSelector } from '@reduxjs/toolkit';
import { getFirstName } from '#domain/rules/first-name.js';
import { descending } from '#domain/rules/order.js';
import { getNameKey } from '#domain/rules/supplies/catalogue.js';
import { isLow } from '#domain/rules/supplies/levels.js';
import { selectActiveApartments } from './apartments';
import { selectRecords } from './records';
import { recordsWhere } from './where';

export const selectMemberNames = createSelector(
  (state) => selectRecords(state, 'members'),
  (members) => Object.fromEntries(members.map(({ id, displayName }) => [id, getFirstName(displayName)])),
);

/** `{ id, apartment, items }` for each apartment that is low on something. */
export const selectLowStock = createSelector(
  selectActiveApartments,
  recordsWhere('stockItems', isLow),
  (apartments, lowItems) => {
    const groups = new Map(
      apartments.map((apartment) => [apartment.id, { id: apartment.id, apartment, items: [] }]),
    );
    for (const item of lowItems) groups.get(item.apartmentId)?.items.push(item);
    return [...groups.values()].filter(({ items }) => items.length > 0);
  },
);

/** By stock item id, the quantities that are `listed`, and `bought` but not yet stocked. */
export const selectRefills = createSelector(
  (state) => selectRecords(state, 'shoppingItems'),
  (items) => {
    const refills = {};
    for (const { stockItemId, stocked, done, quantity } of items) {
      if (!stockItemId || stocked) continue;
      refills[stockItemId] ??= { listed: 0, bought: 0 };
      refills[stockItemId][done ? 'bought' : 'listed'] += quantity;
    }
    return refills;
  },
);

/** The latest purchase of each thing for each apartment, newest first, and whether it `isListed` again. */
export const selectPastPurchases = createSelector(
  (state) => selectRecords(state, 'shoppingItems'),
  (items) => {
    const getKey = ({ apartmentId, name }) => `${apartmentId} ${getNameKey(name)}`;
    const listed = new Set(items.filter(({ done }) => !done).map(getKey));
    const latest = new Map();
    for (const item of items.filter(({ done }) => done).sort(descending('doneAt'))) {
      const key = getKey(item);
      if (!latest.has(key)) latest.set(key, { ...item, isListed: listed.has(key) });
    }
    return [...latest.values()];
  },
);

/** Every name in the stock or in past purchases, once. */
export const selectKnownNames = createSelector(
  (state) => selectRecords(state, 'stockItems'),
  selectPastPurchases,
  (stock, purchases) => [...new Set([...stock, ...purchases].map(({ name }) => name))],
);

/** By stock item, the category that someone chose for it. */
export const selectStockCategories = createSelector(
  recordsWhere('stockItems', ({ category }) => category),
  (stock) => Object.fromEntries(stock.map(({ id, category }) => [id, category])),
);

export const selectLowCount = (state) =>
  selectLowStock(state).reduce((sum, { items }) => sum + items.length, 0);

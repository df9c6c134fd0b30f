import { descending } from '../order.js';
import {
  CATEGORIES,
  getCategory,
  translateSupplyName,
  getNameKey,
  getSortKey,
  getUnitKey,
} from './catalogue.js';
import { isOnItsWay } from './levels.js';

const RECENT_PURCHASE_MS = 24 * 60 * 60_000;

const compareText = (a, b) => Number(getSortKey(a) > getSortKey(b)) - Number(getSortKey(a) < getSortKey(b));

/** Compares stock or shopping items by the name that the reader sees. */
export const createNameComparator = (language) => (a, b) =>
  compareText(translateSupplyName(language, a.name), translateSupplyName(language, b.name)) ||
  (a.id < b.id ? -1 : 1);

function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}

// What is for the whole team comes last.
const createApartmentComparator = (apartmentNames) => (a, b) =>
  !a.apartmentId - !b.apartmentId ||
  compareText(apartmentNames[a.apartmentId] ?? '', apartmentNames[b.apartmentId] ?? '');

/** One row of the list: the open `items` of one supply, and their total. */
const createLine = (id, items) => ({
  id,
  items,
  name: items[0].name,
  unit: items[0].unit,
  quantity: items.reduce((sum, { quantity }) => sum + quantity, 0),
  urgent: items.some(({ urgent }) => urgent),
});

const sortLines = (lines, language) =>
  lines.sort((a, b) => b.urgent - a.urgent || createNameComparator(language)(a, b));

const getLineKey = ({ name, unit }) => `${getNameKey(name)} ${getUnitKey(unit)}`;

/** The number of lines that `groupLinesByCategory` would return, without sorting them. */
export const countLines = (items) => new Set(items.map(getLineKey)).size;

/** `{ category, lines }` in the shop's order, with each thing totalled across apartments. */
export function groupLinesByCategory(items, { language, apartmentNames, stockCategories }) {
  const lines = [...groupBy(items, getLineKey)].map(([id, lineItems]) =>
    createLine(id, lineItems.sort(createApartmentComparator(apartmentNames))),
  );
  const sections = groupBy(lines, ({ name, items: lineItems }) =>
    getCategory({
      name,
      category: lineItems.map(({ stockItemId }) => stockCategories[stockItemId]).find(Boolean),
    }),
  );
  return CATEGORIES.filter((category) => sections.has(category)).map((category) => ({
    category,
    lines: sortLines(sections.get(category), language),
  }));
}

/** `{ apartmentId, items }` by the apartments' names. */
export const groupItemsByApartment = (items, apartmentNames) =>
  [...groupBy(items, ({ apartmentId }) => apartmentId)]
    .map(([apartmentId, apartmentItems]) => ({ apartmentId, items: apartmentItems }))
    .sort(createApartmentComparator(apartmentNames));

/** `{ apartmentId, lines }`, with a line for each item. */
export const groupLinesByApartment = (items, { language, apartmentNames }) =>
  groupItemsByApartment(items, apartmentNames).map(({ apartmentId, items: apartmentItems }) => ({
    apartmentId,
    lines: sortLines(
      apartmentItems.map((item) => createLine(item.id, [item])),
      language,
    ),
  }));

/** The Bought section, newest first: purchases not yet stocked, and others within RECENT_PURCHASE_MS. */
export function getRecentPurchases(items, now) {
  const since = new Date(now - RECENT_PURCHASE_MS).toISOString();
  const isRecent = ({ done, cleared, doneAt, updatedAt, stocked, waiting }) =>
    done && !cleared && (waiting || (stocked ? updatedAt : doneAt) > since);
  return items.filter((item) => isOnItsWay(item) || isRecent(item)).sort(descending('doneAt'));
}

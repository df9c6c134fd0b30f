import { descending } from '../order.js';
import { CATEGORIES, categoryOf, nameIn, nameKey, sortKey, unitKey } from './catalogue.js';
import { isOnItsWay } from './levels.js';

const BOUGHT_SHOWN_MS = 24 * 60 * 60_000;

const compareText = (a, b) => Number(sortKey(a) > sortKey(b)) - Number(sortKey(a) < sortKey(b));

/** Compares stock or shopping items by the name that the reader sees. */
export const byNameIn = (language) => (a, b) =>
  compareText(nameIn(language, a.name), nameIn(language, b.name)) || (a.id < b.id ? -1 : 1);

function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}

// What is for the whole team comes last.
const byPlace = (apartmentNames) => (a, b) =>
  !a.apartmentId - !b.apartmentId ||
  compareText(apartmentNames[a.apartmentId] ?? '', apartmentNames[b.apartmentId] ?? '');

/** One thing to pick off a shelf: the open `items` for it, and their total. */
const lineOf = (id, items) => ({
  id,
  items,
  name: items[0].name,
  unit: items[0].unit,
  quantity: items.reduce((sum, { quantity }) => sum + quantity, 0),
  urgent: items.some(({ urgent }) => urgent),
});

const inOrder = (lines, language) => lines.sort((a, b) => b.urgent - a.urgent || byNameIn(language)(a, b));

const lineKey = ({ name, unit }) => `${nameKey(name)} ${unitKey(unit)}`;

/** `{ category, lines }` in the shop's order, with each thing totalled across apartments. */
export function linesByCategory(items, { language, apartmentNames, shelfCategories }) {
  const lines = [...groupBy(items, lineKey)].map(([id, same]) =>
    lineOf(id, same.sort(byPlace(apartmentNames))),
  );
  const sections = groupBy(lines, ({ name, items: same }) =>
    categoryOf({ name, category: same.map(({ stockItemId }) => shelfCategories[stockItemId]).find(Boolean) }),
  );
  return CATEGORIES.filter((category) => sections.has(category)).map((category) => ({
    category,
    lines: inOrder(sections.get(category), language),
  }));
}

/** `{ apartmentId, items }` by the apartments' names. */
export const itemsByApartment = (items, apartmentNames) =>
  [...groupBy(items, ({ apartmentId }) => apartmentId)]
    .map(([apartmentId, own]) => ({ apartmentId, items: own }))
    .sort(byPlace(apartmentNames));

/** `{ apartmentId, lines }`, with a line for each item. */
export const linesByApartment = (items, { language, apartmentNames }) =>
  itemsByApartment(items, apartmentNames).map(({ apartmentId, items: own }) => ({
    apartmentId,
    lines: inOrder(
      own.map((item) => lineOf(item.id, [item])),
      language,
    ),
  }));

/** What stays under Bought, newest first: all that has yet to be put in stock, and the last day's other purchases. */
export function recentlyBought(items, now) {
  const since = new Date(now - BOUGHT_SHOWN_MS).toISOString();
  const isRecent = ({ done, cleared, doneAt, updatedAt, stocked, waiting }) =>
    done && !cleared && (waiting || (stocked ? updatedAt : doneAt) > since);
  return items.filter((item) => isOnItsWay(item) || isRecent(item)).sort(descending('doneAt'));
}

// For arrays of tens of thousands of records, where `flat()`, `shallowEqual` and a plain sort are too slow.

export const concatArrays = (arrays) => [].concat(...arrays);

export const haveSameItems = (a, b) => a.length === b.length && a.every((item, index) => item === b[index]);

/** A Map from each value of `field` to the records that have it. */
export function groupByField(records, field) {
  const groups = new Map();
  for (const record of records) {
    const group = groups.get(record[field]);
    if (group) group.push(record);
    else groups.set(record[field], [record]);
  }
  return groups;
}

const compareIds = (a, b) => (a.id < b.id ? -1 : 1);

/** A copy of `records` in the order of `ascending(field)` or `descending(field)`. `field` must hold strings. */
export function sortByField(records, field, { isDescending = false } = {}) {
  // Many records share a date, so each distinct value is sorted only once.
  const groups = groupByField(records, field);
  const values = [...groups.keys()].sort();
  if (isDescending) values.reverse();
  const sorted = [];
  for (const value of values) {
    const group = groups.get(value);
    if (group.length === 1) sorted.push(group[0]);
    else for (const record of group.sort(compareIds)) sorted.push(record);
  }
  return sorted;
}

const withoutNulls = (map) => Object.fromEntries(Object.entries(map).filter(([, value]) => value !== null));

/** The record after an edit. The type's `maps` merge per key, where null removes one. */
export function applyEdit(type, record, edit) {
  const next = { ...record, ...edit };
  for (const field of type.maps) {
    if (edit[field]) next[field] = withoutNulls({ ...record[field], ...edit[field] });
  }
  return { ...next, ...type.derive(next, edit) };
}

/**
 * Last write wins, per field and per map key. Gives the part of an edit made at `changedAt` that no later
 * edit has overtaken, and the times to keep for the next comparison. Times are epoch milliseconds.
 */
export function keepLatest(type, editTimes, edit, changedAt) {
  const times = { ...editTimes };
  const latestOf = (values, prefix) =>
    Object.entries(values).flatMap(([key, value]) => {
      if (!prefix && type.maps.includes(key)) return [[key, Object.fromEntries(latestOf(value, `${key}.`))]];
      if (times[prefix + key] > changedAt) return [];
      times[prefix + key] = changedAt;
      return [[key, value]];
    });
  return { edit: Object.fromEntries(latestOf(edit, '')), editTimes: times };
}

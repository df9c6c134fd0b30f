const compare = (a, b) => Number(a > b) - Number(a < b);

/** Compares records by a field. Ids break a tie, so that every device shows the same order. */
export const ascending = (field) => (a, b) => compare(a[field], b[field]) || compare(a.id, b.id);

export const descending = (field) => (a, b) => compare(b[field], a[field]) || compare(a.id, b.id);

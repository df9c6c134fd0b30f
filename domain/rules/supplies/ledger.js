import { ascending } from '../order.js';

/** A write that the rules refuse. `kind` is 'missing' or 'conflict'. It is thrown before any change. */
export class SupplyError extends Error {
  constructor(kind, message) {
    super(message);
    this.kind = kind;
  }
}

export function indexRecords(records) {
  const index = { byId: new Map(), byMergedId: new Map(), byApartment: new Map() };
  for (const record of records) {
    index.byId.set(record.id, record);
    for (const id in record.merged) index.byMergedId.set(id, record);
    if (!index.byApartment.has(record.apartmentId)) index.byApartment.set(record.apartmentId, []);
    index.byApartment.get(record.apartmentId).push(record);
  }
  return index;
}

/** An index of one type's records, which is never mutated, overlaid by `changes`: a record by id, or null. */
function createOverlay({ byId, byMergedId, byApartment }) {
  const changes = new Map();
  const get = (id) => (changes.has(id) ? changes.get(id) : byId.get(id)) ?? undefined;
  const applyChanges = (stored, predicate) => [
    ...stored.filter((record) => record && !changes.has(record.id)),
    ...[...changes.values()].filter((record) => record && predicate(record)),
  ];
  return {
    changes,
    get,
    original: (id) => byId.get(id),
    /** The record with this id, or the one that it was merged into. */
    resolve: (id) => get(id) ?? applyChanges([byMergedId.get(id)], ({ merged }) => id in merged)[0],
    /** In the order of their ids, so that the server and every device pick the same one. */
    filterByApartment: (id, predicate) =>
      applyChanges(byApartment.get(id) ?? [], ({ apartmentId }) => apartmentId === id)
        .filter(predicate)
        .sort(ascending('id')),
    put(record) {
      changes.set(record.id, record);
      return record;
    },
    drop: ({ id }) => void changes.set(id, null),
  };
}

/** The stock and the shopping list that writes are applied to, from an `indexRecords` of each. */
export const openLedger = (stock, shopping) => ({
  stockItems: createOverlay(stock),
  shoppingItems: createOverlay(shopping),
});

export function resolveOrThrow(overlay, id) {
  const record = overlay.resolve(id);
  if (!record) throw new SupplyError('missing');
  return record;
}

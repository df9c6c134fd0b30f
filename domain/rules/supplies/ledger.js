import { ascending } from '../order.js';

/** A write that the rules turn down: `kind` is missing or conflict. It is thrown before anything changes. */
export class SupplyFault extends Error {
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

/** One type's records, which stay as they are, under the `changes` made since: a record by id, or null. */
function openBook({ byId, byMergedId, byApartment }) {
  const changes = new Map();
  const get = (id) => (changes.has(id) ? changes.get(id) : byId.get(id)) ?? undefined;
  const current = (stored, test) => [
    ...stored.filter((record) => record && !changes.has(record.id)),
    ...[...changes.values()].filter((record) => record && test(record)),
  ];
  return {
    changes,
    get,
    original: (id) => byId.get(id),
    /** The record with this id, or the one that it was merged into. */
    resolve: (id) => get(id) ?? current([byMergedId.get(id)], ({ merged }) => id in merged)[0],
    /** In the order of their ids, so that the server and every device pick the same one. */
    inApartment: (id, test) =>
      current(byApartment.get(id) ?? [], ({ apartmentId }) => apartmentId === id)
        .filter(test)
        .sort(ascending('id')),
    put(record) {
      changes.set(record.id, record);
      return record;
    },
    drop: ({ id }) => void changes.set(id, null),
  };
}

/** The stock and the shopping list that writes are worked out on, from an `indexRecords` of each. */
export const openLedger = (stock, shopping) => ({
  stockItems: openBook(stock),
  shoppingItems: openBook(shopping),
});

export function mustResolve(book, id) {
  const record = book.resolve(id);
  if (!record) throw new SupplyFault('missing');
  return record;
}

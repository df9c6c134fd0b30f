import { RECORD_TYPES } from '#domain/records/index.js';

export const TYPE_BY_TABLE = Object.fromEntries(
  Object.values(RECORD_TYPES).map((type) => [type.table, type]),
);

export const FEED_TABLES = ['departures', ...Object.keys(TYPE_BY_TABLE)];

const newestIn = (table) =>
  `coalesce((select version from ${table} order by version desc limit 1), 0)::float8`;
const HEADS = `select current_generation() as generation, array[${FEED_TABLES.map(newestIn)}] as heads`;

/** Where the workspace's feed stands for this member, and how a cursor relates to it. */
export async function readPosition(tx) {
  // As the system, so that a provider's cursor also moves past the changes that are hidden from them.
  const [{ generation, heads }] = await tx.asSystem(() => tx.query(HEADS));
  const { epoch } = await tx.standing();
  const view = `${generation}.${epoch}`;
  const version = Math.max(...heads);
  return {
    epoch,
    view,
    version,
    accepts: (cursor) => cursor?.view === view && cursor.version <= version,
    tablesChangedSince: (since) => FEED_TABLES.filter((_, index) => heads[index] > since),
  };
}

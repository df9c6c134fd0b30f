import { RECORD_TYPES } from '#domain/records/index.js';
import { addDays, WORKING_SET_DAYS } from '#domain/rules/stays.js';
import { writeCursor } from './cursor.js';
import { readPosition, TYPE_BY_TABLE } from './position.js';

/** The most records of one type in a page. */
export const PAGE_SIZE = 2500;

/** The SQL condition and values for the rows of a table that a cursor has yet to get. */
function unseenBy(cursor, table, catalogue) {
  const { version, firstLoad } = cursor;
  if (!firstLoad || !catalogue[TYPE_BY_TABLE[table]?.name]?.hasWorkingSet) {
    // A first load holds nothing that departed before it began.
    const since = firstLoad && table === 'departures' ? Math.max(version, firstLoad.version) : version;
    return { condition: 'version > $1', values: [since] };
  }
  return {
    condition: `version > $1 and (version > $2 or in_working_set(${table}, $3))`,
    values: [version, firstLoad.version, firstLoad.cutoff],
  };
}

/** The version at which a table's share of the page is full, or undefined when all of it fits. */
async function fullAt(tx, table, { condition, values }) {
  const text = `select version::float8 from ${table} where ${condition} order by ${table}.version offset ${PAGE_SIZE - 1} limit 1`;
  return (await tx.query(text, values))[0]?.version;
}

const upTo = (end, { condition, values }) => ({
  condition: `${condition} and version <= $${values.length + 1}`,
  values: [...values, end],
});

async function readRemoved(tx, { condition, values }) {
  const text = `select table_name, array_agg(distinct id) as ids from departures where ${condition} group by 1`;
  const rows = await tx.query(text, values);
  return Object.fromEntries(rows.map((row) => [TYPE_BY_TABLE[row.table_name].name, row.ids]));
}

async function readRecordsAsJson(tx, layout, { condition, values }) {
  const text = `select string_agg(row_to_json(r)::text, ',') as json
    from (select ${layout.fields} from ${layout.from} where ${condition} order by version) r`;
  return (await tx.query(text, values))[0].json ?? '';
}

const TYPES = Object.values(RECORD_TYPES);
const NOTHING_REMOVED = Object.fromEntries(TYPES.map(({ name }) => [name, []]));

/** One page of what changed after `given`, as JSON text: PostgreSQL writes the records and nothing parses them. */
export async function readPage(tx, catalogue, given) {
  const position = await readPosition(tx);
  const cursor = position.accepts(given)
    ? given
    : { version: 0, firstLoad: { version: position.version, cutoff: addDays(tx.now, -WORKING_SET_DAYS) } };
  const tables = position.tablesChangedSince(cursor.version);
  const unseen = (table) => unseenBy(cursor, table, catalogue);

  const limits = await Promise.all(tables.map((table) => fullAt(tx, table, unseen(table))));
  const end = Math.min(position.version, ...limits.filter(Boolean));
  const more = end < position.version;

  const [removed, ...lists] = await Promise.all([
    tables.includes('departures') && readRemoved(tx, upTo(end, unseen('departures'))),
    ...TYPES.map(({ name, table }) =>
      tables.includes(table) ? readRecordsAsJson(tx, catalogue[name], upTo(end, unseen(table))) : '',
    ),
  ]);
  const envelope = JSON.stringify({
    cursor: writeCursor({ view: position.view, version: end, firstLoad: more && cursor.firstLoad }),
    more,
    reset: Boolean(given) && cursor !== given,
    now: tx.now,
    removed: { ...NOTHING_REMOVED, ...removed },
  });
  const changes = TYPES.map(({ name }, index) => `"${name}":[${lists[index]}]`);
  return `${envelope.slice(0, -1)},"changes":{${changes}}}`;
}

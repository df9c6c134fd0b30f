import { Readable } from 'node:stream';
import { RECORD_TYPES } from '#domain/records/index.js';
import { addDays, WORKING_SET_DAYS } from '#domain/rules/stays.js';
import { writeCursor } from './cursor.js';
import { readPosition, TYPE_BY_TABLE } from './position.js';

/** The most records of one type in a page. */
export const PAGE_SIZE = 2500;

// Writing JSON keeps a PostgreSQL backend busy, so a full page is read on this many connections at once.
const PARALLEL_READ_COUNT = 3;
const RECORDS_PER_CHUNK = 100;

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

/** Narrows a filter from `unseenBy` to the versions after `from`, up to and including `to`. */
const limitToRange = ({ condition, values }, { from, to }) => ({
  condition: `${condition} and version > $${values.length + 1} and version <= $${values.length + 2}`,
  values: [...values, from, to],
});

function splitRange({ from, to }, partCount) {
  const getBoundary = (index) => from + Math.round(((to - from) * index) / partCount);
  return Array.from({ length: partCount }, (_, index) => ({
    from: getBoundary(index),
    to: getBoundary(index + 1),
  }));
}

const TYPES = Object.values(RECORD_TYPES);
const NOTHING_REMOVED = Object.fromEntries(TYPES.map(({ name }) => [name, []]));

/** Decides which versions the page after the `given` cursor covers, and which rows of each changed table. */
async function planPage(tx, catalogue, given) {
  const position = await readPosition(tx);
  const cursor = position.accepts(given)
    ? given
    : { version: 0, firstLoad: { version: position.version, cutoff: addDays(tx.now, -WORKING_SET_DAYS) } };
  const tables = position.tablesChangedSince(cursor.version);
  const filters = Object.fromEntries(tables.map((table) => [table, unseenBy(cursor, table, catalogue)]));

  // Each row has a version of its own, so a range of fewer versions cannot fill a page.
  const mayFillPage = position.version - cursor.version >= PAGE_SIZE;
  const limits = mayFillPage
    ? await Promise.all(tables.map((table) => fullAt(tx, table, filters[table])))
    : [];
  const end = Math.min(position.version, ...limits.filter(Boolean));
  const more = end < position.version;
  const envelope = {
    cursor: writeCursor({ view: position.view, version: end, firstLoad: more && cursor.firstLoad }),
    more,
    reset: Boolean(given) && cursor !== given,
    now: tx.now,
  };
  return { envelope, filters, range: { from: cursor.version, to: end } };
}

async function readRemoved(tx, filters, range) {
  if (!filters.departures) return NOTHING_REMOVED;
  const { condition, values } = limitToRange(filters.departures, range);
  const text = `select table_name, array_agg(distinct id) as ids from departures where ${condition} group by 1`;
  const rows = await tx.query(text, values);
  return {
    ...NOTHING_REMOVED,
    ...Object.fromEntries(rows.map((row) => [TYPE_BY_TABLE[row.table_name].name, row.ids])),
  };
}

/** Returns, for each of TYPES, its records in `range` as JSON texts. */
function readRecordsAsJson(tx, catalogue, filters, range) {
  async function readType({ name, table }) {
    if (!filters[table]) return [];
    const { condition, values } = limitToRange(filters[table], range);
    const text = `select row_to_json(r)::text as json
      from (select ${catalogue[name].fields} from ${catalogue[name].from} where ${condition} order by version) r`;
    return (await tx.query(text, values)).map((row) => row.json);
  }
  return Promise.all(TYPES.map(readType));
}

function* serializePage(envelope, parts) {
  yield `${JSON.stringify(envelope).slice(0, -1)},"changes":{`;
  for (const [typeIndex, { name }] of TYPES.entries()) {
    const records = parts.flatMap((part) => part[typeIndex]);
    yield `${typeIndex > 0 ? '],' : ''}"${name}":[`;
    for (let offset = 0; offset < records.length; offset += RECORDS_PER_CHUNK)
      yield `${offset > 0 ? ',' : ''}${records.slice(offset, offset + RECORDS_PER_CHUNK).join(',')}`;
  }
  yield ']}}';
}

/** One page of what changed after `given`, as JSON text or a stream of it: PostgreSQL writes the records and nothing parses them. */
export async function readPage({ store, db: { catalogue } }, actor, given) {
  const { envelope, filters, range, removed, lastPageRecords } = await store.read(actor, async (tx) => {
    const plan = await planPage(tx, catalogue, given);
    const [removed, lastPageRecords] = await Promise.all([
      readRemoved(tx, plan.filters, plan.range),
      !plan.envelope.more && readRecordsAsJson(tx, catalogue, plan.filters, plan.range),
    ]);
    return { ...plan, removed, lastPageRecords };
  });
  // Only the last page needs a single snapshot. A row that changes during any other one moves to a later page.
  const readPart = (partRange) =>
    store.read(actor, (tx) => readRecordsAsJson(tx, catalogue, filters, partRange));
  const parts = envelope.more
    ? await Promise.all(splitRange(range, PARALLEL_READ_COUNT).map(readPart))
    : [lastPageRecords];

  const chunks = serializePage({ ...envelope, removed }, parts);
  // Joining a full page would copy megabytes.
  return envelope.more ? Readable.from(chunks) : [...chunks].join('');
}

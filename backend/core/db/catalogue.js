import { RECORD_TYPES } from '#domain/records/index.js';
import { camelCase } from '../names.js';

const COLUMNS = `
  select a.attrelid::regclass::text as "table", a.attname as name, a.atttypid = 'timestamptz'::regtype as "isInstant"
  from pg_attribute a
  where a.attnum > 0 and not a.attisdropped and (a.attrelid = $1::regclass or (
    a.attname not in ('id', 'workspace_id')
    and a.attrelid in (select conrelid from pg_constraint where conname = 'extends' and confrelid = $1::regclass)))
  order by a.attrelid, a.attnum`;

const HAS_WORKING_SET = `select to_regprocedure(format('in_working_set(%I, date)', $1::text)) is not null as found`;

// As JavaScript writes them, so that instants from a device and from the server compare as text.
const asIsoText = (column) => `to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

async function readLayout(owner, { table }) {
  const { rows } = await owner.query(COLUMNS, [table]);
  const columns = rows.map((column) => ({ ...column, field: camelCase(column.name) }));
  const sideTables = [...new Set(columns.map((column) => column.table))].filter((name) => name !== table);
  const selected = columns
    .filter(({ name }) => name !== 'edit_times')
    .map((column) => {
      const source = `${column.table}."${column.name}"`;
      return `${column.isInstant ? asIsoText(source) : source} as "${column.field}"`;
    });
  return {
    columns,
    sideTables,
    /** The select list that gives a record, and the tables that it reads. */
    fields: selected.join(', '),
    from: [table, ...sideTables.map((side) => `left join ${side} using (id, workspace_id)`)].join(' '),
    hasWorkingSet: (await owner.query(HAS_WORKING_SET, [table])).rows[0].found,
  };
}

/** Where each record type's fields are stored. A record is its table's columns and its side tables', in camelCase. */
export async function readCatalogue(owner) {
  const catalogue = {};
  for (const type of Object.values(RECORD_TYPES)) catalogue[type.name] = await readLayout(owner, type);
  return catalogue;
}

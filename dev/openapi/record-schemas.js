import { RECORD_TYPES } from '#domain/records/index.js';

const SELECT_COLUMNS = `
  select table_name as "table", column_name as name, udt_name as "sqlType", is_nullable = 'YES' as "isNullable"
  from information_schema.columns where table_schema = current_schema`;

const UUID = { type: 'string', format: 'uuid' };

const SCHEMA_BY_SQL_TYPE = {
  uuid: UUID,
  text: { type: 'string' },
  bool: { type: 'boolean' },
  int4: { type: 'integer' },
  int8: { type: 'integer' },
  numeric: { type: 'number' },
  date: { type: 'string', format: 'date' },
  timestamptz: { type: 'string', format: 'date-time' },
  jsonb: { type: ['object', 'array'] },
  _text: { type: 'array', items: { type: 'string' } },
  _uuid: { type: 'array', items: UUID },
};

/** The JSON Schema of each record type by name. A record's fields are its columns, so they come from `db`. */
export async function readRecordSchemas(db) {
  const { rows } = await db.owner.query(SELECT_COLUMNS);

  function getFieldSchema(type, { table, name }) {
    const { sqlType, isNullable } = rows.find((row) => row.table === table && row.name === name);
    const schema = SCHEMA_BY_SQL_TYPE[sqlType];
    if (!schema) throw new Error(`SCHEMA_BY_SQL_TYPE has no entry for ${sqlType} (${table}.${name})`);
    // A side table's fields are null for members who may not read them.
    return isNullable || table !== type.table ? { ...schema, type: [schema.type, 'null'].flat() } : schema;
  }

  function getRecordSchema(type) {
    const columns = db.catalogue[type.name].columns.filter(({ name }) => name !== 'edit_times');
    const properties = columns.map((column) => [column.field, getFieldSchema(type, column)]);
    return { type: 'object', properties: Object.fromEntries(properties) };
  }

  return Object.fromEntries(Object.values(RECORD_TYPES).map((type) => [type.name, getRecordSchema(type)]));
}

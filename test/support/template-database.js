import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { openDatabase } from '../../backend/core/db/open.js';
import { connectToServer, createDatabase, dropDatabase } from '../../dev/local-database.js';

const MIGRATIONS_DIRECTORY = new URL('../../backend/migrations/', import.meta.url);
const NAME_PREFIX = 'innlet_template_';
const DRAFT_NAME = `${NAME_PREFIX}draft`;

function hashMigrations() {
  const hash = createHash('sha256');
  for (const fileName of readdirSync(MIGRATIONS_DIRECTORY))
    hash.update(fileName).update(readFileSync(new URL(fileName, MIGRATIONS_DIRECTORY)));
  return hash.digest('hex').slice(0, 12);
}

/** Returns the name of a migrated, empty database for tests to copy. It is rebuilt when a migration changes. */
export async function ensureTemplateDatabase() {
  const templateName = NAME_PREFIX + hashMigrations();
  const client = await connectToServer();
  try {
    // Test processes start in parallel. Closing the connection releases the lock.
    await client.query('select pg_advisory_lock(hashtext($1))', [NAME_PREFIX]);
    const { rows } = await client.query('select datname from pg_database where starts_with(datname, $1)', [
      NAME_PREFIX,
    ]);
    if (rows.some(({ datname }) => datname === templateName)) return templateName;

    for (const { datname } of rows) await dropDatabase(datname);
    const db = await openDatabase(await createDatabase(DRAFT_NAME));
    await db.close();
    await client.query(`alter database ${DRAFT_NAME} rename to ${templateName}`);
    return templateName;
  } finally {
    await client.end();
  }
}

import { fileURLToPath } from 'node:url';
import { Logger, runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner as migrateTables } from 'node-pg-migrate';
import { readCatalogue } from './catalogue.js';
import { createPool } from './connections.js';

const MIGRATIONS = fileURLToPath(new URL('../../migrations', import.meta.url));
const quiet = () => {};

// Roles belong to the cluster, so no migration or dump carries this one. It gets only tables that have policies.
const GRANT_GUARDED_ROLE = `do $$
declare
  guarded text := session_user || '_innlet';
  target regclass;
begin
  begin
    if to_regrole(quote_ident(guarded)) is null then execute format('create role %I nologin role current_user', guarded); end if;
  exception when duplicate_object or unique_violation then null;
  end;
  execute format('grant usage on schema %I to %I', current_schema, guarded);
  execute format('grant usage on sequence sync_version to %I', guarded);
  for target in select oid from pg_class where relrowsecurity and relnamespace = current_schema::regnamespace loop
    execute format('grant select, insert, update, delete on %s to %I', target, guarded);
  end loop;
end $$`;

async function migrate(connectionString) {
  // A migration, or the wait for another server's, may take any time.
  const pool = createPool({ connectionString, query_timeout: 0 });
  const client = await pool.connect().catch((error) => {
    throw new Error(`DATABASE_URL can't be connected to: ${error.message || error.code}`);
  });
  try {
    // Servers that start together take turns. Dropping the connection lifts the lock.
    await client.query(`select pg_advisory_lock(hashtext('innlet migrations'))`);
    await migrateJobQueue({ pgPool: pool, logger: new Logger(() => quiet) });
    await migrateTables({
      dbClient: client,
      dir: MIGRATIONS,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: quiet,
    });
    await client.query(GRANT_GUARDED_ROLE);
  } finally {
    client.release(true);
    await pool.end();
  }
}

/**
 * Migrates the database and opens it. `owner` sees everything, and is only for migrations, the job queue,
 * signing in and finding a token's workspace. `guarded` sees nothing until a transaction says who is acting.
 */
export async function openDatabase(connectionString) {
  const owner = createPool({ connectionString, max: 6 });
  const guarded = createPool({
    connectionString,
    max: 10,
    idleTimeoutMillis: 10 * 60_000,
    pipeline: true,
    onConnect: (client) =>
      client.query(`select set_config('role', session_user || '_innlet', false),
        set_config('timezone', 'UTC', false), set_config('jit', 'off', false)`),
  });
  const close = () => Promise.all([owner.end(), guarded.end()]);
  try {
    await migrate(connectionString);
    return { connectionString, owner, guarded, catalogue: await readCatalogue(owner), close };
  } catch (error) {
    await close();
    throw error;
  }
}

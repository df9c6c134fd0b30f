import { fileURLToPath } from 'node:url';
import { Logger, runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner as migrateTables } from 'node-pg-migrate';
import pg from 'pg';
import { readCatalogue } from './catalogue.js';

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

function createPool(options) {
  const pool = new pg.Pool({ connectionTimeoutMillis: 10_000, keepAlive: true, ...options });
  // A cut connection fails its queries and is replaced. Left without a listener, it would end the process.
  pool.on('error', quiet);
  pool.on('connect', (client) => client.on('error', quiet));
  return pool;
}

async function migrate(owner) {
  const client = await owner.connect();
  try {
    // Servers that start together take turns. Dropping the connection lifts the lock.
    await client.query(`select pg_advisory_lock(hashtext('innlet migrations'))`);
    await migrateJobQueue({ pgPool: owner, logger: new Logger(() => quiet) });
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
  }
}

/**
 * Migrates the database and opens it. `owner` sees everything, and is only for migrations, the job queue,
 * signing in and finding a token's workspace. `guarded` sees nothing until a transaction says who is acting.
 */
export async function openDatabase(connectionString) {
  const owner = createPool({ connectionString, max: 8 });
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
    await migrate(owner);
    return { connectionString, owner, guarded, catalogue: await readCatalogue(owner), close };
  } catch (error) {
    await close();
    throw error;
  }
}

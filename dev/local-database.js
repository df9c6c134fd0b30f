import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/run/postgresql', '/tmp'];

/** The address of a database on DATABASE_URL's server, or else on the one that `psql` would use. */
export function databaseUrl(name) {
  const { DATABASE_URL, PGHOST, PGPORT = '5432', PGUSER = userInfo().username } = process.env;
  if (DATABASE_URL) return DATABASE_URL.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
  const host =
    PGHOST ?? SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${PGPORT}`)) ?? 'localhost';
  return `postgres:///${name}?${new URLSearchParams({ host, port: PGPORT, user: PGUSER })}`;
}

export async function connectToServer() {
  const client = new pg.Client(process.env.DATABASE_URL || databaseUrl('postgres'));
  await client.connect().catch((error) => {
    throw new Error(
      `PostgreSQL can't be used (${error.message || error.code}): start it, or set DATABASE_URL to a server where you may create databases and roles.`,
    );
  });
  return client;
}

export async function runOnServer(statement) {
  const client = await connectToServer();
  return client.query(statement).finally(() => client.end());
}

const ALREADY_EXISTS = '42P04';

export async function createDatabase(name, templateName = 'template0') {
  await runOnServer(
    `create database ${pg.escapeIdentifier(name)} template ${templateName} encoding 'UTF8'`,
  ).catch((error) => {
    if (error.code !== ALREADY_EXISTS) throw error;
  });
  return databaseUrl(name);
}

export const dropDatabase = (name) =>
  runOnServer(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);

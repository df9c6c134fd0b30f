import { EventEmitter } from 'node:events';
import pg from 'pg';
import { NETWORK_OPTIONS, QUERY_TIMEOUTS } from '../db/connections.js';

const RECONNECT_MS = 500;

/**
 * Hears of every commit by any server process. Emits `change` (workspaceId, table), and `missed` after
 * a break in listening, when anything may have changed.
 */
export async function listenForChanges({ connectionString }, log) {
  const changes = new EventEmitter();
  let client;
  let reconnecting;
  let stopped = false;

  async function listen() {
    client = new pg.Client({ connectionString, ...NETWORK_OPTIONS, ...QUERY_TIMEOUTS });
    client.on('notification', ({ payload }) => changes.emit('change', ...payload.split(' ')));
    client.on('error', (err) => log.warn({ err }, 'Lost the connection that listens for changes'));
    client.on('end', () => {
      if (!stopped) reconnecting = setTimeout(() => listen().catch(() => client.end()), RECONNECT_MS);
    });
    await client.connect();
    await client.query('listen changes');
    changes.emit('missed');
  }

  await listen();
  return Object.assign(changes, {
    stop() {
      stopped = true;
      clearTimeout(reconnecting);
      return client.end();
    },
  });
}

/** Makes a workspace's sockets check that their sessions still stand. */
export const recheckSockets = (db, workspaceId) =>
  db.owner.query(`select pg_notify('changes', $1)`, [`${workspaceId} members`]);

import pg from 'pg';

/** Client options that detect a dead network path, where no error would otherwise arrive for hours. */
export const NETWORK_OPTIONS = {
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};

export const QUERY_TIMEOUTS = {
  query_timeout: 60_000,
  // A machine that disappears in the middle of a write would otherwise keep its workspace locked.
  idle_in_transaction_session_timeout: 60_000,
};

const ignoreError = () => {};

export function createPool(options) {
  const pool = new pg.Pool({ ...NETWORK_OPTIONS, ...QUERY_TIMEOUTS, ...options });
  // A broken connection fails its queries and is replaced. Without a listener, it would end the process.
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return pool;
}

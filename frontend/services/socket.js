import { statusChanged } from '@/store/connection';
import { createBackoff } from './backoff';

const PING_INTERVAL_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 10_000;
const READY_STATE_OPEN = 1;
const TOKEN_REFUSED_CODES = [4401, 4403];

/** Keeps the store in sync with the server until `signal` aborts, and sets its online status. Events only prompt a pull. */
export function startSync({ device, session, store, pull, onOnline, signal }) {
  const backoff = createBackoff(connect);
  // Callbacks of any earlier connection are ignored.
  let activeConnection = null;

  function closeConnection(connection) {
    if (connection !== activeConnection) return;
    activeConnection = null;
    clearTimeout(connection?.responseTimer);
    clearInterval(connection?.pingTimer);
    connection?.socket?.close();
    if (signal.aborted) return backoff.reset();
    store.dispatch(statusChanged('offline'));
    backoff.scheduleRetry();
  }

  function startResponseTimer(connection) {
    connection.responseTimer ??= setTimeout(() => closeConnection(connection), RESPONSE_TIMEOUT_MS);
  }

  function sendPing(connection) {
    if (connection.socket?.readyState !== READY_STATE_OPEN) return;
    startResponseTimer(connection);
    connection.socket.send('ping');
  }

  async function handleEvent(connection, { type }) {
    clearTimeout(connection.responseTimer);
    connection.responseTimer = null;
    if (type === 'pong' && connection.isSynced) return;
    await pull();
    if (connection.isSynced || connection !== activeConnection) return;
    connection.isSynced = true;
    backoff.reset();
    store.dispatch(statusChanged('online'));
    onOnline();
  }

  function openSocket(connection, token) {
    const socket = device.openSocket(`${device.apiUrl.replace(/^http/, 'ws')}/events`);
    connection.socket = socket;
    connection.pingTimer = setInterval(() => sendPing(connection), PING_INTERVAL_MS);
    startResponseTimer(connection);
    socket.onopen = () => {
      socket.send(JSON.stringify({ token, cursor: store.getState().records.cursor }));
      sendPing(connection);
    };
    socket.onmessage = ({ data }) =>
      handleEvent(connection, JSON.parse(data)).catch(() => closeConnection(connection));
    socket.onclose = ({ code }) => {
      // The refresh shows whether the token only expired, or the member's access has ended.
      if (TOKEN_REFUSED_CODES.includes(code)) session.token(token).catch(() => {});
      closeConnection(connection);
    };
  }

  async function connect() {
    if (signal.aborted) return;
    if (activeConnection) return sendPing(activeConnection);
    const connection = {};
    activeConnection = connection;
    try {
      // First, so that records also arrive on a network that blocks WebSockets.
      await pull();
      const token = await session.token();
      if (connection === activeConnection) openSocket(connection, token);
    } catch {
      closeConnection(connection);
    }
  }

  const stopWatching = device.watchNetwork((mayBeReachable) =>
    mayBeReachable ? connect() : closeConnection(activeConnection),
  );
  signal.addEventListener('abort', () => {
    stopWatching();
    closeConnection(activeConnection);
  });
  connect();
}

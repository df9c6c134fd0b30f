import { statusChanged } from '@/store/connection';
import { createBackoff } from './backoff';

const PING_EVERY_MS = 25_000;
const ANSWER_WITHIN_MS = 10_000;
const TOKEN_REFUSED = [4401, 4403];

/** Keeps the store in step with the server, and knows whether the device is online. Events only prompt a pull. */
export function keepInStep({ device, session, store, pull, onOnline, signal }) {
  const backoff = createBackoff(connect);
  // The present try at a connection. Anything that an earlier one reports is ignored.
  let line = null;

  function drop(dropped) {
    if (line !== dropped) return;
    line = null;
    clearTimeout(dropped?.deadline);
    clearInterval(dropped?.pings);
    dropped?.socket?.close();
    if (signal.aborted) return backoff.reset();
    store.dispatch(statusChanged('offline'));
    backoff.later();
  }

  function ping(own) {
    own.deadline ??= setTimeout(() => drop(own), ANSWER_WITHIN_MS);
    if (own.isOpen) own.socket.send('ping');
  }

  async function hear(own, { type }) {
    clearTimeout(own.deadline);
    own.deadline = null;
    if (type === 'pong' && own.caughtUp) return;
    await pull();
    if (own.caughtUp || line !== own) return;
    own.caughtUp = true;
    backoff.reset();
    store.dispatch(statusChanged('online'));
    onOnline();
  }

  function open(own, token) {
    own.socket = device.openSocket(`${device.apiUrl.replace(/^http/, 'ws')}/events`);
    own.pings = setInterval(() => ping(own), PING_EVERY_MS);
    ping(own);
    own.socket.onopen = () => {
      own.isOpen = true;
      own.socket.send(JSON.stringify({ token, cursor: store.getState().records.cursor }));
      ping(own);
    };
    own.socket.onmessage = ({ data }) => hear(own, JSON.parse(data)).catch(() => drop(own));
    own.socket.onclose = ({ code }) => {
      // The refresh says whether the token had merely expired or the member is out.
      if (TOKEN_REFUSED.includes(code)) session.token(token).catch(() => {});
      drop(own);
    };
  }

  async function connect() {
    if (signal.aborted) return;
    if (line) return line.isOpen && ping(line);
    const own = (line = {});
    try {
      // First, so that records also arrive on a network that lets no socket through.
      await pull();
      const token = await session.token();
      if (line === own) open(own, token);
    } catch {
      drop(own);
    }
  }

  const stopWatching = device.watchNetwork((mayBeReachable) => (mayBeReachable ? connect() : drop(line)));
  signal.addEventListener('abort', () => {
    stopWatching();
    drop(line);
  });
  connect();
}

import { refusalFor } from '../http/errors.js';
import { readCursor } from './cursor.js';
import { FEED_TABLES } from './position.js';
import { RightsChanged, subscribe } from './subscription.js';

const GREETING_MS = 10_000;
const HEARTBEAT_MS = 30_000;
const MAX_UNSENT_BYTES = 4_000_000;
const MAX_SOCKETS_PER_MEMBER = 50;
const MAX_FRAMES_PER_HEARTBEAT = 100;
const TOO_MANY_CODE = 4429;
const PONG = JSON.stringify({ type: 'pong' });

/** Keeps `value` in the set at `key` of `groups` until `socket` closes. */
function addUntilClosed(socket, groups, key, value) {
  const group = groups.get(key) ?? new Set();
  groups.set(key, group.add(value));
  socket.on('close', () => {
    group.delete(value);
    if (group.size === 0) groups.delete(key);
  });
}

/** Serves `GET /events`. A socket closes with 4000 plus the HTTP status that a request would have got. */
export function serveSockets(app, { store, changes, tokens, log }) {
  const byWorkspace = new Map();
  const socketsByMember = new Map();

  changes.on('change', (workspaceId, table) => byWorkspace.get(workspaceId)?.forEach((s) => s.wake([table])));
  changes.on('missed', () => byWorkspace.forEach((group) => group.forEach((s) => s.wake(FEED_TABLES))));

  function closeFor(socket, error) {
    const status = error instanceof RightsChanged ? 409 : refusalFor(error)?.status;
    if (!status) log.error({ err: error }, 'A socket failed');
    socket.close(4000 + (status ?? 500));
  }

  function join(socket, { token, cursor }) {
    const actor = tokens.read(token);
    if (socketsByMember.get(actor.memberId)?.size >= MAX_SOCKETS_PER_MEMBER)
      return socket.close(TOO_MANY_CODE);
    addUntilClosed(socket, socketsByMember, actor.memberId, socket);
    const subscription = subscribe({
      store,
      actor,
      cursor: readCursor(cursor),
      onEvent: (event) =>
        socket.bufferedAmount > MAX_UNSENT_BYTES ? socket.terminate() : socket.send(JSON.stringify(event)),
      onFailure: (error) => closeFor(socket, error),
    });
    addUntilClosed(socket, byWorkspace, actor.workspaceId, subscription);
    // Apps can't see the protocol's own pings, so any later frame asks whether the line is alive.
    socket.on('message', () => subscription.caughtUp.then(() => socket.send(PONG)));
  }

  /** Closes a socket that stops answering pings or sends too many frames. */
  function monitorSocket(socket) {
    let answered = true;
    let frameCount = 0;
    const heartbeat = setInterval(() => {
      if (!answered) return socket.terminate();
      answered = false;
      frameCount = 0;
      socket.ping();
    }, HEARTBEAT_MS);
    socket.on('message', () => {
      frameCount += 1;
      if (frameCount > MAX_FRAMES_PER_HEARTBEAT) socket.close(TOO_MANY_CODE);
    });
    socket.on('pong', () => (answered = true));
    socket.on('close', () => clearInterval(heartbeat));
  }

  app.get('/events', { websocket: true }, (socket) => {
    monitorSocket(socket);
    const greetingDue = setTimeout(() => socket.close(4408), GREETING_MS).unref();
    socket.once('message', (frame) => {
      clearTimeout(greetingDue);
      try {
        join(socket, JSON.parse(frame));
      } catch (error) {
        socket.close(4000 + (refusalFor(error)?.status ?? 400));
      }
    });
  });
}

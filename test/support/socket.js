import { once } from 'node:events';
import WebSocket from 'ws';

/** Opens `/events` as a member and waits until it has caught up. `closed` gives the code that it closes with. */
export async function listenAs(server, member, cursor) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/events`);
  const events = [];
  const closed = once(socket, 'close').then(([code]) => code);
  const caughtUp = new Promise((resolve) =>
    socket.on('message', (frame) => {
      const event = JSON.parse(frame);
      if (event.type === 'pong') resolve();
      else events.push(event);
    }),
  );
  await once(socket, 'open');
  socket.send(JSON.stringify({ token: await member.token(), cursor }));
  socket.send('ping');
  await Promise.race([caughtUp, closed]);
  return { events, closed, send: (frame) => socket.send(frame), close: (code) => socket.close(code) };
}

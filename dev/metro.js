import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout as pause } from 'node:timers/promises';
import proxy from '@fastify/http-proxy';
import WebSocket from 'ws';
import { freePort } from './server-process.js';

const EXPO = createRequire(import.meta.url).resolve('expo/bin/cli');

// No account, telemetry or download: the bundler works with no internet.
const SELF_CONTAINED = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

function bridge(socket, url) {
  const upstream = new WebSocket(url);
  const opened = new Promise((resolve) => upstream.on('open', resolve));
  socket.on('message', (data) => opened.then(() => upstream.send(String(data))));
  upstream.on('message', (data) => socket.send(String(data)));
  upstream.on('error', () => socket.close());
  upstream.on('close', () => socket.close());
  socket.on('close', () => upstream.close());
}

/** Starts Expo's bundler. Phones talk to it directly; browsers reach it through the server, on one origin. */
export async function startMetro({ apiUrl }) {
  const port = await freePort();
  const origin = `127.0.0.1:${port}`;
  const child = spawn(process.execPath, [EXPO, 'start', '--port', port], {
    env: { ...process.env, ...SELF_CONTAINED, EXPO_PUBLIC_API_URL: apiUrl },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  process.on('exit', () => child.kill());

  return {
    port,

    mountOn(app) {
      for (const path of ['/hot', '/message']) {
        app.get(path, { websocket: true }, (socket) => bridge(socket, `ws://${origin}${path}`));
      }
      app.register(proxy, {
        upstream: `http://${origin}`,
        routes: [
          '/app',
          '/app/*',
          '/index.bundle',
          '/index.map',
          '/assets/*',
          '/favicon.ico',
          '/symbolicate',
          '/domain/*',
          '/frontend/*',
          '/node_modules/*',
        ],
        replyOptions: { rewriteRequestHeaders: (_, { origin: _origin, ...headers }) => headers },
      });
    },

    /** Builds the web app once, so that it opens at once. */
    async warmUp() {
      const get = (path) => fetch(`http://${origin}${path}`).then((response) => response.text());
      let page;
      while (!(page = await get('/').catch(() => pause(300)))) {
        if (child.exitCode !== null) throw new Error('The bundler stopped.');
      }
      await get(page.match(/<script src="([^"]+)"/)[1]);
    },
  };
}

import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { after } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { createAdapters } from '../../../backend/adapters/index.js';
import { startStandIns } from '../../../dev/stand-ins/index.js';

export async function waitUntil(check) {
  const deadline = Date.now() + 10_000;
  while (!check()) {
    if (Date.now() > deadline) throw new Error(`This never came true: ${check}`);
    await pause(5);
  }
  return check();
}

/** A loopback HTTP server that lasts as long as the test. Gives its origin. */
export async function serve(t, handler) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

/** Points an account at a webhook that reads with `adapter`, and gathers the events. */
export async function listenTo(t, adapter, account) {
  const events = [];
  const origin = await serve(t, async (request, response) => {
    const url = origin + request.url;
    if (request.method === 'GET') return response.end(new URL(url).searchParams.get('hub.challenge'));
    const rawBody = await buffer(request);
    const read = adapter.readWebhook(account.credentials, { url, headers: request.headers, rawBody });
    events.push(...(read ?? []));
    response.writeHead(read ? 200 : 403).end();
  });
  const webhookUrl = `${origin}/hook?workspace=1#rc=3&rp=all`;
  await account.pointAt({ webhookUrl, verifyToken: 'token' });
  return { events, webhookUrl };
}

/** The stand-ins and the real adapters, for one test file. */
export async function startRig() {
  const standIns = await startStandIns();
  const made = [];
  function adaptersWith(settings) {
    const adapters = createAdapters({
      smtpUrl: standIns.env.SMTP_URL,
      mailFrom: standIns.env.MAIL_FROM,
      messengerApiUrl: standIns.env.MESSENGER_API_URL,
      channelManagerApiUrl: standIns.env.CHANNEL_MANAGER_API_URL,
      allowedPrivateHosts: standIns.env.ALLOWED_PRIVATE_HOSTS.split(','),
      ...settings,
    });
    made.push(adapters);
    return adapters;
  }
  after(() => Promise.all([...made, standIns].map((part) => part.close())));
  return { standIns, adaptersWith, ...adaptersWith() };
}

export const verdictOf = ({ outcome, reason }) => `${outcome} ${reason}`;

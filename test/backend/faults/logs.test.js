import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { once } from 'node:events';
import WebSocket from 'ws';
import { lastCodeFor } from '../../../dev/accounts.js';
import { createPlatformStay } from '../../support/channel-manager.js';
import { linkTo, tap } from '../../support/guest-pages.js';
import { startTestServer } from '../../support/server.js';
import { waitUntil } from '../../support/wait-until.js';
import { LUCIA, newStay, untilStatus } from '../../support/workspace.js';

const MESSAGE_TEXT = 'The key is under the blue flowerpot';
const URL_TOKEN = 'f00dfeed'.repeat(4);

const logLines = [];
const logStream = { write: (line) => logLines.push(line) };
const server = await startTestServer({ settings: { LOG_LEVEL: 'debug' }, logStream });
after(server.close);

let stay, sentinelValues;

before(async () => {
  stay = await newStay(server, { inDays: -1 });
  sentinelValues = [
    MESSAGE_TEXT,
    URL_TOKEN,
    LUCIA.guestPhone.slice(1),
    LUCIA.guestEmail,
    lastCodeFor(server, stay.owner.email),
    await stay.owner.token(),
    stay.sms.credentials.authToken,
    stay.messenger.credentials.accessToken,
    stay.messenger.credentials.appSecret,
    stay.email.credentials.smtp.password,
  ];
});

function assertNoSentinelValue() {
  // A timestamp or process id could hold a code's digits by chance.
  const log = logLines.join('').replace(/"(time|pid)":\d+/g, '');
  assert.deepEqual(
    sentinelValues.filter((value) => log.includes(value)),
    [],
  );
}

const waitForLogLine = (pattern) => waitUntil(() => logLines.find((line) => pattern.test(line)));

const sendMessage = (channel) =>
  stay.owner.post('/messages', { bookingId: stay.booking.id, channel, body: MESSAGE_TEXT });

/** A real PostgreSQL error, whose message quotes every sentinel value. */
const throwDatabaseError = () => server.db.owner.query('select $1::uuid', [sentinelValues.join('\n  at ')]);

test('sends, refusals and replies on every channel log no sentinel value', async () => {
  for (const channel of ['messenger', 'sms', 'email']) {
    const from = channel === 'email' ? LUCIA.guestEmail : LUCIA.guestPhone;
    await stay[channel].guestWrites({ from, body: MESSAGE_TEXT });
    await server.settle();
    stay[channel].failNext('refuse');
    await untilStatus(stay.owner, await sendMessage(channel), 'failed');
    await sendMessage(channel);
  }
  await server.settle();
  assertNoSentinelValue();
});

test('a refused platform message and a refused key log no sentinel value', async () => {
  const { owner, account, booking, runPull } = await createPlatformStay(server, LUCIA);
  sentinelValues.push(...Object.values(account.credentials));
  account.revoke();
  await owner.post('/messages', { bookingId: booking.id, channel: 'platform', body: MESSAGE_TEXT });
  await runPull();
  assertNoSentinelValue();
});

test('a token in a URL is not logged', async () => {
  await fetch(`${server.url}/stay/${URL_TOKEN}`);
  await once(new WebSocket(`${server.url.replace('http', 'ws')}/health?token=${URL_TOKEN}`), 'close');
  await waitForLogLine(/no websocket handler/);
  assertNoSentinelValue();
});

test('a guest page’s token is not logged, also when the page fails', async (t) => {
  const url = await linkTo(stay.owner, 'bookings', stay.booking);
  sentinelValues.push(url.split('/').at(-1));
  assert.equal((await tap(url)).status, 200);
  await server.db.owner.query('alter table stay_links rename to broken');
  t.after(() => server.db.owner.query('alter table broken rename to stay_links'));
  assert.match((await tap(url)).text, /This page could not load/);
  await waitForLogLine(/A guest page failed/);
  assertNoSentinelValue();
});

test('a database error in a request is logged by its code and route', async (t) => {
  t.mock.method(server.adapters.sms, 'check', throwDatabaseError);
  await stay.owner.call('PUT', '/connections/sms', stay.sms.credentials);
  assert.match(await waitForLogLine(/A request failed/), /"code":"22P02".*"route":"\/connections\/sms"/);
  assertNoSentinelValue();
});

test('an SMTP error is logged without the server’s response or the recipient', async (t) => {
  const response = `550 <${LUCIA.guestEmail}> rejected: ${MESSAGE_TEXT}`;
  const error = Object.assign(new Error(response), {
    code: 'EENVELOPE',
    response,
    rejected: [LUCIA.guestEmail],
  });
  t.mock.method(server.adapters.email, 'send', () => Promise.reject(error));
  await sendMessage('email');
  await waitForLogLine(/EENVELOPE/);
  assertNoSentinelValue();
});

test('an error that is logged without a text does not lend its message', () => {
  server.app.log.error(new RangeError(MESSAGE_TEXT));
  assert.match(logLines.at(-1), /RangeError.*logs\.test\.js/);
  assertNoSentinelValue();
});

test('a failed job is logged by its name, without its error’s message', async (t) => {
  t.mock.method(server.adapters.sms, 'listReceived', throwDatabaseError);
  await server.db.owner.query(`select graphile_worker.add_job('poll_sms_lists')`);
  assert.match(await waitForLogLine(/A job failed/), /"task":"read_sms_list"/);
  assertNoSentinelValue();
});

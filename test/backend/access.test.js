import assert from 'node:assert/strict';
import { test } from 'node:test';
import { askForCode } from '../../dev/accounts.js';
import { apiClient } from '../../dev/api-client.js';
import { getSharedServer } from '../support/shared-server.js';
import { listenAs } from '../support/socket.js';
import { loadAll, newEmail, newOwner } from '../support/workspace.js';

const server = await getSharedServer();

const MINUTE = 60_000;
const { anonymous } = server;
const logIn = (email, code, more) => anonymous.call('POST', '/auth/login', { email, code, ...more });
const logInRightly = async (email, more) => logIn(email, await askForCode(server, email), more);
const refresh = (refreshToken) => anonymous.call('POST', '/auth/refresh', { refreshToken });
const otherThan = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');
const subjectsTo = (email) =>
  server.standIns.mail.serverMail.filter(({ to }) => to === email).map(({ subject }) => subject);
const outcome = ({ status, body }) => `${status} ${body.code}`;

async function requestAccess(email = newEmail('host')) {
  await anonymous.post('/access-requests', {
    name: 'Ana',
    businessName: 'Casa Ana',
    email,
    apartmentCount: '4',
  });
  return email;
}

test('a request stays pending until the operator approves it, and both sides hear by email', async () => {
  const email = newEmail('ana');
  await requestAccess(`  ${email.toUpperCase()} `);
  await requestAccess(email);
  await server.settle();
  assert.deepEqual(subjectsTo(email), ['We have your request for Innlet']);
  assert.deepEqual(subjectsTo('operator@example.com'), ['A host asks for access to Innlet']);
  assert.deepEqual(
    (await server.operator.listRequests()).map((request) => request.email),
    [email],
  );
  assert.equal(outcome(await logInRightly(email)), '403 pending');

  await server.operator.approve(email);
  assert.ok(subjectsTo(email).includes('Your Innlet access is approved'));
  const { body } = await logInRightly(email, { timeZone: 'Europe/Madrid' });
  await logInRightly(email, { timeZone: 'Asia/Tokyo' });
  const { workspaces, members } = await loadAll(apiClient(server.url, () => body.accessToken));
  assert.deepEqual(
    [workspaces[0].name, workspaces[0].timeZone, members[0].role],
    ['Casa Ana', 'Europe/Madrid', 'owner'],
  );
});

test('a stranger, a rejected host and a suspended one are each told where they stand', async () => {
  assert.equal(outcome(await logInRightly(newEmail('stranger'))), '403 pending');

  const rejected = await requestAccess();
  await server.operator.reject(rejected);
  assert.equal(outcome(await logInRightly(rejected)), '403 rejected');

  const owner = await newOwner(server);
  const socket = await listenAs(server, owner);
  await server.operator.suspend(owner.email);
  assert.equal(await socket.closed, 4403);
  assert.equal(outcome(await owner.call('GET', '/sync')), '403 suspended');
  assert.equal(outcome(await logInRightly(owner.email)), '403 suspended');
});

test('a bad request names each field at fault', async () => {
  const request = { name: ' ', businessName: 'Casa', email: 'ana@', apartmentCount: 1.5 };
  const { status, body } = await anonymous.call('POST', '/access-requests', request);
  assert.equal(status, 400);
  assert.deepEqual(Object.keys(body.fields), ['name', 'email', 'apartmentCount']);
});

test('a code is stored hashed, may be pasted with spaces, and works once', async () => {
  const { email } = await newOwner(server);
  const code = await askForCode(server, email);
  const { rows } = await server.db.owner.query('select code_hash from sign_in_codes where email = $1', [
    email,
  ]);
  assert.ok(!rows[0].code_hash.includes(code));

  const pasted = ` ${code.slice(0, 3)} ${code.slice(3)}\n`;
  const answers = await Promise.all([logIn(email, pasted), logIn(email, pasted), logIn(email, pasted)]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 401, 401]);
});

test('a code survives four wrong tries, and dies at five or after ten minutes', async () => {
  const { email } = await newOwner(server);
  async function afterWrongTries(count) {
    const code = await askForCode(server, email);
    await Promise.all(Array.from({ length: count }, () => logIn(email, otherThan(code))));
    return logIn(email, code);
  }
  assert.equal((await afterWrongTries(4)).status, 200);
  assert.equal(outcome(await afterWrongTries(5)), '401 code_expired');

  const code = await askForCode(server, email);
  await server.pass(10 * MINUTE);
  assert.equal(outcome(await logIn(email, code)), '401 code_expired');
});

test('codes are limited per address and per client', async () => {
  await server.pass(10 * MINUTE);
  const ask = async (email) => (await anonymous.call('POST', '/auth/code', { email })).status;
  const email = newEmail('eager');
  const statuses = [];
  for (let count = 0; count < 6; count += 1) statuses.push(await ask(email));
  assert.deepEqual(statuses, [200, 200, 200, 200, 200, 429]);

  const spread = await Promise.all(Array.from({ length: 56 }, () => ask(newEmail('many'))));
  assert.equal(spread.filter((status) => status === 429).length, 2);
  await server.pass(10 * MINUTE);
  assert.equal(await ask(email), 200);
});

test('a token expires, a refresh can be repeated until its successor is used, and sign-out ends both', async () => {
  const { email } = await newOwner(server);
  const { body: first } = await logInRightly(email);
  const sync = (token) => apiClient(server.url, () => token).call('GET', '/sync');
  await server.pass(16 * MINUTE);
  assert.equal((await sync(first.accessToken)).status, 401);

  const { body: second } = await refresh(first.refreshToken);
  assert.equal((await refresh(first.refreshToken)).body.refreshToken, second.refreshToken);
  const { body: third } = await refresh(second.refreshToken);
  assert.equal((await refresh(first.refreshToken)).status, 401);
  assert.equal((await sync(third.accessToken)).status, 200);

  const socket = await listenAs(server, { token: () => third.accessToken });
  await anonymous.post('/auth/logout', third);
  assert.equal(await socket.closed, 4401);
  assert.equal((await sync(third.accessToken)).status, 401);
  assert.equal((await refresh(third.refreshToken)).status, 401);
});

test('a browser gets its refresh token only as an HttpOnly cookie', async () => {
  const { email } = await newOwner(server);
  const { body, headers } = await logInRightly(email, { cookie: true });
  assert.equal(body.refreshToken, undefined);
  assert.match(headers['set-cookie'][0], /HttpOnly; SameSite=Strict/);

  const refreshed = await anonymous.post(
    '/auth/refresh',
    {},
    { cookie: headers['set-cookie'][0].split(';')[0] },
  );
  assert.deepEqual(Object.keys(refreshed), ['accessToken', 'memberId', 'workspaceId']);
});

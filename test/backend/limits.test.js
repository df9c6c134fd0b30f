import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { signIn } from '../../dev/accounts.js';
import { formWith } from '../../dev/api-client.js';
import { collectRoutes } from '../../dev/route-list.js';
import { createPdf } from '../support/attachments.js';
import { jpeg } from '../support/pictures.js';
import { startTestServer } from '../support/server.js';
import { listenAs } from '../support/socket.js';
import { addApartment, newEmail, newOwner, newStay, threadOf } from '../support/workspace.js';

const RATE_LIMIT = 1000;
const server = await collectRoutes(() =>
  startTestServer({ settings: { RATE_LIMIT_PER_MINUTE: String(RATE_LIMIT) } }),
);
const { routes } = server;
after(() => server.close());

const createStay = (channels = []) => newStay(server, { channels });

/** Copies the row `id` until there are `total` of it. `overrides` is an SQL expression for a JSON object. */
const copyRow = (table, id, total, overrides = `'{}'::jsonb`) =>
  server.db.owner.query(
    `insert into ${table} select copy.* from ${table} original, generate_series(2, $2) number,
       jsonb_populate_record(original, jsonb_build_object('id', md5(original.id::text || number)) || ${overrides}) copy
     where original.id = $1`,
    [id, total],
  );

const UNSTORABLE_VALUES = {
  'a NUL character': 'a\0b',
  'a lone surrogate': 'a\ud800b',
  'text of 10,001 characters': 'x'.repeat(10_001),
  'a number past 32 bits': 2 ** 40,
  'a list of 1,001 ids': Array.from({ length: 1001 }, () => randomUUID()),
  'a translation of 5,001 characters': { en: 'x'.repeat(5001) },
  'a NUL character in a map key': { 'a\0b': null },
};

const routeFields = routes.flatMap(({ key, schema }) =>
  Object.entries({ ...schema?.body?.shape, ...schema?.querystring?.shape }).map(([name, fieldSchema]) => ({
    label: `${key} ${name}`,
    fieldSchema,
  })),
);

// These are compared with known values or echoed as plain text, and never stored.
const UNSTORED_FIELD = /^GET \/sync since$| hub\.|\/import mapping$| refreshToken$/;

for (const [description, value] of Object.entries(UNSTORABLE_VALUES)) {
  test(`no stored field of any route accepts ${description}`, () => {
    const storedFields = routeFields.filter(({ label }) => !UNSTORED_FIELD.test(label));
    assert.ok(storedFields.length > 200);
    const acceptingFields = storedFields.filter(
      ({ fieldSchema }) => fieldSchema.safeParse(value).data !== undefined,
    );
    assert.deepEqual(
      acceptingFields.map(({ label }) => label),
      [],
    );
  });
}

test('a NUL character in any path parameter is refused', async () => {
  const authorization = `Bearer ${await (await newOwner(server)).token()}`;
  for (const { method, url } of routes.filter((route) => route.url.includes(':'))) {
    const request = { method, url: url.replace(/:\w+/g, 'a%00b'), headers: { authorization } };
    const { statusCode } = await server.app.inject(request);
    assert.ok([400, 404].includes(statusCode), `${method} ${url} returned ${statusCode}`);
  }
});

test('a time that PostgreSQL cannot store is refused', async () => {
  const { owner } = await createStay();
  for (const startedAt of ['0000-01-01T00:00:00Z', '2027-01-01T00:00:00+23:00']) {
    const { status } = await owner.call('POST', '/call-logs', { number: '+447700900101', startedAt });
    assert.equal(status, 400);
  }
});

test('a JSON body over 1 MiB is refused', async () => {
  const request = { method: 'POST', url: '/auth/code', payload: { email: 'x'.repeat(1024 * 1024) } };
  assert.equal((await server.app.inject(request)).statusCode, 413);
});

test('a webhook body over 4 MB is refused', async () => {
  const request = {
    method: 'POST',
    url: `/webhooks/sms/${randomUUID()}`,
    payload: { body: 'x'.repeat(4_000_000) },
  };
  assert.equal((await server.app.inject(request)).statusCode, 413);
});

const photoBytes = await jpeg('teal');
const UNIQUE_STORAGE_PATH = `jsonb_build_object('storage_path', original.storage_path || number)`;
const COUNTED_RECORDS = [
  {
    table: 'templates',
    max: 200,
    path: '/templates',
    getBody: () => ({ name: 'Hello', bodies: { en: 'Hello' } }),
  },
  {
    table: 'apartments',
    max: 1000,
    existingCount: 1,
    path: '/apartments',
    getBody: () => ({ name: 'Loft' }),
  },
  {
    table: 'members',
    max: 2000,
    existingCount: 1,
    path: '/members',
    getBody: () => ({ email: newEmail('member') }),
    overrides: `jsonb_build_object('email', number || '@example.com')`,
  },
  {
    table: 'stock_items',
    max: 500,
    path: '/stock-items',
    getBody: ({ apartment }) => ({ apartmentId: apartment.id, name: randomUUID() }),
  },
  { table: 'shopping_items', max: 1000, path: '/shopping-items', getBody: () => ({ name: randomUUID() }) },
  {
    table: 'documents',
    max: 100,
    path: '/media',
    overrides: UNIQUE_STORAGE_PATH,
    getBody: ({ booking }) => formWith({ kind: 'contract', bookingId: booking.id }, createPdf().bytes),
  },
  {
    table: 'photos',
    max: 500,
    path: '/media',
    overrides: UNIQUE_STORAGE_PATH,
    getBody: ({ apartment }) =>
      formWith({ kind: 'photo', album: 'team', apartmentId: apartment.id }, photoBytes),
  },
];

for (const { table, max, existingCount = 0, path, getBody, overrides } of COUNTED_RECORDS) {
  test(`${table}: number ${max} is accepted and the next is refused`, async () => {
    const stay = await createStay();
    const createRecord = () => stay.owner.call('POST', path, getBody(stay));
    await copyRow(table, (await createRecord()).body.id, max - existingCount - 1, overrides);
    assert.equal((await createRecord()).status, 201);
    const { status, body } = await createRecord();
    assert.deepEqual([status, body.code], [409, 'limit_reached']);
  });
}

test('a repeated create at the limit returns its record', async () => {
  const owner = await newOwner(server);
  const { id } = await addApartment(owner);
  await copyRow('apartments', id, 1000);
  assert.equal((await addApartment(owner, { id })).id, id);
});

test('a map field cannot grow past 5,000 entries', async () => {
  const owner = await newOwner(server);
  const alertRecipients = Object.fromEntries(Array.from({ length: 5001 }, () => [randomUUID(), null]));
  const { body } = await owner.call('PATCH', `/workspaces/${owner.workspaceId}`, { alertRecipients });
  assert.equal(body.code, 'limit_reached');
});

test('a member keeps the 100 most recently used devices', async () => {
  const owner = await newOwner(server);
  const [device] = (await owner.get('/devices')).devices;
  await copyRow(
    'sessions',
    device.id,
    100,
    `jsonb_build_object('token_hash', original.token_hash || number)`,
  );
  const newDevice = await signIn(server, owner.email);
  assert.equal((await newDevice.get('/devices')).devices.length, 100);
});

const getStatusFrom = async (remoteAddress, url) =>
  (await server.app.inject({ url, remoteAddress })).statusCode;

async function exhaustRateLimit(remoteAddress, url) {
  for (let count = 0; count < RATE_LIMIT; count += 1) await getStatusFrom(remoteAddress, url);
}

test('public routes are rate limited per client address', async () => {
  await exhaustRateLimit('127.0.0.2', '/media/unknown');
  assert.equal(await getStatusFrom('127.0.0.2', '/health'), 429);
  assert.equal(await getStatusFrom('127.0.0.3', '/health'), 200);
});

test('webhooks are rate limited per connection', async () => {
  const [busyUrl, idleUrl] = [randomUUID(), randomUUID()].map((id) => `/webhooks/messenger/${id}`);
  await exhaustRateLimit('127.0.0.4', busyUrl);
  assert.equal(await getStatusFrom('127.0.0.4', busyUrl), 429);
  assert.equal(await getStatusFrom('127.0.0.4', idleUrl), 400);
});

test('a member may check a connection 60 times a minute', async () => {
  const owner = await newOwner(server);
  const statuses = [];
  for (let count = 0; count < 61; count += 1)
    statuses.push((await owner.call('PUT', '/connections/sms', {})).status);
  assert.deepEqual(statuses.slice(-2), [400, 429]);
});

test('a member’s 51st socket is closed', async () => {
  const owner = await newOwner(server);
  await Promise.all(Array.from({ length: 50 }, () => listenAs(server, owner)));
  assert.equal(await (await listenAs(server, owner)).closed, 4429);
});

test('a socket that sends over 100 frames in 30 seconds is closed', async () => {
  const { send, closed } = await listenAs(server, await newOwner(server));
  for (let count = 0; count < 100; count += 1) send('ping');
  assert.equal(await closed, 4429);
});

async function receiveMessage(fields) {
  const { owner, booking, messenger } = await createStay(['messenger']);
  await messenger.guestWrites({ from: booking.guestPhone, ...fields });
  await server.settle();
  return (await threadOf(owner, booking))[0];
}

test('a guest’s message with a NUL character and a lone surrogate is kept', async () => {
  assert.equal((await receiveMessage({ body: 'Locked\0 out\ud83d' })).body, 'Locked out\ufffd');
});

test('a guest’s message over 50,000 characters is cut, also inside an emoji', async () => {
  const { body } = await receiveMessage({ body: '🔑'.repeat(30_000) });
  assert.deepEqual([body.length, body.at(-1)], [50_000, '…']);
});

test('a guest’s SQL and markup are stored as text', async () => {
  const body = `'); drop table messages; -- <script>$1</script> \\u0000`;
  assert.equal((await receiveMessage({ body })).body, body);
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  parseBooking,
  parseMessage,
  parseWebhook,
} from '../../../backend/adapters/channel-manager/parsing.js';
import { buildQueryString, signRequest } from '../../../backend/adapters/channel-manager/signing.js';
import { serve, startRig, verdictOf } from './rig.js';

const { standIns, channelManager, adaptersWith } = await startRig();

function createAccount() {
  const account = standIns.channelManager.openAccount(randomUUID());
  const { id: propertyId } = account.addProperty({ name: 'Harbour Loft' });
  const stay = { propertyId, checkIn: '2027-02-10', checkOut: '2027-02-14' };
  const externalBookingId = String(account.storeBooking(stay).id);
  const send = (body) => channelManager.send(account.credentials, { externalBookingId, body });
  return { account, credentials: account.credentials, stay, externalBookingId, send };
}

const computeSignature = (request) =>
  signRequest(
    { apiKey: 'demo-key', apiSecret: 'demo-secret' },
    { now: new Date('2027-01-07T10:00:00.123Z'), nonce: '00000000-0000-4000-8000-000000000001', ...request },
  )['x-signature'];

test('a query is signed in sorted order', () => {
  const query = { showCancellation: true, pageSize: 100, page: 1, modifiedFrom: '2027-01-06' };
  assert.equal(
    computeSignature({ method: 'GET', path: '/api/reservations', queryString: buildQueryString(query) }),
    'mfuMTu1ImbSQrZPZ9MLW1rXnznPizTSQwfTcTp1sm8E=',
  );
});

test('a body is signed by its hash', () => {
  const path = '/api/reservations/9001/messages/send-message-to-guest';
  assert.equal(
    computeSignature({ method: 'POST', path, queryString: '', body: '{"messageBody":"Hola"}' }),
    'L5GuszmEu93BtswSFlNcj28a+rmWx8Yub9ym/ovRsrM=',
  );
});

test('a booking is parsed into clean fields, and its creation time is read as Berlin time', () => {
  const row = {
    ...{ id: 9001, 'reference-id': 'HMTEST0001', type: 'modification of booking', apartment: { id: 501 } },
    ...{ arrival: '2027-02-10', departure: '2027-02-14', 'created-at': '2027-01-07 10:58' },
    ...{ 'guest-name': ' Lucía\n Ortega ', email: 'Lucia@Example.org', phone: '0034 600 00 00 00' },
    ...{ channel: { channel_id: 74 }, adults: 2, children: 0, price: '480.5', language: 'ES' },
  };
  assert.deepEqual(parseBooking(row), {
    ...{
      externalId: '9001',
      externalPropertyId: '501',
      cancelled: false,
      bookedAt: '2027-01-07T09:58:00.000Z',
    },
    fields: {
      ...{
        source: 'platformA',
        externalReference: 'HMTEST0001',
        checkIn: '2027-02-10',
        checkOut: '2027-02-14',
      },
      ...{ guestName: 'Lucía Ortega', guestEmail: 'lucia@example.org', guestPhone: '+34600000000' },
      ...{ guestLanguage: 'es', adults: 2, children: 0, price: 480.5, blocked: false },
    },
  });
});

test('empty and invalid booking fields are omitted', () => {
  const row = {
    id: 1,
    'guest-name': '',
    email: 'n/a',
    phone: 'n/a',
    language: '',
    adults: 0,
    price: null,
  };
  assert.deepEqual(parseBooking({ ...row, arrival: '2027-02-10', departure: '2027-02-10' }).fields, {
    blocked: false,
  });
});

test('a channel without an id is recognised by its name', () => {
  const sources = ['Airbnb', 'Booking.com', 'Direct booking', 'FeWo-direkt'].map(
    (name) => parseBooking({ id: 1, channel: { name } }).fields.source,
  );
  assert.deepEqual(sources, ['platformA', 'platformB', 'direct', 'other']);
});

test('a guest’s plain text is not parsed as HTML', () => {
  const message = 'We are <4 people &amp; a dog\n<3';
  assert.equal(parseMessage({ id: 1, type: '1', message }).body, message);
});

test('any webhook body gives null or a numeric booking id', () => {
  const data = fc.oneof(fc.jsonValue(), fc.record({ id: fc.jsonValue(), booking: fc.jsonValue() }));
  const push = fc.record({ action: fc.constantFrom('newReservation', 'newMessage', 'constructor'), data });
  const isSafe = (body) => parseWebhook(body) === null || /^\d+$/.test(parseWebhook(body).externalBookingId);
  fc.assert(fc.property(fc.oneof(fc.jsonValue(), push), isSafe), { seed: 1 });
});

test('bookings are read from every page', async () => {
  const { account, credentials, stay } = createAccount();
  for (let index = 0; index < 230; index += 1) account.storeBooking(stay);
  assert.equal((await channelManager.listChangedBookings(credentials, new Date())).length, 231);
});

test('a key without the guest data permission fails the check', async () => {
  const { account, credentials } = createAccount();
  account.hasGuestDataPermission = false;
  assert.match((await channelManager.check(credentials)).message, /Guest Data permission/);
});

test('a 401 is retried once with a new nonce', async (t) => {
  const nonces = new Set();
  const channelManagerApiUrl = await serve(t, ({ headers }, response) => {
    nonces.add(headers['x-nonce']);
    response.writeHead(401).end('{}');
  });
  const adapter = adaptersWith({ channelManagerApiUrl }).channelManager;
  await assert.rejects(adapter.listProperties(createAccount().credentials), { reason: 'bad_credentials' });
  assert.equal(nonces.size, 2);
});

test('a proxy’s 404 page does not count as a deleted booking', async (t) => {
  const channelManagerApiUrl = await serve(t, (_, response) => response.writeHead(404).end('<h1>404</h1>'));
  const adapter = adaptersWith({ channelManagerApiUrl }).channelManager;
  await assert.rejects(adapter.getBooking(createAccount().credentials, '1'), { reason: 'service_down' });
});

test('text after a "<" reaches the guest', async () => {
  const { account, send } = createAccount();
  await send('Taxi < 20 €. Code 4821');
  assert.equal(account.sent[0].body, 'Taxi ＜ 20 €. Code 4821');
});

const EXPECTED_BY_FAULT = {
  refuse: 'refused content_refused',
  'rate-limit': 'retry service_down',
  'server-error': 'unknown no_answer',
  nonsense: 'unknown no_answer',
  'lose-answer': 'unknown no_answer',
};

for (const [fault, expected] of Object.entries(EXPECTED_BY_FAULT)) {
  test(`a send that meets the fault "${fault}" is ${expected}`, async () => {
    const { account, send } = createAccount();
    account.failNext(fault);
    assert.equal(verdictOf(await send('Hola')), expected);
  });
}

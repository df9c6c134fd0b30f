import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { RECORD_TYPES } from '#domain/records/index.js';
import { signIn } from '../../dev/accounts.js';
import { waitUntil } from '../support/wait-until.js';
import { startTestServer } from '../support/server.js';
import { listenAs } from '../support/socket.js';
import {
  addApartment,
  addBooking,
  loadAll,
  LUCIA,
  newEmail,
  newMember,
  newOwner,
  newStay,
  untilStatus,
} from '../support/workspace.js';

const server = await startTestServer();
after(server.close);

const { owner, apartment, booking, sms } = await newStay(server, { price: 7654.32 });
const elsewhere = await addApartment(owner, { name: 'Other Place' });
await addBooking(server, owner, {
  apartmentId: elsewhere.id,
  guestName: 'Other Guest',
  guestPhone: null,
  guestEmail: null,
});
await owner.post('/notes', { bookingId: booking.id, text: 'Private note' });
await owner.post('/notes', { bookingId: booking.id, text: 'Shared note', sharedWithProviders: true });
const template = await owner.post('/templates', { name: 'Secret template', bodies: { en: 'Hi' } });
await untilStatus(
  owner,
  await owner.post('/messages', { bookingId: booking.id, channel: 'sms', body: 'Planted text' }),
  'delivered',
);

const newProvider = (permissions) =>
  newMember(server, owner, { apartmentIds: [apartment.id], ...permissions });

test('every table that holds a workspace’s data has policies', async () => {
  const { rows } = await server.db.owner.query(`
    select c.relname, c.relrowsecurity and exists (select from pg_policy where polrelid = c.oid) as guarded
    from pg_class c join pg_attribute a on a.attrelid = c.oid where c.relkind = 'r' and a.attname = 'workspace_id'`);
  assert.deepEqual(
    rows.filter(({ guarded }) => !guarded),
    [],
  );
  for (const { table } of Object.values(RECORD_TYPES))
    assert.ok(
      rows.some(({ relname }) => relname === table),
      table,
    );
});

test('the database shows nothing to a connection that has not said who is acting', async () => {
  assert.deepEqual((await server.db.guarded.query('select * from booking_contacts')).rows, []);
  await assert.rejects(server.db.guarded.query('select * from sessions'), /permission denied/);
});

for (const combination of [0, 1, 2, 3, 4, 5, 6, 7]) {
  const [canSeeGuestContact, canSeeDocuments, canSeeMessages] = [1, 2, 4].map((bit) =>
    Boolean(combination & bit),
  );
  const permissions = { canSeeGuestContact, canSeeDocuments, canSeeMessages };

  test(`a provider receives just what is allowed by ${JSON.stringify(permissions)}`, async () => {
    const received = JSON.stringify(await loadAll(await newProvider(permissions)));
    const allowed = {
      'Harbour Loft': true,
      'Shared note': true,
      [LUCIA.guestName]: combination > 0,
      [LUCIA.guestPhone.slice(1)]: canSeeGuestContact,
      [LUCIA.guestEmail]: canSeeGuestContact,
      'Planted text': canSeeMessages,
      7654.32: false,
      'Private note': false,
      'Secret template': false,
      'Other Guest': false,
      [elsewhere.id]: false,
      [sms.credentials.from]: false,
    };
    for (const [planted, isAllowed] of Object.entries(allowed))
      assert.equal(received.includes(planted), isAllowed, planted);
  });
}

test('a provider with every permission still can’t do a host’s work', async () => {
  const provider = await newProvider({
    canSeeGuestContact: true,
    canSeeDocuments: true,
    canSeeMessages: true,
  });
  const attempts = [
    ['POST', '/apartments', { name: 'Mine' }],
    ['PATCH', `/apartments/${apartment.id}`, { doorCode: '0000' }],
    ['PATCH', `/bookings/${booking.id}`, { guestPhone: '+447700900999' }],
    ['DELETE', `/bookings/${booking.id}`],
    ['POST', '/templates', { name: 'Mine', bodies: { en: 'Hi' } }],
    ['POST', '/messages', { bookingId: booking.id, templateId: template.id }],
    ['POST', '/members', { email: newEmail('friend') }],
    ['PATCH', `/members/${provider.memberId}`, { role: 'manager' }],
    ['PATCH', `/workspaces/${owner.workspaceId}`, { name: 'Mine' }],
    ['DELETE', `/conversations/${booking.id}`],
    ['GET', '/connections/sms'],
    ['PUT', '/connections/sms', sms.credentials],
  ];
  for (const attempt of attempts)
    assert.equal((await provider.call(...attempt)).status, 403, attempt.join(' '));
});

test('a provider may answer a guest whose number they never see', async () => {
  const provider = await newProvider({ canSeeMessages: true });
  sms.failNext('refuse');
  const queued = await provider.post('/messages', {
    bookingId: booking.id,
    channel: 'sms',
    body: 'On my way',
  });
  const failed = await untilStatus(provider, queued, 'failed');
  const retried = await provider.post(`/messages/${queued.id}/retry`);
  const delivered = await untilStatus(provider, queued, 'delivered');
  assert.equal(sms.sent.at(-1).to, LUCIA.guestPhone);
  assert.ok(!JSON.stringify([queued, failed, retried, delivered]).includes(LUCIA.guestPhone.slice(1)));
});

test('another workspace can neither read, change, link to nor hear of a record', async () => {
  const stranger = await newOwner(server);
  const { events } = await listenAs(server, stranger);
  await owner.patch(`/bookings/${booking.id}`, { adults: 2 });
  const attempts = [
    [404, 'GET', `/bookings/${booking.id}`],
    [404, 'GET', `/sync/threads/${booking.id}`],
    [404, 'PATCH', `/apartments/${apartment.id}`, { name: 'Mine' }],
    [409, 'POST', '/apartments', { id: apartment.id, name: 'Mine' }],
    [400, 'POST', '/notes', { bookingId: booking.id, text: 'Hi' }],
    [400, 'POST', '/bookings', { ...booking, id: undefined }],
    [400, 'POST', '/messages', { bookingId: booking.id, channel: 'sms', body: 'Hi' }],
    [400, 'POST', '/members', { email: newEmail('friend'), apartmentIds: [apartment.id] }],
  ];
  for (const [status, ...attempt] of attempts)
    assert.equal((await stranger.call(...attempt)).status, status, attempt.join(' '));

  const own = await addApartment(stranger);
  await waitUntil(() => events.length > 0);
  assert.deepEqual(
    events.map(({ id }) => id),
    [own.id],
  );
});

test('a manager runs the team, but can’t touch the owner', async () => {
  const manager = await newMember(server, owner, { role: 'manager' });
  assert.equal((await manager.post('/members', { email: newEmail('cleaner') })).status, 'invited');
  assert.equal(
    (await manager.call('PATCH', `/members/${owner.memberId}`, { displayName: 'Nobody' })).status,
    403,
  );
  assert.equal((await manager.call('DELETE', `/members/${owner.memberId}`)).status, 403);
  assert.equal((await owner.call('PATCH', `/members/${owner.memberId}`, { role: 'manager' })).status, 403);
  assert.equal((await manager.call('POST', '/members', { email: owner.email })).status, 409);
});

test('an invite works only for its address, and revoking takes effect at once', async () => {
  const provider = await newProvider({ canSeeMessages: true });
  await server.settle();
  assert.ok(
    server.standIns.mail.serverMail.some(
      ({ to, subject }) => to === provider.email && /invites you/.test(subject),
    ),
  );
  await assert.rejects(signIn(server, `other.${provider.email}`), /pending/);

  const socket = await listenAs(server, provider);
  await owner.delete(`/members/${provider.memberId}`);
  assert.equal(await socket.closed, 4401);
  await assert.rejects(signIn(server, provider.email), /pending/);

  const again = await owner.post('/members', { email: provider.email });
  assert.deepEqual([again.id, again.canSeeMessages, again.apartmentIds], [provider.memberId, false, []]);
  await signIn(server, provider.email);
  assert.equal((await provider.call('GET', '/sync')).status, 401);
});

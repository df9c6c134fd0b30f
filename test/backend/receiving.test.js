import assert from 'node:assert/strict';
import { test } from 'node:test';
import { waitUntil } from '../support/wait-until.js';
import { getSharedServer } from '../support/shared-server.js';
import { listenAs } from '../support/socket.js';
import { addBooking, loadAll, LUCIA, newStay, threadOf, untilStatus } from '../support/workspace.js';

const server = await getSharedServer();

const STRANGER = '+447700900555';
const bodies = async (member, conversation) => (await threadOf(member, conversation)).map(({ body }) => body);
const unmatched = async (host) => (await loadAll(host)).conversations.filter(({ bookingId }) => !bookingId);

async function guestWrites(account, body, more) {
  await account.guestWrites({ from: LUCIA.guestPhone, body, ...more });
  await server.settle();
}

test('replies on all three channels join one thread, each announced to other devices', async () => {
  const { owner, booking, messenger, sms, email } = await newStay(server);
  const { events } = await listenAs(server, owner);
  const mail = await untilStatus(
    owner,
    await owner.post('/messages', { bookingId: booking.id, channel: 'email', body: 'Hola' }),
    'sent',
  );
  await guestWrites(messenger, '¿Podemos dejar las maletas? 🧳');
  await guestWrites(sms, 'Llegamos a las 3 + 1 bebé');
  await email.guestWrites({ from: LUCIA.guestEmail, body: '¡Gracias!' });

  await waitUntil(() => events.filter(({ type }) => type === 'message.received').length === 3);
  assert.deepEqual(await bodies(owner, booking), [
    'Hola',
    '¿Podemos dejar las maletas? 🧳',
    'Llegamos a las 3 + 1 bebé',
    '¡Gracias!',
  ]);
  assert.equal((await owner.get(`/messages/${mail.id}`)).status, 'delivered');
});

test('a webhook that comes twice makes one message, and one with a wrong signature makes none', async () => {
  const stay = await newStay(server, { channels: ['messenger', 'sms'] });
  for (const channel of ['messenger', 'sms']) {
    const repeat = () => guestWrites(stay[channel], channel, { id: 'same-id' });
    await Promise.all([repeat(), repeat()]);

    const { webhookUrl } = await stay.owner.get(`/connections/${channel}`);
    const headers = { 'x-hub-signature-256': `sha256=${'0'.repeat(64)}`, 'x-twilio-signature': 'AAAA' };
    const forged = await fetch(webhookUrl, {
      method: 'POST',
      headers,
      body: new URLSearchParams({ Body: 'Forged' }),
    });
    assert.equal(forged.status, 403);
  }
  await server.settle();
  assert.deepEqual(await bodies(stay.owner, stay.booking), ['messenger', 'sms']);
});

test('a text whose webhook never came is found in the gateway’s list', async () => {
  const { owner, booking, sms } = await newStay(server, { channels: ['sms'] });
  await guestWrites(sms, 'Arrived');
  await guestWrites(sms, 'Missed', { missed: true });
  await server.db.owner.query(`select graphile_worker.add_job('poll_sms_lists')`);
  await server.settle();
  assert.deepEqual(await bodies(owner, booking), ['Arrived', 'Missed']);
});

test('unread and waiting follow what the team has read and answered', async () => {
  const { owner, booking, sms } = await newStay(server, { channels: ['sms'] });
  const path = `/conversations/${booking.id}`;
  await guestWrites(sms, 'One\0');
  const seen = await owner.get(path);
  await guestWrites(sms, 'Two');
  await owner.patch(path, { readUpTo: seen.lastMessageAt });
  await owner.patch(path, { readUpTo: '2020-01-01T00:00:00Z' });
  const { unreadCount, waitingSince, lastMessage } = await owner.get(path);
  assert.deepEqual([unreadCount, waitingSince, lastMessage.body], [1, seen.lastMessageAt, 'Two']);

  await owner.post('/messages', { bookingId: booking.id, channel: 'messenger', body: 'This one fails' });
  assert.equal((await owner.get(path)).waitingSince, seen.lastMessageAt);
  await owner.post('/messages', { bookingId: booking.id, channel: 'sms', body: 'Sí' });
  assert.equal((await owner.get(path)).waitingSince, null);
});

test('a returning guest’s message goes to the nearest stay, and opens the window on the others', async () => {
  const { owner, apartment, booking, messenger } = await newStay(server, {
    channels: ['messenger'],
    inDays: 40,
  });
  const nearer = await addBooking(server, owner, { apartmentId: apartment.id, inDays: -8 });
  await guestWrites(messenger, 'I left my scarf');
  assert.deepEqual([await bodies(owner, nearer), await bodies(owner, booking)], [['I left my scarf'], []]);
  assert.ok((await owner.get(`/conversations/${booking.id}`)).messengerOpenUntil);
});

test('the messenger’s own spellings of a number reach the right thread', async () => {
  const { owner, apartment, messenger } = await newStay(server, { channels: ['messenger'] });
  const spellings = {
    '+5511987650001': '+551187650001',
    '+525500000001': '+5215500000001',
    '+541100000001': '+5491100000001',
  };
  for (const [guestPhone, from] of Object.entries(spellings)) {
    const booking = await addBooking(server, owner, { apartmentId: apartment.id, guestPhone });
    await guestWrites(messenger, guestPhone, { from });
    assert.deepEqual(await bodies(owner, booking), [guestPhone]);
  }
});

test('a stranger waits in Unmatched, can be answered, and once linked writes into that stay', async () => {
  for (const sender of [{ from: STRANGER }, { from: undefined, userId: 'ES.123456' }]) {
    const { owner, booking, messenger } = await newStay(server, { channels: ['messenger'] });
    await guestWrites(messenger, 'I am her partner', { ...sender, name: 'Pablo' });
    const [waiting] = await unmatched(owner);
    assert.equal(waiting.senderName, 'Pablo');
    await untilStatus(
      owner,
      await owner.post('/messages', { conversationId: waiting.id, channel: 'messenger', body: 'Whose?' }),
      'delivered',
    );

    await owner.post(`/conversations/${waiting.id}/link`, { bookingId: booking.id });
    await guestWrites(messenger, 'Lucía’s', sender);
    assert.deepEqual(await bodies(owner, booking), ['I am her partner', 'Whose?', 'Lucía’s']);
    assert.deepEqual(await unmatched(owner), []);
    assert.equal((await owner.get(`/bookings/${booking.id}`)).guestPhone, LUCIA.guestPhone);
  }
});

test('a booking that is added after its guest wrote takes the conversation over', async () => {
  const { owner, apartment, messenger } = await newStay(server, { channels: ['messenger'] });
  await guestWrites(messenger, 'Is May free?', { from: STRANGER });
  const booking = await addBooking(server, owner, { apartmentId: apartment.id, guestPhone: STRANGER });
  assert.deepEqual([await bodies(owner, booking), await unmatched(owner)], [['Is May free?'], []]);
  await untilStatus(
    owner,
    await owner.post('/messages', { bookingId: booking.id, channel: 'messenger', body: 'Booked' }),
    'delivered',
  );
});

test('STOP keeps texts from going until START', async () => {
  const { owner, booking, sms } = await newStay(server, { channels: ['sms'] });
  const text = () => owner.post('/messages', { bookingId: booking.id, channel: 'sms', body: 'Hola' });
  await guestWrites(sms, 'stop');
  assert.equal((await text()).reason, 'opted_out');
  await guestWrites(sms, 'START');
  await untilStatus(owner, await text(), 'delivered');
});

test('the host’s other mail is never stored', async () => {
  const { owner, email } = await newStay(server, { channels: ['email'] });
  await email.guestWrites({ from: 'bank@example.net', body: 'Your statement' });
  await email.guestWrites({ from: LUCIA.guestEmail, body: 'Hola' });
  const { messages } = await waitUntil(async () => {
    const all = await loadAll(owner);
    return all.messages.length > 0 && all;
  });
  assert.deepEqual(
    messages.map(({ body }) => body),
    ['Hola'],
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { waitUntil } from '../support/wait-until.js';
import { linkTo, visit } from '../support/guest-pages.js';
import { addTemplate, automaticMessages, bodiesOf } from '../support/scheduling.js';
import { getSharedServer } from '../support/shared-server.js';
import { loadAll, LUCIA, newMember, newStay, threadOf, addBooking } from '../support/workspace.js';

const server = await getSharedServer();

const BODIES = { es: 'Tu página: {stay_link}' };

/** Checks that a provider who reads messages can find the link's token nowhere. */
async function assertHidden({ owner, apartment, booking }, url) {
  const token = url.split('/').at(-1);
  const provider = await newMember(server, owner, {
    role: 'provider',
    apartmentIds: [apartment.id],
    canSeeMessages: true,
    canSeeGuestContact: true,
  });
  const seen = JSON.stringify([await loadAll(provider), await threadOf(provider, booking)]);
  assert.ok(seen.includes('[guest page link]') && !seen.includes(token));
  assert.deepEqual(
    await provider.get(`/search/messages?q=${token}`),
    await provider.get('/search/messages?q=zebra'),
  );
}

test('a guest gets the link on every channel, and stored messages hold only its mark', async () => {
  const stay = await newStay(server);
  const { owner, booking } = stay;
  await stay.messenger.guestWrites({ from: LUCIA.guestPhone, body: 'Hola', at: server.clock.now() });
  await server.settle();
  const template = await addTemplate(owner, { trigger: 'manual', bodies: BODIES });
  const channels = ['messenger', 'sms', 'email'];
  for (const channel of channels)
    await owner.post('/messages', { bookingId: booking.id, templateId: template.id, channel });
  await server.settle();

  const { url } = await owner.get(`/bookings/${booking.id}/link`);
  for (const channel of channels) assert.deepEqual(bodiesOf(stay[channel]), [`Tu página: ${url}`]);
  assert.match((await visit(url)).text, /Te damos la bienvenida, Lucía/);
  await assertHidden(stay, url);
});

test('a scheduled message carries the link as it is when the message goes', async () => {
  const { owner, booking, sms } = await newStay(server, { inDays: 3 });
  await addTemplate(owner, { bodies: BODIES });
  const old = await linkTo(owner, 'bookings', booking);
  await server.settle();
  const [queued] = await automaticMessages(owner);
  const { url } = await owner.post(`/bookings/${booking.id}/link/replace`, {});
  await server.passUntil(queued.scheduledAt);
  assert.deepEqual(bodiesOf(sms), [`Tu página: ${url}`]);
  assert.deepEqual([(await visit(old)).status, (await visit(url)).status], [404, 200]);
});

test('a link that a host pastes or a guest quotes back is hidden too', async () => {
  const stay = await newStay(server);
  const { owner, booking, sms, email } = stay;
  const url = await linkTo(owner, 'bookings', booking);
  const foreign = `https://example.com/stay/${'a'.repeat(32)}`;
  await owner.post('/messages', { bookingId: booking.id, channel: 'sms', body: `Mira ${url}.` });
  await sms.guestWrites({ from: LUCIA.guestPhone, body: `¿${url} o ${foreign}?` });
  await server.settle();
  await email.guestWrites({
    from: LUCIA.guestEmail,
    subject: url,
    body: `https://filter.example/?to=${encodeURIComponent(url)}\n\nOn Monday, Marta wrote:\n> ${url}`,
  });
  await waitUntil(async () => (await threadOf(owner, booking)).length === 3);

  assert.deepEqual(bodiesOf(sms), [`Mira ${url}.`]);
  const [pasted, quoted] = await threadOf(owner, booking);
  assert.deepEqual(
    [pasted.body, quoted.body],
    ['Mira [guest page link].', `¿[guest page link] o ${foreign}?`],
  );
  await assertHidden(stay, url);
});

test('one guest’s link is not sent to another', async () => {
  const { owner, apartment, booking, sms } = await newStay(server, { channels: ['sms'] });
  const other = await addBooking(server, owner, { apartmentId: apartment.id, inDays: 9 });
  const body = await linkTo(owner, 'bookings', other);
  const answer = await owner.call('POST', '/messages', { bookingId: booking.id, channel: 'sms', body });
  await server.settle();
  assert.deepEqual([answer.status, sms.sent], [400, []]);
  assert.match(answer.body.message, /another booking’s guest page/);
});

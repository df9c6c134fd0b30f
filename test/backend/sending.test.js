import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SERVER_MAIL_PER_DAY } from '../../backend/features/messages/senders.js';
import { getSharedServer } from '../support/shared-server.js';
import { LUCIA, newStay, threadOf, untilStatus } from '../support/workspace.js';

const server = await getSharedServer();

const HOUR = 3_600_000;
const BODIES = {
  en: 'Hi {guest_first_name}, the code is {door_code}.',
  es: 'Hola {guest_first_name}, el código es {door_code}.',
};

const write = ({ owner, booking }, channel, body = 'Hola') =>
  owner.post('/messages', { bookingId: booking.id, channel, body });
const tries = ({ attempts }) =>
  attempts.map(({ channel, status, reason }) => `${channel} ${reason ?? status}`);

async function sendTemplate({ owner, booking }, channels, more) {
  const template = await owner.post('/templates', { name: 'Door code', channels, bodies: BODIES });
  return owner.post('/messages', { bookingId: booking.id, templateId: template.id, ...more });
}

async function guestOpensWindow({ messenger }) {
  await messenger.guestWrites({ from: LUCIA.guestPhone, body: 'Hola', at: server.clock.now() });
  await server.settle();
}

test('a template goes in the guest’s language on each channel', async () => {
  const stay = await newStay(server);
  await guestOpensWindow(stay);
  for (const [channel, status] of [
    ['messenger', 'delivered'],
    ['sms', 'delivered'],
    ['email', 'sent'],
  ]) {
    const message = await untilStatus(stay.owner, await sendTemplate(stay, [channel]), status);
    assert.deepEqual([message.channel, message.language], [channel, 'es']);
    assert.deepEqual(
      stay[channel].sent.map(({ body }) => body.trim()),
      ['Hola Lucía, el código es 4821.'],
    );
  }
  assert.equal((await sendTemplate(stay, ['sms'], { language: 'ja' })).body, 'Hi Lucía, the code is 4821.');
});

test('a template falls back past each channel that can’t be used, and every attempt shows', async () => {
  const stay = await newStay(server, { guestPhone: null });
  const message = await untilStatus(stay.owner, await sendTemplate(stay, ['sms', 'email']), 'sent');
  assert.deepEqual(tries(message), ['sms no_phone', 'email sent']);

  const failed = await sendTemplate(stay, ['platform', 'sms']);
  assert.deepEqual([failed.status, failed.error], ['failed', 'The guest has no phone number.']);
});

test('a failure that comes later by webhook starts the next channel, once', async () => {
  const stay = await newStay(server);
  await guestOpensWindow(stay);
  stay.messenger.holdReceipts = true;
  const message = await untilStatus(
    stay.owner,
    await sendTemplate(stay, ['messenger', 'sms', 'email']),
    'sent',
  );
  const fail = () => stay.messenger.report(stay.messenger.sent[0].id, 'failed');
  await Promise.all([fail(), fail()]);
  const delivered = await untilStatus(stay.owner, message, 'delivered');
  await fail();
  await server.settle();
  assert.deepEqual(tries(delivered), ['messenger unreachable', 'sms delivered']);
  assert.deepEqual([stay.sms.sent.length, stay.email.sent.length], [1, 0]);
});

test('a send repeated after a lost answer makes one message', async () => {
  const { owner, booking, sms } = await newStay(server, { channels: ['sms'] });
  const request = { bookingId: booking.id, channel: 'sms', body: 'Hola' };
  const first = await owner.post('/messages', request, { 'idempotency-key': 'once' });
  await owner.post('/messages', request, { 'idempotency-key': 'once' });
  await owner.post('/messages', { ...request, id: first.id });
  await untilStatus(owner, first, 'delivered');
  assert.deepEqual([(await threadOf(owner, booking)).length, sms.sent.length], [1, 1]);
});

test('a busy service is tried again, and later messages keep their place', async () => {
  const stay = await newStay(server, { channels: ['sms'] });
  stay.sms.failNext('rate-limit');
  const first = await write(stay, 'sms', 'First');
  const second = await write(stay, 'sms', 'Second');
  await server.pass(2000);
  await untilStatus(stay.owner, second, 'delivered');
  assert.deepEqual(
    stay.sms.sent.map(({ body }) => body),
    ['First', 'Second'],
  );
  assert.deepEqual(tries(await untilStatus(stay.owner, first, 'delivered')), [
    'sms service_down',
    'sms delivered',
  ]);
});

test('an SMS without an answer is looked up, and goes again only if it is absent', async () => {
  for (const fault of ['lose-answer', 'server-error']) {
    const stay = await newStay(server, { channels: ['sms'] });
    stay.sms.holdReceipts = true;
    await untilStatus(stay.owner, await write(stay, 'sms', 'Same words'), 'sent');
    stay.sms.failNext(fault);
    const message = await write(stay, 'sms', 'Same words');
    await server.pass(6000);
    await server.pass(2000);
    await untilStatus(stay.owner, message, 'sent');
    assert.equal(stay.sms.sent.length, 2, fault);
  }
});

test('a messenger send without an answer is unconfirmed and not repeated, until a receipt settles it', async () => {
  const stay = await newStay(server);
  await guestOpensWindow(stay);
  stay.messenger.holdReceipts = true;
  stay.messenger.failNext('lose-answer');
  const message = await untilStatus(
    stay.owner,
    await sendTemplate(stay, ['messenger', 'sms']),
    'unconfirmed',
  );
  await stay.messenger.report(stay.messenger.sent[0].id, 'delivered');
  assert.equal((await untilStatus(stay.owner, message, 'delivered')).error, null);
  assert.deepEqual([stay.messenger.sent.length, stay.sms.sent.length], [1, 0]);
});

test('until a workspace connects its mail, the server’s own carries it, up to a daily limit', async () => {
  const stay = await newStay(server, { channels: [] });
  const { id } = await untilStatus(stay.owner, await write(stay, 'email'), 'sent');
  const mail = server.standIns.mail.serverMail.findLast(({ to }) => to === LUCIA.guestEmail);
  assert.ok(String(mail.raw).includes(`Reply-To: ${stay.owner.email}`));

  await server.db.owner.query(
    `insert into deliveries (id, workspace_id, message_id, channel, by_server_mail, created_at)
     select gen_random_uuid(), $1, $2, 'email', true, $3 from generate_series(2, $4)`,
    [stay.owner.workspaceId, id, server.clock.now(), SERVER_MAIL_PER_DAY],
  );
  assert.equal((await untilStatus(stay.owner, await write(stay, 'email'), 'failed')).reason, 'daily_limit');
});

test('free text fails with its reason once the window has shut, and can go on another channel', async () => {
  const stay = await newStay(server);
  await guestOpensWindow(stay);
  await server.pass(24 * HOUR + 1000);
  const failed = await write(stay, 'messenger');
  assert.deepEqual([failed.status, failed.reason, stay.messenger.sent], ['failed', 'window_shut', []]);
  assert.equal((await stay.owner.get(`/conversations/${stay.booking.id}`)).failedCount, 1);

  await stay.owner.post(`/messages/${failed.id}/retry`, { channel: 'sms' });
  assert.deepEqual(tries(await untilStatus(stay.owner, failed, 'delivered')), [
    'messenger window_shut',
    'sms delivered',
  ]);
  assert.equal((await stay.owner.call('POST', `/messages/${failed.id}/retry`)).status, 409);
  assert.equal((await stay.owner.get(`/conversations/${stay.booking.id}`)).failedCount, 0);
});

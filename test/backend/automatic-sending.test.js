import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changedDetails, detailsOf, updateFor } from '#domain/rules/stay-details.js';
import { addDays } from '#domain/rules/stays.js';
import { addTemplate, automaticMessages, bodiesOf, HOUR, passTimeOf } from '../support/scheduling.js';
import { getSharedServer } from '../support/shared-server.js';
import { addApartment, addBooking, LUCIA, newStay, untilStatus } from '../support/workspace.js';

// Lisbon is on UTC for all the weeks that these tests let pass.
const server = await getSharedServer({ startsAt: '2027-11-02T08:00:00Z' });

/** At `time` on a new day, a stay that begins in two days and a template for it. */
async function begin({ time = '09:00', template: fields, ...stayFields } = {}) {
  await server.passUntil(`${addDays(server.clock.now(), 1)}T${time}:00Z`);
  const stay = await newStay(server, { channels: ['sms'], inDays: 2, ...stayFields });
  const { owner, apartment, booking } = stay;
  const template = await addTemplate(owner, fields);
  const [message] = await automaticMessages(owner);
  return {
    ...stay,
    template,
    message,
    act: (action, body = {}) => owner.post(`/messages/${message.id}/${action}`, body),
    book: (more) => addBooking(server, owner, { apartmentId: apartment.id, ...more }),
    move: (days) =>
      owner.patch(`/bookings/${booking.id}`, {
        checkIn: addDays(booking.checkIn, days),
        checkOut: addDays(booking.checkOut, days),
      }),
    newCode: (doorCode) => owner.patch(`/apartments/${apartment.id}`, { doorCode }),
    pause: (automaticPaused) => owner.patch(`/workspaces/${owner.workspaceId}`, { automaticPaused }),
  };
}

async function threadNow({ owner, booking: { id } }) {
  const booking = await owner.get(`/bookings/${id}`);
  const apartment = await owner.get(`/apartments/${booking.apartmentId}`);
  return { booking, apartment, conversation: await owner.get(`/conversations/${id}`) };
}

const changed = async (stay) => changedDetails(await threadNow(stay), server.clock.now());

test('with “send late” on, a guest who books at 17:00 for tonight gets the door code in Japanese', async () => {
  const stay = await begin({ time: '17:00', status: 'cancelled', template: { sendLate: true } });
  await addTemplate(stay.owner, {
    trigger: 'booking_confirmed',
    offsetHours: 0,
    bodies: { ja: 'ご予約ありがとうございます。' },
  });
  await stay.book({ inDays: 0, guestName: 'Yuki Tanaka', guestLanguage: 'ja' });
  await server.settle();
  assert.deepEqual(bodiesOf(stay.sms), ['ご予約ありがとうございます。', '暗証番号は4821です。']);
});

test('a stay moves two days and its messages move', async () => {
  const { message, move, sms } = await begin();
  await move(2);
  await passTimeOf(server, message);
  await server.pass(48 * HOUR - 60_000);
  assert.deepEqual(sms.sent, []);
  await server.pass(60_000);
  assert.deepEqual(bodiesOf(sms), ['Código 4821']);

  await move(3);
  await server.pass(24 * HOUR);
  assert.equal(sms.sent.length, 1);
});

test('the messenger fails a minute after accepting, and the SMS goes by itself', async () => {
  const channels = ['messenger', 'sms'];
  const { owner, message, messenger, sms } = await begin({ channels, inDays: 1, template: { channels } });
  await messenger.guestWrites({ from: LUCIA.guestPhone, body: 'Hola', at: server.clock.now() });
  messenger.holdReceipts = true;
  await passTimeOf(server, message);
  assert.equal((await untilStatus(owner, message, 'sent')).channel, 'messenger');
  await server.pass(60_000);
  await messenger.report(messenger.sent[0].id, 'failed');
  assert.equal((await untilStatus(owner, message, 'delivered')).channel, 'sms');
  assert.deepEqual(bodiesOf(sms), ['Código 4821']);
});

test('a stay that is cancelled between two tries gets no further one', async () => {
  const { owner, booking, message, messenger, sms } = await begin({
    channels: ['messenger', 'sms'],
    inDays: 1,
    template: { channels: ['messenger', 'sms', 'email'] },
  });
  await messenger.guestWrites({ from: LUCIA.guestPhone, body: 'Hola', at: server.clock.now() });
  messenger.holdReceipts = true;
  await passTimeOf(server, message);
  await untilStatus(owner, message, 'sent');
  await owner.delete(`/bookings/${booking.id}`);
  await messenger.report(messenger.sent[0].id, 'failed');
  const { reason, dismissed } = await untilStatus(owner, message, 'failed');
  assert.deepEqual([reason, dismissed, sms.sent], ['stay_cancelled', true, []]);
});

test('up to an hour late a message still goes; later it is skipped, and can be sent by hand', async () => {
  const { owner, book, sms } = await begin({ time: '15:58', status: 'cancelled' });
  await book({ inDays: 1, guestLanguage: 'en' });
  await server.pass(3 * 60_000);
  await book({ inDays: 1 });
  await server.settle();
  const [skipped] = await automaticMessages(owner);
  assert.deepEqual([skipped.status, skipped.skipReason, bodiesOf(sms)], ['skipped', 'late', ['Code 4821']]);

  await untilStatus(owner, await owner.post(`/messages/${skipped.id}/send-now`, {}), 'delivered');
  await assert.rejects(owner.post(`/messages/${skipped.id}/send-now`, {}), /answered 409/);
  assert.deepEqual(bodiesOf(sms), ['Code 4821', 'Código 4821']);
});

test('a message that an earlier arrival made late is queued again when the stay moves back', async () => {
  const { owner, message, move } = await begin();
  await move(-2);
  await untilStatus(owner, message, 'skipped');
  await move(0);
  assert.equal((await untilStatus(owner, message, 'queued')).scheduledAt, message.scheduledAt);
});

test('the text is rendered again at sending, unless the host edited it', async () => {
  const { owner, apartment, message, act, sms } = await begin();
  await addTemplate(owner, { offsetHours: -23, bodies: { en: 'Again: {door_code}' } });
  await act('reword', { body: 'Lucía, es el 4821' });
  // Behind the planner's back, as for a stay that a batch has yet to reach.
  await server.db.owner.query(`update apartments set door_code = '9000' where id = $1`, [apartment.id]);
  await passTimeOf(server, message);
  await server.pass(HOUR);
  assert.deepEqual(bodiesOf(sms), ['Lucía, es el 4821', 'Again: 9000']);
});

test('an edited message can follow its template again, and a skipped one never goes', async () => {
  const { message, act, newCode, sms } = await begin();
  await act('reword', { body: 'Mine' });
  await newCode('9000');
  await assert.rejects(act('reword', { body: ' ' }), /answered 400/);
  assert.equal((await act('reword', { body: null })).body, 'Código 9000');
  await act('skip');
  await passTimeOf(server, message);
  assert.deepEqual(sms.sent, []);
});

test('a template sent by hand replaces its queued twin unless it fails, and can always go again', async () => {
  const { owner, booking, template, sms, move } = await begin({ guestPhone: null });
  const send = () => owner.post('/messages', { bookingId: booking.id, templateId: template.id });
  assert.equal((await send()).status, 'failed');
  assert.equal((await automaticMessages(owner)).length, 1);

  await owner.patch(`/bookings/${booking.id}`, { guestPhone: LUCIA.guestPhone });
  await send();
  await move(1);
  assert.deepEqual(await automaticMessages(owner), []);
  await untilStatus(owner, await send(), 'delivered');
  assert.equal(sms.sent.length, 2);
});

test('nothing goes while paused, and on resuming only what may still go does', async () => {
  const { owner, message, pause, sms } = await begin();
  await addTemplate(owner, { offsetHours: -23, sendLate: true, bodies: { en: 'Late but wanted' } });
  await addTemplate(owner, { offsetHours: -21, bodies: { en: 'Just due' } });
  await pause(true);
  await passTimeOf(server, message);
  await server.pass(3.5 * HOUR);
  assert.deepEqual(sms.sent, []);
  await pause(false);
  await server.settle();
  assert.deepEqual(bodiesOf(sms), ['Late but wanted', 'Just due']);
  assert.equal((await untilStatus(owner, message, 'skipped')).skipReason, 'paused');
});

test('“send late” ends at check-out', async () => {
  const { owner, booking, message, sms } = await begin({ template: { sendLate: true } });
  await server.passUntil(`${booking.checkOut}T11:00:01Z`);
  assert.deepEqual([(await untilStatus(owner, message, 'skipped')).skipReason, sms.sent], ['late', []]);
});

test('a message that comes out empty is skipped, not sent blank', async () => {
  const { owner, message, act } = await begin({ template: { bodies: { en: '{wifi}' } } });
  await passTimeOf(server, message);
  assert.equal((await untilStatus(owner, message, 'skipped')).skipReason, 'empty');
  await assert.rejects(act('send-now'), /answered 409/);
});

test('an automatic send with no way to the guest fails with its reason, and a retry has today’s details', async () => {
  const stay = await begin({ guestPhone: null });
  const { owner, booking, message } = stay;
  await passTimeOf(server, message);
  assert.equal((await untilStatus(owner, message, 'failed')).error, 'The guest has no phone number.');
  assert.equal((await threadNow(stay)).conversation.failedCount, 1);

  await stay.newCode('9000');
  assert.deepEqual(await changed(stay), []);
  await owner.patch(`/bookings/${booking.id}`, { guestPhone: LUCIA.guestPhone });
  await untilStatus(owner, await stay.act('retry'), 'delivered');
  assert.deepEqual(bodiesOf(stay.sms), ['Código 9000']);
});

test('details that change after a message carried them are flagged until the update goes, or is waived', async () => {
  const stay = await begin({ template: { bodies: { es: '{apartment_name}, {checkin_date}: {door_code}' } } });
  const { owner, booking } = stay;
  await stay.newCode('1111');
  assert.deepEqual(await changed(stay), []);
  await untilStatus(owner, await stay.act('send-now'), 'delivered');

  await stay.move(1);
  assert.deepEqual(await changed(stay), ['checkIn']);
  const other = await addApartment(owner, { name: 'Tile House', doorCode: '7788' });
  await owner.patch(`/bookings/${booking.id}`, { apartmentId: other.id });
  assert.deepEqual(await changed(stay), ['checkIn', 'apartment', 'doorCode']);

  const update = updateFor(await changed(stay), await threadNow(stay));
  await owner.post('/messages', { ...update, bookingId: booking.id, channel: 'sms' });
  assert.deepEqual(await changed(stay), []);

  await stay.move(2);
  await owner.post(`/conversations/${booking.id}/waive`, { details: detailsOf(await threadNow(stay)) });
  assert.deepEqual(await changed(stay), []);
  await stay.move(3);
  assert.deepEqual(await changed(stay), ['checkIn']);
});

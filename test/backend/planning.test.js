import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '#domain/rules/stays.js';
import { createStore } from '../../backend/core/db/store.js';
import { systemOf } from '../../backend/core/db/transaction.js';
import { addBooking as createBooking } from '../../backend/features/bookings/index.js';
import { STAYS_PER_BATCH } from '../../backend/features/scheduling/batches.js';
import { REACTIONS } from '../../backend/reactions.js';
import { addTemplate, automaticMessages, HOUR } from '../support/scheduling.js';
import { getSharedServer } from '../support/shared-server.js';
import { addApartment, addBooking, LUCIA, newMember, newStay } from '../support/workspace.js';

// The server's own zone must never matter.
process.env.TZ = 'Pacific/Auckland';

const server = await getSharedServer({ startsAt: '2027-02-01T12:00:00Z' });

const store = createStore({ db: server.db, clock: server.clock, reactions: REACTIONS });
const bookAsServer = ({ owner, apartment }, fields) =>
  store.write(systemOf(owner.workspaceId), (tx) =>
    createBooking(tx, {
      ...LUCIA,
      apartmentId: apartment.id,
      checkIn: '2027-02-11',
      checkOut: '2027-02-15',
      ...fields,
    }),
  );

/** A stay from 11 to 15 February in Lisbon, which is then on UTC. */
async function february(fields) {
  const stay = await newStay(server, { channels: ['sms'], inDays: 10, ...fields });
  const { owner, booking, apartment } = stay;
  return {
    ...stay,
    editBooking: (edit) => owner.patch(`/bookings/${booking.id}`, edit),
    editApartment: (edit) => owner.patch(`/apartments/${apartment.id}`, edit),
    plan: async (...names) =>
      (await automaticMessages(owner)).map((message) => names.map((name) => message[name]).join(' ')),
  };
}

test('each trigger is planned from its own anchor, and a manual or inactive template is not', async () => {
  const { owner, plan } = await february();
  for (const [trigger, offsetHours] of [
    ['before_checkin', -24],
    ['after_checkin', 19],
    ['before_checkout', -17],
    ['after_checkout', 720],
    ['manual', 0],
  ]) {
    await addTemplate(owner, { name: trigger, trigger, offsetHours });
  }
  await addTemplate(owner, { active: false });
  assert.deepEqual(await plan('templateName', 'status', 'scheduledAt'), [
    'before_checkin queued 2027-02-10T15:00:00.000Z',
    'after_checkin queued 2027-02-12T10:00:00.000Z',
    'before_checkout queued 2027-02-14T18:00:00.000Z',
    'after_checkout queued 2027-03-17T11:00:00.000Z',
  ]);
});

test('the offset is elapsed time across both clock changes, and sends move with a corrected zone', async () => {
  const { owner, editBooking, editApartment, plan } = await february({
    checkIn: '2027-10-31',
    checkOut: '2027-11-02',
  });
  await addTemplate(owner);
  await editApartment({ timeZone: 'Europe/Madrid' });
  assert.deepEqual(await plan('scheduledAt'), ['2027-10-30T14:00:00.000Z']);
  await editBooking({ checkIn: '2027-03-28', checkOut: '2027-03-30' });
  assert.deepEqual(await plan('scheduledAt'), ['2027-03-27T13:00:00.000Z']);
  await editApartment({ timeZone: 'Asia/Kathmandu', checkInTime: '16:30' });
  assert.deepEqual(await plan('scheduledAt'), ['2027-03-27T10:45:00.000Z']);
});

test('a change of language, contact, apartment, host or template re-plans the same message', async () => {
  const { owner, editBooking, editApartment, plan } = await february();
  const template = await addTemplate(owner, { channels: ['sms', 'email'] });
  const ids = await plan('id');
  const shown = async () => (await plan('language', 'channel', 'body')).join();
  assert.equal(await shown(), 'es sms Código 4821');
  await editBooking({ guestLanguage: 'pt-BR', guestPhone: null });
  assert.equal(await shown(), 'en email Code 4821');
  await owner.patch(`/templates/${template.id}`, {
    bodies: { pt: '{access_instructions} {door_code}, {host_name}' },
  });
  await editApartment({
    doorCode: '7',
    accessInstructions: 'Blue door',
    accessTranslations: { pt: 'Porta azul' },
  });
  assert.equal(await shown(), 'pt email Porta azul 7, Marta Silva');
  const { ownerId } = await owner.get(`/workspaces/${owner.workspaceId}`);
  await owner.patch(`/members/${ownerId}`, { displayName: 'Marta' });
  assert.equal(await shown(), 'pt email Porta azul 7, Marta');
  await editBooking({
    apartmentId: (await addApartment(owner, { doorCode: '55', accessInstructions: 'Lift' })).id,
  });
  assert.equal(await shown(), 'pt email Lift 55, Marta');
  assert.deepEqual(await plan('id'), ids);
});

test('with neither the guest’s language nor English, the first body that the host wrote goes', async () => {
  const { owner, plan } = await february();
  await addTemplate(owner, { bodies: { fr: 'Le {checkin_date}', de: 'Am {checkin_date}' } });
  assert.deepEqual(await plan('body'), ['Le jeudi 11 février 2027']);
});

test('a template that is off, narrowed to other apartments or deleted takes its queued messages along', async () => {
  const { owner, apartment, plan } = await february();
  const path = `/templates/${(await addTemplate(owner)).id}`;
  const other = await addApartment(owner);
  for (const [edit, left] of [
    [{ active: false }, 0],
    [{ active: true }, 1],
    [{ apartmentIds: [other.id] }, 0],
    [{ apartmentIds: [other.id, apartment.id] }, 1],
    [{ trigger: 'manual' }, 0],
    [{ trigger: 'before_checkout' }, 1],
  ]) {
    await owner.patch(path, edit);
    assert.equal((await plan('id')).length, left, JSON.stringify(edit));
  }
  await owner.delete(path);
  assert.deepEqual(await plan('id'), []);
});

test('cancelling removes the queued messages, and a reinstated stay gets back all but those skipped by hand', async () => {
  const { owner, booking, editBooking, plan } = await february();
  await addTemplate(owner);
  await addTemplate(owner, { name: 'Thanks', trigger: 'after_checkout', offsetHours: 3 });
  const [, thanks] = await plan('id');
  await owner.post(`/messages/${thanks}/skip`, {});
  await owner.delete(`/bookings/${booking.id}`);
  assert.deepEqual(await plan('status'), ['skipped']);
  await assert.rejects(owner.post(`/messages/${thanks}/send-now`, {}), /answered 409/);
  await assert.rejects(owner.post(`/messages/${thanks}/put-back`, {}), /answered 409/);
  await editBooking({ status: 'confirmed' });
  assert.deepEqual(await plan('templateName', 'status'), ['Door code queued', 'Thanks skipped']);
  await owner.post(`/messages/${thanks}/put-back`, {});
  assert.deepEqual(await plan('status'), ['queued', 'queued']);
});

test('a guest who is marked as checked out keeps only the messages that follow check-out', async () => {
  const { owner, editBooking, plan } = await february();
  await addTemplate(owner, { name: 'Reminder', trigger: 'before_checkout', offsetHours: -17 });
  await addTemplate(owner, { name: 'Thanks', trigger: 'after_checkout', offsetHours: 3 });
  await editBooking({ status: 'checked_out' });
  assert.deepEqual(await plan('templateName'), ['Thanks']);
});

test('an empty placeholder is noted on the queued message until it is filled in', async () => {
  const { owner, editApartment, plan } = await february();
  await addTemplate(owner, { bodies: { en: 'Wifi:{wifi}' } });
  assert.deepEqual(await plan('body', 'emptyPlaceholders'), ['Wifi: wifi']);
  await editApartment({ wifiName: 'Loft' });
  assert.deepEqual(await plan('body', 'emptyPlaceholders'), ['Wifi:Loft ']);
});

test('a confirmation counts from when the booking was made, and greets no older booking', async () => {
  const stay = await february();
  await addTemplate(stay.owner, { trigger: 'booking_confirmed', offsetHours: 2 });
  await bookAsServer(stay, { bookedAt: '2027-02-01T11:30:00.000Z' });
  const { id, bookedAt } = await addBooking(server, stay.owner, { apartmentId: stay.apartment.id });
  const due = new Date(Date.parse(bookedAt) + 2 * HOUR).toISOString();
  assert.deepEqual(await stay.plan('bookingId', 'scheduledAt'), [`${id} ${due}`]);
});

test('an import greets nobody, sends nothing late and leaves nothing skipped, but plans what is ahead', async () => {
  const stay = await february({ status: 'cancelled' });
  await addTemplate(stay.owner, { trigger: 'booking_confirmed', offsetHours: 0 });
  await addTemplate(stay.owner, { sendLate: true });
  await addTemplate(stay.owner);
  await addTemplate(stay.owner, { name: 'Leaving', trigger: 'before_checkout' });
  await bookAsServer(stay, { imported: true, checkIn: '2027-02-01' });
  await server.settle();
  assert.deepEqual(await stay.plan('templateName', 'status'), ['Leaving queued']);
});

test('a template’s edit sends nothing late, skips nothing, and costs no guest a queued message', async () => {
  const { owner, editBooking, plan, sms } = await february({ inDays: 2 });
  await addTemplate(owner, { offsetHours: -72, sendLate: true });
  const template = await addTemplate(owner, { sendLate: true });
  await owner.patch(`/templates/${template.id}`, { offsetHours: -96 });
  await editBooking({ adults: 3, checkOut: '2027-02-09' });
  await server.settle();
  assert.deepEqual(
    [await plan('status', 'scheduledAt'), sms.sent],
    [['queued 2027-02-02T15:00:00.000Z'], []],
  );
});

test('a past stay that is typed in afterwards gets no messages', async () => {
  const { owner, apartment, plan } = await february({ status: 'cancelled' });
  await addTemplate(owner, { sendLate: true });
  await addTemplate(owner, { trigger: 'booking_confirmed', offsetHours: 0 });
  await addBooking(server, owner, { apartmentId: apartment.id, inDays: -9 });
  assert.deepEqual(await plan('status'), []);
});

test('a change that touches more stays than one batch reaches them all', async () => {
  const stay = await february();
  const count = STAYS_PER_BATCH * 2 + 5;
  for (let day = 1; day < count; day += 1)
    await bookAsServer(stay, { checkOut: addDays('2027-02-12', day % 3) });
  const { id } = await addTemplate(stay.owner);
  await stay.editApartment({ doorCode: '9000' });
  await server.settle();
  assert.deepEqual(await stay.plan('body'), Array(count).fill('Código 9000'));
  await stay.owner.delete(`/templates/${id}`);
  await server.settle();
  assert.deepEqual(await stay.plan('body'), []);
});

test('the database refuses a second automatic message from one template for one booking', async () => {
  const { owner, plan } = await february();
  const { id } = await addTemplate(owner);
  await addTemplate(owner, { offsetHours: -2 });
  const [, second] = await plan('id');
  await assert.rejects(
    server.db.owner.query('update messages set template_id = $1 where id = $2', [id, second]),
    {
      constraint: 'once_per_booking',
    },
  );
});

test('a provider who may answer guests can neither change a queued message nor pause sending', async () => {
  const { owner, apartment, plan } = await february();
  await addTemplate(owner);
  const provider = await newMember(server, owner, {
    role: 'provider',
    apartmentIds: [apartment.id],
    canSeeMessages: true,
  });
  const [id] = await plan('id');
  for (const action of ['send-now', 'skip', 'put-back', 'reword'])
    await assert.rejects(provider.post(`/messages/${id}/${action}`, { body: 'Hola' }), /answered 403/);
  await assert.rejects(
    provider.patch(`/workspaces/${owner.workspaceId}`, { automaticPaused: true }),
    /answered 403/,
  );
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { getSharedServer } from '../support/shared-server.js';
import { addBooking, loadAll, newOwner, newStay } from '../support/workspace.js';

const server = await getSharedServer();

const ago = (ms) => new Date(server.clock.now() - ms).toISOString();

test('an apartment needs only its name, and starts with the workspace’s zone and times', async () => {
  const owner = await newOwner(server);
  await owner.patch(`/workspaces/${owner.workspaceId}`, { timeZone: 'europe/madrid', checkInTime: '4 pm' });
  const { name, timeZone, checkInTime, checkOutTime } = await owner.post('/apartments', {
    name: ' Harbour Loft ',
  });
  assert.deepEqual(
    [name, timeZone, checkInTime, checkOutTime],
    ['Harbour Loft', 'Europe/Madrid', '16:00', '11:00'],
  );
});

test('a booking is taken as people type it, edited, and stays listed when cancelled', async () => {
  const { owner, booking } = await newStay(server, {
    channels: [],
    guestPhone: '0034 600 11 22 33',
    guestEmail: ' Lucia@Example.org',
    guestLanguage: 'pt-BR',
    price: '1.234,50',
  });
  assert.deepEqual(
    [booking.guestPhone, booking.guestEmail, booking.guestLanguage, booking.price, booking.source],
    ['+34600112233', 'lucia@example.org', 'pt', 1234.5, 'direct'],
  );

  const edited = await owner.patch(`/bookings/${booking.id}`, { guestPhone: '' });
  assert.deepEqual([edited.guestPhone, edited.hasPhone, edited.hasEmail], [null, false, true]);
  assert.ok((await owner.patch(`/bookings/${booking.id}`, { price: 99 })).version > edited.version);

  await owner.delete(`/bookings/${booking.id}`);
  assert.deepEqual(
    (await loadAll(owner)).bookings.map(({ status }) => status),
    ['cancelled'],
  );
});

test('bad input is refused with the field’s name', async () => {
  const { owner, booking } = await newStay(server, { channels: [] });
  const faults = [
    { checkOut: booking.checkIn },
    { checkIn: '2027-02-30' },
    { checkIn: '01/02/2027' },
    { guestPhone: '600 11 22 33' },
    { guestName: 'a\0b' },
    { guestLanguage: 'xx' },
    { price: '1.234' },
    { price: -5 },
    { adults: 0 },
    { apartmentId: randomUUID() },
  ];
  for (const fault of faults) {
    for (const [method, path] of [
      ['POST', '/bookings'],
      ['PATCH', `/bookings/${booking.id}`],
    ]) {
      const { status, body } = await owner.call(method, path, { ...booking, id: undefined, ...fault });
      assert.deepEqual([status, Object.keys(body.fields)], [400, Object.keys(fault)], JSON.stringify(fault));
    }
  }
  assert.equal((await owner.get(`/bookings/${booking.id}`)).version, booking.version);
  assert.equal((await owner.call('PATCH', `/bookings/${randomUUID()}`, { adults: 2 })).status, 404);
});

test('a write repeated with its key or its id changes nothing and succeeds', async () => {
  const { owner, booking } = await newStay(server, { channels: [] });
  const key = (name) => ({ 'idempotency-key': name });
  const create = () => owner.post('/notes', { bookingId: booking.id, text: 'Cot' }, key('create'));
  const [note, again] = await Promise.all([create(), create()]);
  assert.equal(again.id, note.id);
  assert.equal(
    (await owner.post('/notes', { id: note.id, bookingId: booking.id, text: 'Other' })).text,
    'Cot',
  );
  assert.equal((await loadAll(owner)).notes.length, 1);

  const path = `/notes/${note.id}`;
  await owner.patch(path, { text: 'First' }, key('edit'));
  await owner.patch(path, { text: 'Second' });
  assert.equal((await owner.patch(path, { text: 'First' }, key('edit'))).text, 'Second');
  assert.equal((await owner.call('DELETE', path, undefined, key('edit'))).status, 409);

  await owner.delete(path, undefined, key('delete'));
  assert.equal((await owner.call('DELETE', path, undefined, key('delete'))).status, 200);
});

test('the later edit wins per field and per language, whichever arrives last', async () => {
  const owner = await newOwner(server);
  const { id } = await owner.post('/templates', {
    name: 'Hello',
    bodies: { pt: 'Olá', de: 'Hallo', en: 'Hello' },
  });
  const edit = (fields) => owner.patch(`/templates/${id}`, fields);
  await edit({ name: 'Later', bodies: { en: 'Hi', de: null }, changedAt: ago(1000) });
  const merged = await edit({
    name: 'Earlier',
    channels: ['sms'],
    bodies: { en: 'Hey', es: 'Hola' },
    changedAt: ago(5000),
  });
  assert.deepEqual([merged.name, merged.channels], ['Later', ['sms']]);
  assert.deepEqual(merged.bodies, { pt: 'Olá', en: 'Hi', es: 'Hola' });
  assert.deepEqual(merged.languages, ['pt', 'en', 'es']);

  await edit({ name: 'From a fast clock', changedAt: ago(-86_400_000) });
  assert.equal((await edit({ name: 'Now' })).name, 'Now');
});

test('writes that share a commit don’t share a failure', async () => {
  const { owner, apartment, booking } = await newStay(server, { channels: [] });
  const isBad = (index) => index % 7 === 3;
  const answers = await Promise.all(
    Array.from({ length: 60 }, (_, index) =>
      owner.call('POST', '/notes', {
        bookingId: isBad(index) ? randomUUID() : booking.id,
        text: `Note ${index}`,
      }),
    ),
  );
  answers.forEach(({ status }, index) => assert.equal(status, isBad(index) ? 400 : 201));
  await addBooking(server, owner, { apartmentId: apartment.id });
  assert.equal((await loadAll(owner)).notes.length, 51);
});

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { systemOf } from '../../backend/core/db/transaction.js';
import { PAGE_SIZE } from '../../backend/core/sync/feed.js';
import { waitUntil } from '../support/wait-until.js';
import { startTestServer } from '../support/server.js';
import { listenAs } from '../support/socket.js';
import { addApartment, addBooking, loadAll, newMember, newOwner, newStay } from '../support/workspace.js';

const server = await startTestServer({ settings: { LOG_LEVEL: 'error' } });
after(server.close);

const ids = (records) => records.map(({ id }) => id);

test('a cursor brings only what changed after it, deletions included', async () => {
  const { owner, booking } = await newStay(server, { channels: [] });
  const note = await owner.post('/notes', { bookingId: booking.id, text: 'Cot' });
  const { cursor } = await loadAll(owner);
  await owner.patch(`/bookings/${booking.id}`, { adults: 3 });
  await owner.delete(`/notes/${note.id}`);

  const page = await owner.get(`/sync?since=${cursor}`);
  assert.deepEqual(ids(Object.values(page.changes).flat()), [booking.id]);
  assert.deepEqual([page.removed.notes, page.reset, page.more], [[note.id], false, false]);
  assert.deepEqual(Object.values((await owner.get(`/sync?since=${page.cursor}`)).changes).flat(), []);
  assert.equal((await owner.call('GET', '/sync?since=yesterday')).status, 400);
});

test('a first load leaves out old stays, which come when they change or are asked for', async () => {
  const { owner, apartment, booking } = await newStay(server, { channels: [] });
  const old = await addBooking(server, owner, { apartmentId: apartment.id, inDays: -200 });
  const note = await owner.post('/notes', { bookingId: old.id, text: 'Left a scarf' });
  const first = await loadAll(owner);
  assert.deepEqual([ids(first.bookings), first.notes], [[booking.id], []]);

  assert.deepEqual(ids((await owner.get(`/sync/stays/${old.id}`)).changes.notes), [note.id]);
  await owner.patch(`/bookings/${old.id}`, { adults: 2 });
  assert.deepEqual(ids((await owner.get(`/sync?since=${first.cursor}`)).changes.bookings), [old.id]);
});

test('paging loses nothing while others write', async () => {
  const { owner, booking } = await newStay(server, { channels: [] });
  await server.store.write(systemOf(owner.workspaceId), (tx) =>
    tx.query(
      `insert into notes (id, booking_id, text) select gen_random_uuid(), $1, 'Old' from generate_series(1, $2)`,
      [booking.id, PAGE_SIZE + 100],
    ),
  );
  const seen = new Set();
  let page = { cursor: '' };
  let writing = true;
  const writers = Promise.all(
    Array.from({ length: 8 }, async () => {
      for (let count = 0; count < 25; count += 1)
        await owner.post('/notes', { bookingId: booking.id, text: 'New' });
    }),
  ).finally(() => (writing = false));

  for (let wasWriting = true; wasWriting || page.more;) {
    wasWriting = writing;
    page = await owner.get(`/sync?since=${page.cursor}`);
    assert.ok(page.changes.notes.length <= PAGE_SIZE);
    ids(page.changes.notes).forEach((id) => seen.add(id));
  }
  await writers;
  assert.equal(seen.size, PAGE_SIZE + 300);
});

test('a socket catches up from its cursor, then hears each change under its event’s name', async () => {
  const { owner, apartment, booking } = await newStay(server, { channels: [] });
  const { cursor } = await loadAll(owner);
  const moved = await owner.patch(`/bookings/${booking.id}`, { adults: 2 });
  const { events } = await listenAs(server, owner, cursor);
  assert.deepEqual(events, [{ type: 'booking.upserted', id: booking.id, version: moved.version }]);

  await owner.delete(`/bookings/${booking.id}`);
  await waitUntil(() => events.length === 3);
  await owner.patch(`/apartments/${apartment.id}`, { doorCode: '1' });
  await waitUntil(() => events.length === 4);
  assert.deepEqual(
    events.slice(1).map(({ type }) => type),
    ['booking.cancelled', 'task.changed', 'record.changed'],
  );
  assert.equal(await (await listenAs(server, { token: () => 'forged' })).closed, 4401);
});

test('sockets miss nothing while the server’s own line to the database is cut', async () => {
  const owner = await newOwner(server);
  const { events } = await listenAs(server, owner);
  await server.db.owner.query(
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query = 'listen changes'`,
  );
  const apartment = await addApartment(owner);
  await waitUntil(() => ids(events).includes(apartment.id));
});

test('a booking that moves takes its children out of one provider’s sight, and stays in the host’s', async () => {
  const { owner, apartment, booking } = await newStay(server, { channels: [] });
  const note = await owner.post('/notes', { bookingId: booking.id, text: 'Cot', sharedWithProviders: true });
  const provider = await newMember(server, owner, { apartmentIds: [apartment.id], canSeeMessages: true });
  const [providerHas, ownerHas] = [await loadAll(provider), await loadAll(owner)];
  await owner.patch(`/bookings/${booking.id}`, { apartmentId: (await addApartment(owner)).id });

  const { removed, changes } = await provider.get(`/sync?since=${providerHas.cursor}`);
  assert.deepEqual(
    [removed.bookings, removed.notes, Object.values(changes).flat()],
    [[booking.id], [note.id], []],
  );
  assert.deepEqual((await owner.get(`/sync?since=${ownerHas.cursor}`)).removed.bookings, []);
});

test('a change of rights, or a new generation, makes the device start over', async () => {
  const { owner, apartment } = await newStay(server, { channels: [] });
  const provider = await newMember(server, owner, { apartmentIds: [apartment.id] });
  const { cursor } = await loadAll(provider);
  const socket = await listenAs(server, provider, cursor);
  await owner.patch(`/members/${provider.memberId}`, { apartmentIds: [] });
  assert.equal(await socket.closed, 4409);
  const page = await provider.get(`/sync?since=${cursor}`);
  assert.deepEqual([page.reset, page.changes.apartments, page.changes.workspaces.length], [true, [], 1]);

  await server.db.owner.query('update database_generation set generation = default');
  assert.equal((await provider.get(`/sync?since=${page.cursor}`)).reset, true);
});

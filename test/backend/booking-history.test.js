import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getSharedServer } from '../support/shared-server.js';
import { addApartment, addBooking, newMember, newOwner } from '../support/workspace.js';

const server = await getSharedServer({ startsAt: '2027-07-10T12:00:00Z' });

const owner = await newOwner(server);
const loft = await addApartment(owner);
const studio = await addApartment(owner, { name: 'Garden Studio' });
for (const [guestName, apartment, checkIn, checkOut, fields] of [
  ['Lucía Ortega', loft, '2026-03-01', '2026-03-05', { price: 400 }],
  ['Jörg Weiß', studio, '2026-02-20', '2026-03-02', { source: 'platformA' }],
  ['Paul Moreau', studio, '2026-01-10', '2026-01-12', { status: 'cancelled' }],
]) {
  await addBooking(server, owner, { guestName, apartmentId: apartment.id, checkIn, checkOut, ...fields });
}

const getPage = (member, query) => member.get(`/bookings?${new URLSearchParams(query)}`);
const getGuestNames = async (member, query) =>
  (await getPage(member, query)).changes.bookings.map(({ guestName }) => guestName);

/** A new workspace with `bookingCount` stays, three to each check-out date. "Guest 1" is among the latest. */
async function createHistory(bookingCount) {
  const host = await newOwner(server);
  const apartment = await addApartment(host);
  await server.db.owner.query(
    `insert into bookings (id, workspace_id, apartment_id, guest_name, check_in, check_out)
     select gen_random_uuid(), $1, $2, 'Guest ' || n, date '2026-01-01' - n / 3, date '2026-01-02' - n / 3
     from generate_series(1, $3::int) n`,
    [host.workspaceId, apartment.id, bookingCount],
  );
  return { host, apartment };
}

test('paging returns each booking once, although dates tie and later bookings are added meanwhile', async () => {
  const { host, apartment } = await createHistory(10);
  let page = await getPage(host, { limit: 2 });
  const records = [...page.changes.bookings];
  while (page.nextCursor) {
    await addBooking(server, host, { apartmentId: apartment.id });
    page = await getPage(host, { limit: 2, cursor: page.nextCursor });
    records.push(...page.changes.bookings);
  }
  const expectedNames = Array.from({ length: 10 }, (_, index) => `Guest ${index + 1}`);
  assert.deepEqual(records.map(({ guestName }) => guestName).sort(), expectedNames.sort());
});

test('a search reaches the oldest of 1,200 bookings in one request', async () => {
  const { host } = await createHistory(1200);
  assert.deepEqual(await getGuestNames(host, { q: '1200' }), ['Guest 1200']);
});

for (const [description, query, expectedNames] of [
  ['nothing, latest check-out first', {}, ['Lucía Ortega', 'Jörg Weiß', 'Paul Moreau']],
  ['apartment', { apartmentId: loft.id }, ['Lucía Ortega']],
  ['source', { source: 'platformA' }, ['Jörg Weiß']],
  ['status', { status: 'cancelled' }, ['Paul Moreau']],
  ['latest check-out', { maxCheckOut: '2026-03-02' }, ['Jörg Weiß', 'Paul Moreau']],
  ['overlap with a month', { minCheckOut: '2026-02-01', maxCheckIn: '2026-02-28' }, ['Jörg Weiß']],
  ['guest and apartment name, ignoring case and accents', { q: ' garden WEISS jorg' }, ['Jörg Weiß']],
  ['an accented search for an unaccented name', { q: 'MORÉAU studio' }, ['Paul Moreau']],
  ['a LIKE wildcard, as plain text', { q: 'pa_l' }, []],
]) {
  test(`history is filtered by ${description}`, async () => {
    assert.deepEqual(await getGuestNames(owner, query), expectedNames);
  });
}

test('blocked dates are returned only on request', async () => {
  const { host, apartment } = await createHistory(1);
  await server.db.owner.query('update bookings set blocked = true where apartment_id = $1', [apartment.id]);
  assert.deepEqual(await getGuestNames(host, {}), []);
  assert.deepEqual(await getGuestNames(host, { includeBlocked: true }), ['Guest 1']);
});

test('a malformed cursor is refused with 400', async () => {
  assert.equal((await owner.call('GET', '/bookings?cursor=2026-13-01_x')).status, 400);
});

test('another workspace gets none of the history', async () => {
  assert.deepEqual(await getGuestNames(await newOwner(server), { apartmentId: loft.id }), []);
});

test('a provider without permissions gets no history', async () => {
  const provider = await newMember(server, owner, { role: 'provider', apartmentIds: [loft.id] });
  assert.deepEqual(await getGuestNames(provider, {}), []);
});

test('a provider with a permission gets their own apartments’ stays, without price or phone', async () => {
  const provider = await newMember(server, owner, {
    role: 'provider',
    apartmentIds: [loft.id],
    canSeeMessages: true,
  });
  const { changes } = await getPage(provider, {});
  assert.deepEqual(
    changes.bookings.map(({ guestName, price, guestPhone }) => [guestName, price, guestPhone]),
    [['Lucía Ortega', null, null]],
  );
});

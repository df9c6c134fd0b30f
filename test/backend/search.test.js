import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getSharedServer } from '../support/shared-server.js';
import { addApartment, addBooking, LUCIA, newMember, newStay } from '../support/workspace.js';

const server = await getSharedServer();

const search = (member, q, more) => member.get(`/search/messages?${new URLSearchParams({ q, ...more })}`);
const found = async (...query) => (await search(...query)).found.map(({ body }) => body);

async function guestWrites(sms, bodies, from = LUCIA.guestPhone) {
  for (const body of bodies) await sms.guestWrites({ from, body });
  await server.settle();
}

test('a search ignores case, accents and width, needs no spaces, and takes its signs as text', async () => {
  const { owner, sms } = await newStay(server, { channels: ['sms'] });
  const searches = {
    'TENEIS  cúna': '¿Tenéis cuna?',
    strasse: 'Welche Straße?',
    空港: '空港からのバスはありますか',
    ﾊﾞｽ: '空港からのバスはありますか',
    入住: '请问几点可以入住',
    شكرا: 'شكرًا لكم',
    '%': 'Is 10% off possible?',
    '\\': 'a\\b',
    'ortega cuna': '¿Tenéis cuna?',
  };
  await guestWrites(sms, [...new Set(Object.values(searches)), 'Adiós']);
  for (const [q, body] of Object.entries(searches)) assert.deepEqual(await found(owner, q), [body], q);
  for (const q of ['c_na', 'パス', 'cuna strasse', '\u0301']) assert.deepEqual(await found(owner, q), [], q);
  assert.equal((await owner.call('GET', `/search/messages?q=${'a'.repeat(101)}`)).status, 400);
});

test('a search follows a new name, a link and a removal', async () => {
  const { owner, booking, sms } = await newStay(server, { channels: ['sms'] });
  await guestWrites(sms, ['Her partner here'], '+447700900555');
  await guestWrites(sms, ['Cheap loans'], '+447700900666');
  const idOf = async (q) => (await search(owner, q)).changes.conversations[0].id;
  await owner.post(`/conversations/${await idOf('900555')}/link`, { bookingId: booking.id });
  await owner.delete(`/conversations/${await idOf('loans')}`);
  assert.deepEqual([await found(owner, 'lucia'), await found(owner, 'loans')], [['Her partner here'], []]);

  await owner.patch(`/bookings/${booking.id}`, { guestName: 'Zoë Brandt' });
  assert.deepEqual([await found(owner, 'zoe'), await found(owner, 'lucia')], [['Her partner here'], []]);
});

test('a search finds only what its member may read', async () => {
  const { owner, apartment, sms } = await newStay(server, { channels: ['sms'] });
  const other = await addApartment(owner, { name: 'Tile House' });
  await addBooking(server, owner, { apartmentId: other.id, guestPhone: '+447700900777' });
  await guestWrites(sms, ['towels for the loft']);
  await guestWrites(sms, ['towels for the house'], '+447700900777');
  const provider = (fields) => newMember(server, owner, { apartmentIds: [apartment.id], ...fields });

  assert.deepEqual(await found(owner, 'towels'), ['towels for the house', 'towels for the loft']);
  assert.deepEqual(await found(owner, 'towels', { apartmentId: other.id }), ['towels for the house']);
  const reader = await provider({ canSeeMessages: true });
  assert.deepEqual(await found(reader, 'towels'), ['towels for the loft']);
  assert.doesNotMatch(JSON.stringify(await search(reader, 'towels')), /7700900|example\.org/);
  assert.deepEqual(await found(reader, '7700900'), []);
  assert.deepEqual(await found(await provider({ canSeeGuestContact: true }), 'towels'), []);
  assert.deepEqual(await found((await newStay(server, { channels: [] })).owner, 'towels'), []);
});

test('pages hold each conversation once', async () => {
  const { owner, sms } = await newStay(server, { channels: ['sms'] });
  for (let n = 200; n < 242; n++) await sms.guestWrites({ from: `+447700900${n}`, body: `Offer ${n}` });
  await server.settle();
  const pages = [await search(owner, 'offer'), await search(owner, 'offer', { page: 1 })];
  assert.deepEqual(
    pages.map((page) => [page.found.length, page.more]),
    [
      [40, true],
      [2, false],
    ],
  );
  assert.equal(new Set(pages.flatMap((page) => page.found.map(({ id }) => id))).size, 42);
});

test('earlier stays are those with the same number or address, for members who may see that', async () => {
  const { owner, apartment, booking } = await newStay(server, { channels: [] });
  const add = (fields) => addBooking(server, owner, { apartmentId: apartment.id, ...fields });
  const byPhone = await add({ inDays: -200, guestEmail: null });
  const byEmail = await add({ inDays: -400, guestPhone: null });
  await add({ inDays: -100, guestPhone: null, guestEmail: null });
  await add({ inDays: -50, status: 'cancelled' });
  await add({ inDays: 50 });

  const earlier = async (member) =>
    (await member.get(`/bookings/${booking.id}/earlier-stays`)).changes.bookings.map(({ id }) => id);
  assert.deepEqual(await earlier(owner), [byPhone.id, byEmail.id]);
  const provider = await newMember(server, owner, { apartmentIds: [apartment.id], canSeeMessages: true });
  assert.deepEqual(await earlier(provider), []);
});

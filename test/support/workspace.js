import { addDays } from '#domain/rules/stays.js';
import { createWorkspace } from '../../backend/features/access/operator.js';
import { connectChannels, signIn } from '../../dev/accounts.js';
import { waitUntil } from './wait-until.js';
import { uniqueName } from './server.js';

export const LUCIA = {
  guestName: 'Lucía Ortega',
  guestLanguage: 'es',
  guestPhone: '+447700900101',
  guestEmail: 'lucia@example.org',
};

export const newEmail = (who) => `${uniqueName(who)}@example.com`;

// Every test signs in from this one machine, which the limit per client would soon stop.
const asNewClient = (server) => server.db.owner.query(`delete from throttles where key like '%PerClient %'`);

/** The signed-in owner of a new, empty workspace. */
export async function newOwner(server) {
  await asNewClient(server);
  const email = newEmail('marta');
  await createWorkspace(server.store, { name: 'Marta Silva', business_name: 'Lisbon Stays', email });
  return signIn(server, email);
}

/** Invites a member and signs them in. */
export async function newMember(server, host, fields) {
  await asNewClient(server);
  const { email } = await host.post('/members', { email: newEmail('member'), ...fields });
  return signIn(server, email);
}

export const addApartment = (host, fields) =>
  host.post('/apartments', { name: 'Harbour Loft', timeZone: 'Europe/Lisbon', doorCode: '4821', ...fields });

/** Lucía's stay of four nights, which begins `inDays` from the server's today. */
export function addBooking(server, host, { inDays = 1, ...fields }) {
  const checkIn = addDays(server.clock.now(), inDays);
  return host.post('/bookings', { ...LUCIA, checkIn, checkOut: addDays(checkIn, 4), ...fields });
}

/** A workspace with one apartment, one booking and its `channels` (all, unless listed) connected. */
export async function newStay(server, { channels, ...bookingFields } = {}) {
  const owner = await newOwner(server);
  const apartment = await addApartment(owner);
  const booking = await addBooking(server, owner, { apartmentId: apartment.id, ...bookingFields });
  return { owner, apartment, booking, ...(await connectChannels(server, owner, channels)) };
}

/** All that a member's first load brings, by type, with its `cursor`. */
export async function loadAll(member) {
  const all = {};
  for (let page = { more: true, cursor: '' }; page.more; all.cursor = page.cursor) {
    page = await member.get(`/sync?since=${page.cursor}`);
    for (const [name, records] of Object.entries(page.changes))
      all[name] = [...(all[name] ?? []), ...records];
  }
  return all;
}

/** A conversation's newest messages, oldest first. */
export const threadOf = async (member, { id }) =>
  (await member.get(`/sync/threads/${id}`)).changes.messages.reverse();

/** Waits until a message has a status, and gives it. */
export const untilStatus = (member, { id }, status) =>
  waitUntil(async () => {
    const message = await member.get(`/messages/${id}`);
    return message.status === status && message;
  });

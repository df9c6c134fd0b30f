import { apartments } from '#domain/records/apartments.js';
import { bookings } from '#domain/records/bookings.js';
import { workspaces } from '#domain/records/workspaces.js';
import { addDays } from '#domain/rules/stays.js';
import { refreshProperties, removePendingBooking } from './properties.js';
import { enqueueRead } from './queue.js';
import { setConnectionFault } from './session.js';
import { findBooking, findProperty, upsertBookings } from './upsert.js';

const RECONCILE_PAST_DAYS = 30;
const MESSAGE_HISTORY_DAYS = 30;
const FUTURE_DAYS = 3 * 365;

const NEXT_LINKED_APARTMENT = `
  external_property_id > $1 and external_property_id in (select external_id from external_properties)
  order by external_property_id limit 1`;

const UNLISTED_STAYS = `
  apartment_id = $1 and check_out >= $2 and status <> 'cancelled' and external_booking_id <> all ($3)`;

export const getDateRange = (now, pastDays) => ({
  from: addDays(now, -pastDays),
  to: addDays(now, FUTURE_DAYS),
});

export const enqueueMessageHistory = (tx) =>
  enqueueRead(tx, 'pull_platform_threads', { sinceDate: addDays(tx.now, -MESSAGE_HISTORY_DAYS), page: 1 });

export function enqueueFullSync(tx) {
  enqueueRead(tx, 'pull_channel_manager');
  enqueueRead(tx, 'reconcile_next_apartment');
}

/** Lets hosts edit and cancel the external stays that are not over. Otherwise nobody could after a disconnect. */
export const suspendBookingSync = (tx) =>
  tx.query(
    'update bookings set sync_suspended = true where external_booking_id is not null and check_out >= $1',
    [addDays(tx.now, -1)],
  );

async function cancelDeletedBooking(session, externalBookingId) {
  const externalPropertyIds = await refreshProperties(session);
  await session.write(async (tx) => {
    removePendingBooking(tx, externalBookingId);
    const booking = await findBooking(tx, externalBookingId);
    const apartment = booking && (await tx.get(apartments, booking.apartmentId));
    // A key for another account also finds no booking, so the account must still have the booking's property.
    if (externalPropertyIds.includes(apartment?.externalPropertyId)) {
      await tx.update(bookings, booking.id, { status: 'cancelled' });
    }
  });
}

/** Reads one booking by id. Pushes are unsigned and unordered, so their payload is never applied. */
export async function readBooking(session, { externalBookingId }) {
  const external = await session.adapter.getBooking(session.credentials, externalBookingId);
  if (!external) return cancelDeletedBooking(session, externalBookingId);
  const property = await session.read((tx) => findProperty(tx, external.externalPropertyId));
  if (!property) await refreshProperties(session);
  await upsertBookings(session, [external]);
}

/** Applies everything that changed since the last successful pull. */
export async function pullChanges(session) {
  const { adapter, credentials, connection } = session;
  const startedAt = session.clock.now().toISOString();
  const workspace = await session.read((tx) => tx.get(workspaces, tx.workspaceId));
  const since = workspace.cmLastSync ?? connection.connectedAt;

  await refreshProperties(session);
  await upsertBookings(session, await adapter.listChangedBookings(credentials, since));
  await session.write(async (tx) => {
    await setConnectionFault(tx, connection, null);
    await tx.update(workspaces, tx.workspaceId, { cmLastSync: startedAt });
    enqueueRead(tx, 'pull_platform_threads', { sinceDate: addDays(since, -1), page: 1 });
    // Resumes an import that an outage or a refused key interrupted.
    enqueueRead(tx, 'import_next_property');
  });
}

/**
 * Compares the next apartment's upcoming stays with the channel manager's, because a pull never lists deletions.
 * A stay that is missing from the list is read by id. One apartment a job lets pushes run in between.
 */
export async function reconcileNextApartment(session, { afterPropertyId = '' }) {
  const now = session.clock.now();
  const [apartment] = await session.read((tx) =>
    tx.select(apartments, NEXT_LINKED_APARTMENT, [afterPropertyId]),
  );
  if (!apartment) return session.write(enqueueMessageHistory);

  const { id, externalPropertyId } = apartment;
  const range = getDateRange(now, RECONCILE_PAST_DAYS);
  const listed = await session.adapter.listPropertyBookings(session.credentials, externalPropertyId, range);
  await upsertBookings(session, listed);
  await session.write(async (tx) => {
    const listedIds = listed.map(({ externalId }) => externalId);
    // An empty response is no evidence of a deletion.
    const unlisted =
      listed.length > 0 ? await tx.select(bookings, UNLISTED_STAYS, [id, addDays(now, -1), listedIds]) : [];
    for (const { externalBookingId } of unlisted)
      enqueueRead(tx, 'read_external_booking', { externalBookingId });
    enqueueRead(tx, 'reconcile_next_apartment', { afterPropertyId: externalPropertyId });
  });
}

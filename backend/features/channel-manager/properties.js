import { externalProperties } from '#domain/records/external-properties.js';
import { getDateInZone } from '#domain/rules/stays.js';

export async function saveProperties(tx, listed) {
  const unlisted = new Map((await tx.select(externalProperties)).map((row) => [row.externalId, row]));
  for (const { externalId, name } of listed) {
    const stored = unlisted.get(externalId);
    unlisted.delete(externalId);
    if (!stored) await tx.create(externalProperties, { externalId, name });
    else if (stored.name !== name) await tx.update(externalProperties, stored.id, { name });
  }
  for (const { id } of unlisted.values()) await tx.remove(externalProperties, id);
}

/** Stores the account's properties, and returns their external ids. An empty response changes nothing. */
export async function refreshProperties({ adapter, credentials, write }) {
  const listed = await adapter.listProperties(credentials);
  if (listed.length > 0) await write((tx) => saveProperties(tx, listed));
  return listed.map(({ externalId }) => externalId);
}

/** Keeps track of the upcoming bookings of a property that is not imported, so that hosts are asked about them. */
export async function trackPendingBooking(tx, propertyId, { externalId, cancelled, fields }) {
  const property = await tx.get(externalProperties, propertyId);
  if (property.importStatus === 'ignored' || property.dismissedBookingIds.includes(externalId)) return;
  const isUpcomingStay = !cancelled && !fields.blocked && fields.checkOut >= getDateInZone('UTC', tx.now);
  const ids = new Set(property.pendingBookingIds);
  if (isUpcomingStay) ids.add(externalId);
  else ids.delete(externalId);
  await tx.update(externalProperties, propertyId, { pendingBookingIds: [...ids] });
}

export const removePendingBooking = (tx, externalBookingId) =>
  tx.query(
    `update external_properties set pending_booking_ids = array_remove(pending_booking_ids, $1)
     where $1 = any (pending_booking_ids)`,
    [externalBookingId],
  );

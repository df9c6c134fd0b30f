import { apartments } from '#domain/records/apartments.js';
import { bookings } from '#domain/records/bookings.js';
import { externalProperties } from '#domain/records/external-properties.js';
import { getFallbackName, mergeExternalBooking } from '#domain/rules/external-bookings.js';
import { foldText } from '#domain/rules/text.js';
import { addBooking } from '../bookings/index.js';
import { trackPendingBooking } from './properties.js';

// Each new booking plans its messages and its task while the write holds the workspace's lock.
const BATCH_SIZE = 5;

// The channel manager truncates a booking's creation time to the minute.
const BOOKED_AT_PRECISION_MS = 60_000;

const MANUAL_WITH_SAME_DATES = `
  apartment_id = $1 and check_in = $2 and check_out = $3
  and external_booking_id is null and status <> 'cancelled'`;

export const findBooking = async (tx, externalBookingId) =>
  (await tx.select(bookings, 'external_booking_id = $1', [externalBookingId]))[0];

export const findApartment = async (tx, externalPropertyId) =>
  (await tx.select(apartments, 'external_property_id = $1', [externalPropertyId]))[0];

export const findProperty = async (tx, externalPropertyId) =>
  (await tx.select(externalProperties, 'external_id = $1', [externalPropertyId]))[0];

/** The same stay, entered by hand. Linking it avoids a false double booking and duplicate messages. */
async function findManualDuplicate(tx, apartment, { cancelled, fields }) {
  if (cancelled || fields.blocked || !fields.guestName) return undefined;
  const candidates = await tx.select(bookings, MANUAL_WITH_SAME_DATES, [
    apartment.id,
    fields.checkIn,
    fields.checkOut,
  ]);
  return candidates.find(({ guestName }) => foldText(guestName) === foldText(fields.guestName));
}

/** `bookedAt` and `imported`. A booking that predates its property's import is imported, however it arrives. */
function getOrigin(tx, external, property, isImport) {
  const earliest = Math.min(Date.parse(external.bookedAt) || tx.now, tx.now);
  const latest = Math.min(earliest + BOOKED_AT_PRECISION_MS, tx.now);
  const imported = isImport || !property?.importedAt || latest < Date.parse(property.importedAt);
  return { imported, bookedAt: new Date(imported ? earliest : latest).toISOString() };
}

function createBooking(tx, external, { apartment, property, isImport }) {
  return addBooking(tx, {
    apartmentId: apartment.id,
    source: 'other',
    guestName: getFallbackName(external.fields),
    ...(property?.currency && { currency: property.currency }),
    ...getOrigin(tx, external, property, isImport),
    ...mergeExternalBooking(undefined, external),
  });
}

async function upsertBooking(tx, external, isImport) {
  const [linked, apartment, property] = await Promise.all([
    findBooking(tx, external.externalId),
    findApartment(tx, external.externalPropertyId),
    findProperty(tx, external.externalPropertyId),
  ]);
  if (property && !apartment) {
    await trackPendingBooking(tx, property.id, external);
    // The guest moved to a property that is not imported, and must not receive the old apartment's door code.
    if (linked) await tx.update(bookings, linked.id, { status: 'cancelled' });
    return;
  }
  const stored = linked ?? (apartment && (await findManualDuplicate(tx, apartment, external)));
  if (stored) {
    await tx.updateLoaded(bookings, stored, {
      ...mergeExternalBooking(stored, external),
      apartmentId: apartment?.id,
    });
  } else if (apartment && external.fields.checkIn) {
    await createBooking(tx, external, { apartment, property, isImport });
  }
}

/** Creates or updates a booking for each of `externalBookings`. An unchanged booking keeps its version. */
export async function upsertBookings({ write }, externalBookings, { isImport = false } = {}) {
  for (let offset = 0; offset < externalBookings.length; offset += BATCH_SIZE) {
    const batch = externalBookings.slice(offset, offset + BATCH_SIZE);
    await write(async (tx) => {
      for (const external of batch) await upsertBooking(tx, external, isImport);
    });
  }
}

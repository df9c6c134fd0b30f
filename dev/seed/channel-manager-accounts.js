import { apartments } from '#domain/records/apartments.js';
import { bookings } from '#domain/records/bookings.js';
import { externalProperties } from '#domain/records/external-properties.js';
import { messages } from '#domain/records/messages.js';
import { addDays, isCancelled } from '#domain/rules/stays.js';
import { systemOf } from '../../backend/core/db/transaction.js';
import { LOGINS } from '../logins.js';

// Each property's stays: guest, language, source, days until check-in and nights.
const NEWCOMER_PROPERTIES = {
  'Casa Marin Ático': [
    ['Hannah Fischer', 'de', 'platformA', -2, 4],
    ['Tom Whitaker', 'en', 'platformB', 2, 5],
  ],
  'Casa Marin Patio': [
    ['Inès Laurent', 'fr', 'platformB', 1, 3],
    ['Matteo Ricci', 'it', 'platformA', 6, 4],
  ],
};

const readLinkedRecords = (tx) =>
  Promise.all([
    tx.select(externalProperties),
    tx.select(apartments, 'external_property_id is not null'),
    tx.select(bookings, 'external_booking_id is not null'),
    tx.select(messages, `channel = 'platform' and external_id is not null order by posted_at`),
  ]);

/** Opens the stand-in account of the owner with this `email`, and fills it from their workspace's records. */
async function restoreAccount({ db, store, standIns }, email) {
  const { rows } = await db.owner.query('select workspace_id from member_access where email = $1', [email]);
  const [properties = [], linkedApartments = [], stays = [], thread = []] = rows[0]
    ? await store.read(systemOf(rows[0].workspace_id), readLinkedRecords)
    : [];
  const findById = (records, id) => records.find((record) => record.id === id);

  const account = standIns.channelManager.openAccount(email.split('@')[0]);
  for (const { externalId, name } of properties) account.addProperty({ id: Number(externalId), name });
  for (const stay of stays) {
    account.storeBooking({
      ...stay,
      id: Number(stay.externalBookingId),
      propertyId: Number(findById(linkedApartments, stay.apartmentId)?.externalPropertyId),
      type: isCancelled(stay) ? 'cancellation' : 'reservation',
      reference: stay.externalReference,
      notice: stay.blocked ? stay.guestName : '',
      guestPhone: stay.externalPhone,
      guestEmail: stay.externalEmail,
      guestLanguage: stay.externalLanguage,
    });
  }
  for (const { externalId, bookingId, direction, body, postedAt } of thread) {
    account.storeMessage({
      id: Number(externalId),
      bookingId: Number(findById(stays, bookingId).externalBookingId),
      sender: direction === 'in' ? 'guest' : 'host',
      at: new Date(postedAt),
      body,
    });
  }
  return account;
}

function addNewcomerProperties(account, now) {
  for (const [name, stays] of Object.entries(NEWCOMER_PROPERTIES)) {
    const details = { timeZone: 'Europe/Madrid', street: 'Calle del Azahar 7', city: 'Sevilla', capacity: 4 };
    const { id: propertyId } = account.addProperty({ name, ...details });
    for (const [guestName, guestLanguage, source, inDays, nights] of stays) {
      const dates = { checkIn: addDays(now, inDays), checkOut: addDays(now, inDays + nights) };
      account.storeBooking({
        propertyId,
        guestName,
        guestLanguage,
        source,
        ...dates,
        adults: 2,
        price: nights * 95,
      });
    }
  }
}

/**
 * The stand-in keeps no state between runs, so its accounts are rebuilt from the database before the owner's is
 * connected. Returns the accounts by login. The newcomer's is there for trying onboarding.
 */
export async function restoreChannelManager(stack, owner) {
  const accounts = {
    owner: await restoreAccount(stack, LOGINS.owner.email),
    newcomer: await restoreAccount(stack, LOGINS.newcomer.email),
  };
  if (accounts.newcomer.properties.size === 0) addNewcomerProperties(accounts.newcomer, stack.clock.now());
  await owner.put('/connections/channel-manager', accounts.owner.credentials);
  return accounts;
}

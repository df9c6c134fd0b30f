import { apartments } from '#domain/records/apartments.js';
import { bookings } from '#domain/records/bookings.js';
import { externalProperties } from '#domain/records/external-properties.js';
import { addDays, getDateInZone } from '#domain/rules/stays.js';
import { systemOf } from '../../backend/core/db/transaction.js';
import { storePlatformMessage } from '../../backend/features/messages/index.js';
import { digitsFor, hexFor } from '../stand-ins/accounts.js';
import { generateId } from '../stand-ins/channel-manager/account.js';

const SOURCE_BY_GUEST = {
  'Lucía Ortega': 'platformA',
  'Anna Weber': 'platformB',
  'Yuki Tanaka': 'platformA',
  'Joost de Vries': 'platformB',
  'Giulia Rossi': 'platformA',
  'Li Wei': 'platformB',
  'Nour Haddad': 'platformA',
  'Elin Lindqvist': 'platformB',
};

// Hours ago, direction and text. The texts are model-written.
const THREADS_BY_GUEST = {
  'Giulia Rossi': [
    [50, 'in', 'Buongiorno! Siamo in tre: ci sono letti separati per tutte?'],
    [49.5, 'out', 'Buongiorno Giulia! Sì, la casa ha tre camere da letto. A presto!'],
    [0.6, 'in', 'Perfetto, grazie. Atterriamo alle 22: è un problema per il check-in?'],
  ],
  'Li Wei': [
    [30, 'in', '你好，请问公寓里有洗衣机吗？'],
    [29, 'out', '您好！公寓里没有洗衣机，不过步行两分钟就有一家自助洗衣店。'],
  ],
};

const generateExternalId = () => String(generateId());

const createReference = (source, guestName) =>
  source === 'platformA' ? `HM${hexFor(guestName).slice(0, 8).toUpperCase()}` : digitsFor(10, guestName);

async function linkBooking(tx, { id, guestName, guestPhone, guestEmail, guestLanguage }, source) {
  const booking = await tx.update(bookings, id, {
    source,
    imported: true,
    externalBookingId: generateExternalId(),
    externalReference: createReference(source, guestName),
    externalPhone: guestPhone,
    externalEmail: guestEmail,
    externalLanguage: guestLanguage,
  });
  for (const [hoursAgo, direction, body] of THREADS_BY_GUEST[guestName] ?? []) {
    const sentAt = new Date(tx.now - hoursAgo * 3_600_000).toISOString();
    await storePlatformMessage(tx, booking, { externalId: generateExternalId(), direction, body, sentAt });
  }
}

/** Links the seeded apartments and platform stays to the channel manager, as an import would have. */
export async function seedChannelManager({ store, clock }, world) {
  const write = (work) => store.write(systemOf(world.owner.workspaceId), work);
  const today = getDateInZone('Europe/Lisbon', clock.now());

  await write(async (tx) => {
    for (const { id, name } of Object.values(world.apartments)) {
      const { externalId } = await tx.create(externalProperties, { externalId: generateExternalId(), name });
      await tx.update(apartments, id, { externalPropertyId: externalId });
    }
    // Not imported, so that a booking there shows how hosts are asked.
    await tx.create(externalProperties, { externalId: generateExternalId(), name: 'Chiado Attic' });
    await tx.create(bookings, {
      blocked: true,
      guestName: 'Painting',
      source: 'other',
      externalBookingId: generateExternalId(),
      apartmentId: world.apartments['Harbour Loft'].id,
      checkIn: addDays(today, 4),
      checkOut: addDays(today, 7),
    });
  });

  for (const booking of await write((tx) => tx.select(bookings, 'not blocked'))) {
    const source = SOURCE_BY_GUEST[booking.guestName] ?? booking.source;
    if (source !== 'direct') await write((tx) => linkBooking(tx, booking, source));
  }
}

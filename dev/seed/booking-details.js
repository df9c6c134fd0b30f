import { createTextPdf, drawIdentitySpecimen } from './specimens.js';

const MINUTE_MS = 60_000;

const NOTES = [
  { guest: 'Lucía Ortega', text: 'Needs the travel cot in the bedroom.', sharedWithProviders: true },
  { guest: 'Anna Weber', text: 'Third stay with us. Offer 10% off if she books direct next time.' },
  { guest: 'Joost de Vries', text: 'Five guests: make up the sofa bed too.', sharedWithProviders: true },
  { guest: 'Joost de Vries', text: 'Tourist tax is still to be paid on arrival.', author: 'manager' },
  {
    guest: 'Elin Lindqvist',
    text: 'Allergic to feathers. Use the synthetic pillows.',
    sharedWithProviders: true,
  },
  { guest: 'Nour Haddad', text: 'Taxi to the airport booked for 10:30.', author: 'manager' },
];

const SPECIMEN_STYLES = {
  passport: { title: 'PASSPORT', color: '#7b2d3b' },
  id_card: { title: 'IDENTITY CARD', color: '#27548a' },
};

const IDENTITY_KINDS = {
  'Lucía Ortega': 'passport',
  'Anna Weber': 'id_card',
  'Camille Dubois': 'id_card',
  'Nour Haddad': 'passport',
};

const CONTRACT_PAGES = [
  [
    'Rental agreement',
    'SPECIMEN. This is not a real contract.',
    '',
    'Host: Lisbon Stays',
    'Guest: Lucía Ortega',
    'Apartment: Harbour Loft',
    '',
    '1. The apartment is let for a holiday of four nights.',
    '2. Check-in is from 15:00, and check-out is by 11:00.',
    '3. The price includes linen, wifi and the final clean.',
  ],
  [
    'House rules',
    '1. No smoking indoors.',
    '2. Quiet from 22:00 to 08:00.',
    '3. Leave the keys on the table.',
  ],
];

async function seedDocuments(owner, bookings) {
  for (const [holderName, kind] of Object.entries(IDENTITY_KINDS)) {
    const image = await drawIdentitySpecimen({ holderName, ...SPECIMEN_STYLES[kind] });
    await owner.upload({ bookingId: bookings[holderName].id, kind }, image, `${holderName}.jpg`);
  }
  const fields = { bookingId: bookings['Lucía Ortega'].id, kind: 'contract' };
  const contract = await owner.upload(fields, createTextPdf(CONTRACT_PAGES), 'Rental agreement.pdf');
  await owner.patch(`/documents/${contract.id}`, { pinned: true });
}

/** Seeds notes, specimen documents and a call log. */
export async function seedBookingDetails({ clock }, { owner, manager, bookings }) {
  const authors = { owner, manager };
  for (const { guest, author = 'owner', ...fields } of NOTES) {
    await authors[author].post('/notes', { bookingId: bookings[guest].id, ...fields });
  }
  await seedDocuments(owner, bookings);
  const { id: bookingId, guestPhone: number } = bookings['Lucía Ortega'];
  await owner.post('/call-logs', { bookingId, number, startedAt: new Date(clock.now() - 40 * MINUTE_MS) });
}

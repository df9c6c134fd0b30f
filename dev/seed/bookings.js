import { addDays, getDateInZone } from '#domain/rules/stays.js';

// Every number is from a range that its regulator keeps for fiction.
// Guest, language, phone, mailbox, apartment, days until check-in, nights, adults, children, price.
const BOOKINGS = [
  ['Lucía Ortega', 'es', '+447700900101', 'lucia.ortega', 'Harbour Loft', 0, 4, 2, 1, 612],
  ['Anna Weber', 'de', '+493023125102', 'anna.weber', 'Harbour Loft', -3, 3, 2, 0, 459],
  ['Oliver Hughes', 'en', '+447700900103', 'oliver.hughes', 'Harbour Loft', 6, 5, 2, 2, 765],
  ['Camille Dubois', 'fr', '+33639980104', 'camille.dubois', 'Alfama Nest', -1, 3, 2, 0, 285],
  ['Yuki Tanaka', 'ja', '+12025550105', 'yuki.tanaka', 'Alfama Nest', 3, 4, 1, 0, 380],
  ['Joost de Vries', 'nl', '+447700900106', 'joost.devries', 'Tile House', 0, 3, 4, 1, 630],
  ['Giulia Rossi', 'it', null, 'giulia.rossi', 'Tile House', 4, 3, 3, 0, 594],
  ['Marek Kowal', 'pl', '+447700900108', 'marek.kowal', 'Garden Studio', -6, 5, 2, 0, 410],
  ['Li Wei', 'zh', '+12025550109', 'li.wei', 'Garden Studio', 9, 6, 2, 0, 492],
  ['Nour Haddad', 'ar', '+33639980110', 'nour.haddad', 'River View', -4, 5, 2, 2, 840],
  ['Elin Lindqvist', 'sv', '+46701740611', 'elin.lindqvist', 'River View', 1, 6, 2, 0, 1008],
  ['Beatriz Nunes', 'pt', '+447700900112', 'beatriz.nunes', 'Sun Terrace', 2, 4, 4, 0, 720],
  ['Irina Sokolova', 'ru', '+447700900113', 'irina.sokolova', 'Sun Terrace', -12, 7, 2, 1, 1190],
];

export async function seedBookings({ clock }, { owner, apartments }) {
  const today = getDateInZone('Europe/Lisbon', clock.now());
  const bookings = {};
  for (const [
    guestName,
    guestLanguage,
    guestPhone,
    mailbox,
    apartment,
    inDays,
    nights,
    adults,
    children,
    price,
  ] of BOOKINGS) {
    bookings[guestName] = await owner.post('/bookings', {
      guestName,
      guestLanguage,
      guestPhone,
      adults,
      children,
      price,
      guestEmail: `${mailbox}@example.org`,
      apartmentId: apartments[apartment].id,
      checkIn: addDays(today, inDays),
      checkOut: addDays(today, inDays + nights),
    });
  }
  return { bookings };
}

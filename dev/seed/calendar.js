import { addDays, getDateInZone, countNights } from '#domain/rules/stays.js';

// Apartment, guest, language, source, days until check-in, nights, status.
const SPECIAL_STAYS = [
  // Shares two nights with Joost de Vries.
  ['Tile House', 'Henrik Madsen', 'da', 'platformB', 1, 3, 'confirmed'],
  ['Garden Studio', 'Emily Smith', 'en', 'platformA', 1, 3, 'cancelled'],
  // Beatriz Nunes booked these nights afterwards.
  ['Sun Terrace', 'Paul Moreau', 'fr', 'platformB', 2, 3, 'cancelled'],
  ['Garden Studio', 'Sofia Marques', 'pt', 'other', 5, 2, 'confirmed'],
];

const NAMES_BY_LANGUAGE = {
  de: [
    ['Jonas', 'Lena', 'Felix', 'Mia'],
    ['Becker', 'Hoffmann', 'Schulz', 'Krüger', 'Vogel'],
  ],
  en: [
    ['Grace', 'Noah', 'Amelia', 'Ethan'],
    ['Walker', 'Bennett', 'Clarke', 'Murphy', 'Reid'],
  ],
  fr: [
    ['Chloé', 'Hugo', 'Manon', 'Louis'],
    ['Girard', 'Lefèvre', 'Roux', 'Fontaine', 'Blanc'],
  ],
  es: [
    ['Mateo', 'Carmen', 'Diego', 'Elena'],
    ['Navarro', 'Molina', 'Serrano', 'Vidal', 'Ibáñez'],
  ],
  it: [
    ['Chiara', 'Marco', 'Alessia', 'Davide'],
    ['Conti', 'Gallo', 'Ferri', 'Bruno', 'Greco'],
  ],
};
const SOURCES = ['platformA', 'platformB', 'platformA', 'direct', 'platformB', 'platformA', 'other'];
const NIGHT_COUNTS = [4, 3, 7, 2, 5, 3, 6, 4];
const GAP_DAYS = [1, 0, 3, 0, 2];
const STAYS_EACH_SIDE = 4;
const NIGHTLY_PRICE = 128;

const pickCyclic = (values, index) => values[index % values.length];

function createGuest(index) {
  const languages = Object.keys(NAMES_BY_LANGUAGE);
  const guestLanguage = pickCyclic(languages, index);
  const nameIndex = Math.floor(index / languages.length);
  const guestName = NAMES_BY_LANGUAGE[guestLanguage].map((names) => pickCyclic(names, nameIndex)).join(' ');
  return { guestName, guestLanguage, source: pickCyclic(SOURCES, index) };
}

/** Stays before and after an apartment's `existingStays`, which they never overlap. */
function createSurroundingStays(existingStays, firstGuestIndex) {
  const dates = existingStays.flatMap(({ checkIn, checkOut }) => [checkIn, checkOut]).sort();
  let [earliestDate, latestDate] = [dates[0], dates.at(-1)];
  const stays = [];
  for (let index = firstGuestIndex; stays.length < 2 * STAYS_EACH_SIDE; index += 2) {
    const checkOut = addDays(earliestDate, -pickCyclic(GAP_DAYS, index));
    earliestDate = addDays(checkOut, -pickCyclic(NIGHT_COUNTS, index));
    stays.push({ ...createGuest(index), checkIn: earliestDate, checkOut, status: 'checked_out' });

    const checkIn = addDays(latestDate, pickCyclic(GAP_DAYS, index + 1));
    latestDate = addDays(checkIn, pickCyclic(NIGHT_COUNTS, index + 1));
    stays.push({ ...createGuest(index + 1), checkIn, checkOut: latestDate });
  }
  return stays;
}

/** Fills the weeks around the named guests, and adds cancellations and one double booking. */
export async function seedCalendar({ clock }, { owner, apartments, bookings }) {
  const today = getDateInZone('Europe/Lisbon', clock.now());
  const specialStays = SPECIAL_STAYS.map(
    ([apartment, guestName, guestLanguage, source, inDays, nights, status]) => ({
      apartmentId: apartments[apartment].id,
      guestName,
      guestLanguage,
      source,
      status,
      checkIn: addDays(today, inDays),
      checkOut: addDays(today, inDays + nights),
    }),
  );
  const namedStays = [...Object.values(bookings), ...specialStays];
  const apartmentIds = [...new Set(namedStays.map((stay) => stay.apartmentId))];
  const surroundingStays = apartmentIds.flatMap((apartmentId, index) =>
    createSurroundingStays(
      namedStays.filter((stay) => stay.apartmentId === apartmentId),
      index * (2 * STAYS_EACH_SIDE + 1),
    ).map((stay) => ({ ...stay, apartmentId })),
  );

  for (const [index, stay] of [...specialStays, ...surroundingStays].entries()) {
    await owner.post('/bookings', {
      ...stay,
      guestEmail: `guest${index + 1}@example.org`,
      adults: 2,
      price: countNights(stay) * NIGHTLY_PRICE,
    });
  }
}

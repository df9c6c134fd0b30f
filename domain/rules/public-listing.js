import { listingText } from './listing-texts.js';

const BLANK = '••••';
// A shorter code would match ordinary numbers and words.
const SHORTEST_SECRET = 3;

const literally = (text) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

/** Gives a function that blanks out `secrets`, which hosts tend to repeat in house rules and captions. */
function blanking(secrets) {
  const patterns = secrets
    .filter((secret) => secret.length >= SHORTEST_SECRET)
    .sort((a, b) => b.length - a.length)
    .map((secret) => new RegExp(`(?<![A-Za-z0-9])${literally(secret)}(?![A-Za-z0-9])`, 'g'));
  return (text) => patterns.reduce((rest, pattern) => rest.replace(pattern, BLANK), text);
}

function listingWithout(blank, { apartment, photos }, language) {
  const { name, capacity, bedrooms, beds, baths, amenities, licenceNumber } = apartment;
  const written = (field, fallback = '') => {
    const found = listingText(apartment, field, language);
    return { ...found, text: blank(found.text || fallback) };
  };
  return {
    ...{ capacity, bedrooms, beds, baths, amenities, licenceNumber },
    title: written('title', name),
    description: written('description'),
    houseRules: written('houseRules'),
    photos: photos.map(({ id, caption }) => ({ id, caption: blank(caption) })),
  };
}

const codesOf = ({ doorCode, wifiPassword }) => [doorCode, wifiPassword];

/** What anyone with the share link may know of a `home`: `{ apartment, photos }`. */
export const publicListing = (home, language) =>
  listingWithout(blanking([...codesOf(home.apartment), home.apartment.address]), home, language);

/** What a guest may know of it before their codes show. */
export function guestListing(home, language) {
  const { address, addressNotes } = home.apartment;
  const blank = blanking(codesOf(home.apartment));
  return { ...listingWithout(blank, home, language), address, addressNotes: blank(addressNotes) };
}

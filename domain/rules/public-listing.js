import { chooseListingText } from './listing-texts.js';

const REDACTION_MARK = '••••';
// A shorter code would match ordinary numbers and words.
const MIN_SECRET_LENGTH = 3;

const escapeRegExp = (text) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

/** Returns a function that redacts `secrets`, which hosts tend to repeat in house rules and captions. */
function createRedactor(secrets) {
  const patterns = secrets
    .filter((secret) => secret.length >= MIN_SECRET_LENGTH)
    .sort((a, b) => b.length - a.length)
    .map((secret) => new RegExp(`(?<![A-Za-z0-9])${escapeRegExp(secret)}(?![A-Za-z0-9])`, 'g'));
  return (text) => patterns.reduce((rest, pattern) => rest.replace(pattern, REDACTION_MARK), text);
}

function buildListing(redactText, { apartment, photos }, language) {
  const { name, capacity, bedrooms, beds, baths, amenities, licenceNumber } = apartment;
  const getText = (field, fallback = '') => {
    const found = chooseListingText(apartment, field, language);
    return { ...found, text: redactText(found.text || fallback) };
  };
  return {
    ...{ capacity, bedrooms, beds, baths, amenities, licenceNumber },
    title: getText('title', name),
    description: getText('description'),
    houseRules: getText('houseRules'),
    photos: photos.map(({ id, caption }) => ({ id, caption: redactText(caption) })),
  };
}

const getCodes = ({ doorCode, wifiPassword }) => [doorCode, wifiPassword];

/** What anyone with the share link may know of a `home`: `{ apartment, photos }`. */
export const getPublicListing = (home, language) =>
  buildListing(createRedactor([...getCodes(home.apartment), home.apartment.address]), home, language);

/** What a guest may know of it before their codes show. */
export function getGuestListing(home, language) {
  const { address, addressNotes } = home.apartment;
  const redactText = createRedactor(getCodes(home.apartment));
  return { ...buildListing(redactText, home, language), address, addressNotes: redactText(addressNotes) };
}

import { UPDATE_WORDS } from '../phrases/updates.js';
import { dateInLanguage } from './guest-dates.js';
import { chooseLanguage } from './language.js';
import { fillIn } from './placeholders.js';
import { isOver } from './schedule.js';
import { getDateInZone, isCancelled } from './stays.js';

/** What a guest must hear about again if it changes. */
export const detailsOf = ({ booking, apartment }) => ({
  checkIn: booking.checkIn,
  checkOut: booking.checkOut,
  apartment: apartment.id,
  doorCode: apartment.doorCode,
});

/** Whether `words` stand in a text by themselves, and not inside a longer number or word. */
const mentions = (text, words) =>
  Boolean(words) &&
  text
    .split(words)
    .some(
      (before, index, parts) =>
        index + 1 < parts.length && !/\w$/.test(before) && !/^\w/.test(parts[index + 1]),
    );

/**
 * Those of a stay's details that a text gives, whether a template filled them in or someone typed them.
 * A door code among `emptyPlaceholders` is recorded as '', so that it counts as changed once it is set.
 */
export function detailsIn(text, stay, language, emptyPlaceholders = []) {
  const { booking, apartment } = stay;
  const spellings = {
    checkIn: [dateInLanguage(booking.checkIn, language)],
    checkOut: [dateInLanguage(booking.checkOut, language)],
    apartment: [apartment.name, apartment.address.split('\n')[0], apartment.doorCode, apartment.wifiPassword],
    doorCode: [apartment.doorCode],
  };
  const mentioned = Object.fromEntries(
    Object.entries(detailsOf(stay)).filter(([detail]) =>
      spellings[detail].some((words) => mentions(text, words)),
    ),
  );
  return emptyPlaceholders.includes('door_code') ? { ...mentioned, doorCode: '' } : mentioned;
}

/** The names of those `given` details that no longer hold. */
export const outdatedIn = (given, stay) =>
  Object.entries(detailsOf(stay))
    .filter(([detail, value]) => value && given?.[detail] !== undefined && given[detail] !== value)
    .map(([detail]) => detail);

/** The details that changed after the guest was given them, for as long as that matters. */
export function changedDetails({ conversation, booking, apartment }, now) {
  if (!conversation || !booking || isCancelled(booking)) return [];
  const stay = { booking, apartment };
  const changed = outdatedIn(conversation.told, stay).filter(
    (detail) => conversation.waived?.[detail] !== detailsOf(stay)[detail],
  );
  return changed.length > 0 && isOver(stay, now) ? [] : changed;
}

/** Whether a guest who has yet to get in was sent an empty door code, and the apartment still has none. */
export const isAwaitingDoorCode = (conversation, { booking, apartment }, now) =>
  conversation.told?.doorCode === '' &&
  !apartment.doorCode &&
  booking.status === 'confirmed' &&
  getDateInZone(apartment.timeZone, now) <= booking.checkIn;

/** The message that tells a guest of `changed` details: `{ body, language }`. */
export function updateFor(changed, stay) {
  const language = chooseLanguage(stay.booking.guestLanguage, Object.keys(UPDATE_WORDS));
  const words = UPDATE_WORDS[language];
  const lines = changed.flatMap((detail) =>
    detail === 'apartment' && stay.apartment.address ? [words.apartment, '{address}'] : words[detail],
  );
  return { body: fillIn([words.opening, ...lines].join('\n'), stay, language).text, language };
}

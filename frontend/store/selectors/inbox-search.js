import { searchableGuest, searchableText } from '#domain/rules/search.js';
import { foldText } from '#domain/rules/text.js';
import { selectGuestBookings } from './bookings';
import { selectRecord, selectRecordGroups } from './records';

// A record is replaced when it changes, so each version of it is folded once.
function foldedOnce(textOf) {
  const known = new WeakMap();
  return (record) => {
    if (!known.has(record)) known.set(record, foldText(textOf(record)));
    return known.get(record);
  };
}

const textOfMessage = foldedOnce(searchableText);
const nameOfSender = foldedOnce(searchableGuest);
const nameOfGuest = foldedOnce((booking) => booking.guestName);

function newestHolding(messages, words) {
  let newest;
  for (const message of messages) {
    if (!message.postedAt || newest?.postedAt > message.postedAt) continue;
    const text = textOfMessage(message);
    if (words.every((word) => text.includes(word))) newest = message;
  }
  return newest;
}

/**
 * The `conversations` in which the guest's name and one message together hold every word, each with that
 * message as `found`, and then guests of that name who have no message yet. `fromServer` are messages that
 * the server found, which the device may lack.
 */
export function searchInbox(state, conversations, words, fromServer) {
  const messagesByConversation = selectRecordGroups(state, 'messages', 'conversationId');
  const older = new Map(fromServer.map((message) => [message.conversationId, message]));
  const matches = conversations.flatMap((conversation) => {
    const { id, bookingId } = conversation;
    const booking = selectRecord(state, 'bookings', bookingId);
    const name = booking ? nameOfGuest(booking) : nameOfSender(conversation);
    const rest = words.filter((word) => !name.includes(word));
    if (rest.length === 0) return conversation;
    const found = newestHolding(messagesByConversation.get(id) ?? [], rest) ?? older.get(id);
    return found ? { ...conversation, found } : [];
  });

  const listed = new Set(matches.map(({ id }) => id));
  const silentGuests = selectGuestBookings(state)
    .filter(
      (booking) => !listed.has(booking.id) && words.every((word) => nameOfGuest(booking).includes(word)),
    )
    .map(({ id, apartmentId }) => ({ id, bookingId: id, apartmentId }));
  return [...matches, ...silentGuests];
}

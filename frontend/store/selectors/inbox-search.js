import { createSelector } from '@reduxjs/toolkit';
import { descending } from '#domain/rules/order.js';
import { searchableGuest, searchableText } from '#domain/rules/search.js';
import { foldText } from '#domain/rules/text.js';
import { groupByField } from './arrays';
import { selectGuestBookings } from './bookings';
import { selectInbox } from './inbox';
import { recordsWhere, selectBookingsById } from './where';

// A record is replaced when it changes, so each version of it is folded once.
function memoizeFolded(getText) {
  const cache = new WeakMap();
  return (record) => {
    if (!cache.has(record)) cache.set(record, foldText(getText(record)));
    return cache.get(record);
  };
}

const getMessageText = memoizeFolded(searchableText);
const getSenderText = memoizeFolded(searchableGuest);
const getGuestText = memoizeFolded((booking) => booking.guestName);

const includesAll = (text, words) => words.every((word) => text.includes(word));

/**
 * Returns a selector of the conversations in which the guest's name and one message together contain all `words`,
 * each with its newest such message as `found`, and then of guests of that name who have no message yet.
 * `serverMatches` are messages that the server found, which the device may lack.
 */
export function createInboxSearch(words, serverMatches) {
  const serverMatchesById = new Map(serverMatches.map((message) => [message.conversationId, message]));
  const selectCandidates = recordsWhere(
    'messages',
    (message) => message.postedAt && words.some((word) => getMessageText(message).includes(word)),
  );

  return createSelector(
    [selectInbox, selectCandidates, selectBookingsById, selectGuestBookings],
    (conversations, candidates, bookingsById, guestBookings) => {
      const candidatesById = groupByField(candidates, 'conversationId');
      const matches = conversations.flatMap((conversation) => {
        const { id, bookingId } = conversation;
        const booking = bookingsById.get(bookingId);
        const name = booking ? getGuestText(booking) : getSenderText(conversation);
        const remainingWords = words.filter((word) => !name.includes(word));
        if (remainingWords.length === 0) return conversation;
        const [found = serverMatchesById.get(id)] = (candidatesById.get(id) ?? [])
          .filter((message) => includesAll(getMessageText(message), remainingWords))
          .sort(descending('postedAt'));
        return found ? { ...conversation, found } : [];
      });

      const matchedIds = new Set(matches.map(({ id }) => id));
      const guestsWithoutMessages = guestBookings
        .filter((booking) => !matchedIds.has(booking.id) && includesAll(getGuestText(booking), words))
        .map(({ id, apartmentId }) => ({ id, bookingId: id, apartmentId }));
      return [...matches, ...guestsWithoutMessages];
    },
  );
}

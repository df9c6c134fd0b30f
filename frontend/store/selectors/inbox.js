import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { ascending, descending } from '#domain/rules/order.js';
import { phoneSpellings } from '#domain/rules/phone.js';
import { isCancelled } from '#domain/rules/stays.js';
import { selectUploadingMessages } from './file-messages';
import { selectRecord, selectRecords, selectRecordsBy } from './records';

/** Whether a draft has words in it, and not only a choice of channel or language. */
export const isWritten = (draft) => Boolean(draft?.text?.trim() ?? draft?.templateId ?? draft?.reply);

const selectStaysWithOnlyADraft = createSelector(
  (state) => state.drafts.byId,
  (state) => state.records,
  (state) => state.outbox,
  (drafts, records, outbox) => {
    const find = (type, id) => selectRecord({ records, outbox }, type, id);
    return Object.keys(drafts)
      .filter((id) => isWritten(drafts[id]) && !find('conversations', id)?.lastMessageAt)
      .flatMap((id) => find('bookings', id) ?? []);
  },
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** Conversations that have a message, newest first. One that waits in the outbox counts already. */
const selectBegun = createSelector(
  (state) => selectRecords(state, 'conversations'),
  (state) => state.outbox.entries,
  selectUploadingMessages,
  (conversations, entries, uploadingMessages) => {
    const byId = new Map(conversations.map((conversation) => [conversation.id, conversation]));
    for (const { type, verb, values, shown, changedAt } of entries) {
      if (type !== 'messages' || verb !== 'create') continue;
      const lastMessage = { ...values, ...shown };
      const { conversationId: id, bookingId, apartmentId } = lastMessage;
      if (byId.get(id)?.lastMessageAt > changedAt) continue;
      byId.set(id, { id, bookingId, apartmentId, ...byId.get(id), lastMessage, lastMessageAt: changedAt });
    }
    for (const message of uploadingMessages) {
      const { conversationId: id, createdAt, content } = message;
      if (byId.get(id)?.lastMessageAt > createdAt) continue;
      const lastMessage = { ...message, contentType: content.type };
      // Only a stay can be written to before its conversation exists.
      byId.set(id, { id, bookingId: id, ...byId.get(id), lastMessage, lastMessageAt: createdAt });
    }
    return [...byId.values()].filter(({ lastMessageAt }) => lastMessageAt).sort(descending('lastMessageAt'));
  },
);

/** First messages that are still drafts, and then every conversation. */
export const selectInbox = createSelector(selectStaysWithOnlyADraft, selectBegun, (drafted, begun) => [
  ...drafted
    .filter(({ id }) => !begun.some((conversation) => conversation.id === id))
    .map(({ id, apartmentId }) => ({ id, bookingId: id, apartmentId })),
  ...begun,
]);

export const INBOX_VIEWS = {
  all: (conversations) => conversations,
  waiting: (conversations) =>
    conversations.filter(({ waitingSince }) => waitingSince).sort(ascending('waitingSince')),
  failed: (conversations) => conversations.filter(({ failedCount }) => failedCount > 0),
  unmatched: (conversations) => conversations.filter(({ bookingId }) => !bookingId),
};

export const selectWaitingCount = createSelector(selectBegun, (begun) => INBOX_VIEWS.waiting(begun).length);

export const isUnread = (conversation) => conversation.unreadCount > 0 || conversation.markedUnread;

export const selectUnreadThreads = createSelector(
  (state) => selectRecords(state, 'conversations'),
  (conversations) => conversations.filter(isUnread).length,
);

/** A conversation's messages in order, and after them those that the server does not have yet. */
export const selectTimeline = createSelector(
  (state, id) => selectRecordsBy(state, 'messages', 'conversationId', id),
  selectUploadingMessages,
  (_, id) => id,
  (messages, uploadingMessages, id) => {
    const uploading = uploadingMessages.filter(
      (message) => message.conversationId === id && !messages.some((stored) => stored.id === message.id),
    );
    return [
      ...messages.filter(({ postedAt }) => postedAt).sort(ascending('postedAt')),
      ...[...messages.filter(({ version }) => !version), ...uploading].sort(ascending('createdAt')),
    ];
  },
);

/** The senders whom a host linked to a stay, from its messages. */
export const linkedSendersIn = (messages) => [
  ...new Map(
    messages.flatMap(({ linkedFrom }) => (linkedFrom ? [[linkedFrom.senderHandle, linkedFrom]] : [])),
  ).values(),
];

function hasGuestOf({ guestPhone, guestEmail } = {}) {
  const numbers = guestPhone ? phoneSpellings(guestPhone) : [];
  return (other) => numbers.includes(other.guestPhone) || (guestEmail && other.guestEmail === guestEmail);
}

export const selectEarlierStays = createSelector(
  (state) => selectRecords(state, 'bookings'),
  (_, booking) => booking,
  (bookings, booking) =>
    bookings
      .filter(hasGuestOf(booking))
      .filter((other) => other.checkIn < booking.checkIn && !isCancelled(other))
      .sort(descending('checkIn')),
);

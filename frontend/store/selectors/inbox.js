import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { ascending, descending } from '#domain/rules/order.js';
import { phoneSpellings } from '#domain/rules/phone.js';
import { isCancelled } from '#domain/rules/stays.js';
import { sortByField } from './arrays';
import { selectUploadingMessages } from './file-messages';
import { selectRecord, selectRecords, selectRecordsBy } from './records';
import { recordsWhere } from './where';

/** Whether a draft has words in it, and not only a choice of channel or language. */
export const hasDraftContent = (draft) => Boolean(draft?.text?.trim() ?? draft?.templateId ?? draft?.reply);

const selectStaysWithOnlyADraft = createSelector(
  (state) => state.drafts.byId,
  (state) => state.records,
  (state) => state.outbox,
  (drafts, records, outbox) => {
    const find = (type, id) => selectRecord({ records, outbox }, type, id);
    return Object.keys(drafts)
      .filter((id) => hasDraftContent(drafts[id]) && !find('conversations', id)?.lastMessageAt)
      .flatMap((id) => find('bookings', id) ?? []);
  },
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

const selectSortedConversations = createSelector(
  (state) => selectRecords(state, 'conversations'),
  (conversations) =>
    sortByField(
      conversations.filter(({ lastMessageAt }) => lastMessageAt),
      'lastMessageAt',
      { isDescending: true },
    ),
);

const selectUnsentMessageEntries = createSelector(
  (state) => state.outbox.entries,
  (entries) => entries.filter(({ type, verb }) => type === 'messages' && verb === 'create'),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** Conversations that have a message, newest first. One that waits in the outbox counts already. */
const selectStartedConversations = createSelector(
  (state) => selectRecords(state, 'conversations'),
  selectSortedConversations,
  selectUnsentMessageEntries,
  selectUploadingMessages,
  (conversations, sortedConversations, entries, uploadingMessages) => {
    const updatedById = new Map();
    function setLastMessage(defaults, lastMessage, lastMessageAt) {
      const { id } = defaults;
      const conversation = updatedById.get(id) ?? conversations.find((other) => other.id === id);
      if (conversation?.lastMessageAt > lastMessageAt) return;
      updatedById.set(id, { ...defaults, ...conversation, lastMessage, lastMessageAt });
    }
    for (const { values, shown, changedAt } of entries) {
      const lastMessage = { ...values, ...shown };
      const { conversationId: id, bookingId, apartmentId } = lastMessage;
      setLastMessage({ id, bookingId, apartmentId }, lastMessage, changedAt);
    }
    for (const message of uploadingMessages) {
      const { conversationId: id, createdAt, content } = message;
      // Only a stay can be written to before its conversation exists.
      setLastMessage({ id, bookingId: id }, { ...message, contentType: content.type }, createdAt);
    }
    if (updatedById.size === 0) return sortedConversations;
    const others = sortedConversations.filter(({ id }) => !updatedById.has(id));
    return [...updatedById.values(), ...others].sort(descending('lastMessageAt'));
  },
);

/** First messages that are still drafts, and then every conversation. */
export const selectInbox = createSelector(
  selectStaysWithOnlyADraft,
  selectStartedConversations,
  (drafted, started) => [
    ...drafted
      .filter(({ id }) => !started.some((conversation) => conversation.id === id))
      .map(({ id, apartmentId }) => ({ id, bookingId: id, apartmentId })),
    ...started,
  ],
);

const isWaiting = (conversation) => Boolean(conversation.waitingSince);

export const INBOX_VIEWS = {
  all: (conversations) => conversations,
  waiting: (conversations) => conversations.filter(isWaiting).sort(ascending('waitingSince')),
  failed: (conversations) => conversations.filter(({ failedCount }) => failedCount > 0),
  unmatched: (conversations) => conversations.filter(({ bookingId }) => !bookingId),
};

export const selectWaitingConversations = recordsWhere('conversations', isWaiting);

export const isUnread = (conversation) => conversation.unreadCount > 0 || conversation.markedUnread;

const selectUnreadConversations = recordsWhere('conversations', isUnread);

export const selectUnreadCount = (state) => selectUnreadConversations(state).length;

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

/** The channel on which a person last wrote without a failure, else that of the conversation's last message. */
export function selectReplyChannel(state, id) {
  const message = selectTimeline(state, id).findLast(
    ({ automatic, status }) => !automatic && status !== 'failed',
  );
  return (message ?? selectRecord(state, 'conversations', id)?.lastMessage)?.channel;
}

/** The senders whom a host linked to a stay, from its messages. */
export const listLinkedSenders = (messages) => [
  ...new Map(
    messages.flatMap(({ linkedFrom }) => (linkedFrom ? [[linkedFrom.senderHandle, linkedFrom]] : [])),
  ).values(),
];

function createGuestMatcher({ guestPhone, guestEmail } = {}) {
  const numbers = guestPhone ? phoneSpellings(guestPhone) : [];
  return (other) => numbers.includes(other.guestPhone) || (guestEmail && other.guestEmail === guestEmail);
}

export const selectEarlierStays = createSelector(
  (state) => selectRecords(state, 'bookings'),
  (_, booking) => booking,
  (bookings, booking) =>
    bookings
      .filter(createGuestMatcher(booking))
      .filter((other) => other.checkIn < booking.checkIn && !isCancelled(other))
      .sort(descending('checkIn')),
);

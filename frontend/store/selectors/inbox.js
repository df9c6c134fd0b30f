import { createSelector } from '@reduxjs/toolkit';
import { ascending, descending } from '#domain/rules/order.js';
import { selectRecords, selectRecordsBy } from './records';

/** Conversations that have a message, newest first. One that waits in the outbox counts already. */
export const selectInbox = createSelector(
  (state) => selectRecords(state, 'conversations'),
  (state) => state.outbox.entries,
  (conversations, entries) => {
    const byId = new Map(conversations.map((conversation) => [conversation.id, conversation]));
    for (const { type, verb, values, shown, changedAt } of entries) {
      if (type !== 'messages' || verb !== 'create') continue;
      const lastMessage = { ...values, ...shown };
      const { conversationId: id, bookingId } = lastMessage;
      if (byId.get(id)?.lastMessageAt > changedAt) continue;
      byId.set(id, { id, bookingId, ...byId.get(id), lastMessage, lastMessageAt: changedAt });
    }
    return [...byId.values()].filter(({ lastMessageAt }) => lastMessageAt).sort(descending('lastMessageAt'));
  },
);

export const isUnread = (conversation) => conversation.unreadCount > 0 || conversation.markedUnread;

export const selectUnreadThreads = createSelector(
  (state) => selectRecords(state, 'conversations'),
  (conversations) => conversations.filter(isUnread).length,
);

/** A conversation's messages in order, and after them those that the server does not have yet. */
export const selectTimeline = createSelector(
  (state, id) => selectRecordsBy(state, 'messages', 'conversationId', id),
  (messages) => [
    ...messages.filter(({ postedAt }) => postedAt).sort(ascending('postedAt')),
    ...messages.filter(({ version }) => !version).sort(ascending('createdAt')),
  ],
);

import { createSelector } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { recordsWhere } from '@/store/selectors/where';

const SHOWN_MS = 5000;

const selectLatestIncoming = createSelector(
  recordsWhere(
    'conversations',
    ({ lastMessage }) => lastMessage?.direction === 'in' && !lastMessage.automatic,
  ),
  (conversations) =>
    conversations.reduce((last, each) => (last?.lastMessageAt > each.lastMessageAt ? last : each), null),
);

const getServerTime = ({ outbox }) => new Date(Date.now() + outbox.clockOffset).toISOString();

/** For a few seconds, the `conversation` in which a guest has just written, unless it is the one in view. */
export function useNewMessage(idInView) {
  const store = useStore();
  const latest = useSelector(selectLatestIncoming);
  // A message from before the app opened gets no banner, however late it loads.
  const [seenUpTo, setSeenUpTo] = useState(() => getServerTime(store.getState()));
  const arrivedAt = latest?.lastMessageAt > seenUpTo ? latest.lastMessageAt : null;
  if (arrivedAt && (latest.id === idInView || latest.unreadCount === 0)) setSeenUpTo(arrivedAt);

  useEffect(() => {
    if (!arrivedAt) return undefined;
    const timer = setTimeout(() => setSeenUpTo(arrivedAt), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [arrivedAt]);

  return { conversation: arrivedAt && latest, dismiss: () => setSeenUpTo(arrivedAt) };
}

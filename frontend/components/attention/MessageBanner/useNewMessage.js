import { createSelector } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { selectRecords } from '@/store/selectors/records';

const SHOWN_MS = 5000;

const selectLastHeardFrom = createSelector(
  (state) => selectRecords(state, 'conversations'),
  (conversations) =>
    conversations
      .filter(({ lastMessage }) => lastMessage?.direction === 'in' && !lastMessage.automatic)
      .reduce((last, each) => (last?.lastMessageAt > each.lastMessageAt ? last : each), null),
);

const serverTime = ({ outbox }) => new Date(Date.now() + outbox.clockOffset).toISOString();

/** For a few seconds, the `conversation` in which a guest has just written, unless it is the one in view. */
export function useNewMessage(idInView) {
  const store = useStore();
  const latest = useSelector(selectLastHeardFrom);
  // What came before the app opened is no news, however late it loads.
  const [seenUpTo, setSeenUpTo] = useState(() => serverTime(store.getState()));
  const arrivedAt = latest?.lastMessageAt > seenUpTo ? latest.lastMessageAt : null;
  if (arrivedAt && (latest.id === idInView || latest.unreadCount === 0)) setSeenUpTo(arrivedAt);

  useEffect(() => {
    if (!arrivedAt) return undefined;
    const timer = setTimeout(() => setSeenUpTo(arrivedAt), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [arrivedAt]);

  return { conversation: arrivedAt && latest, dismiss: () => setSeenUpTo(arrivedAt) };
}

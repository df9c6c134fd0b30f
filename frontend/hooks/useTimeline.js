import { useEffect, useRef, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { useServer } from '@/contexts/WorkspaceContext';
import { selectTimeline } from '@/store/selectors/inbox';
import { useIsOffline, useRecord } from './useRecords';

/**
 * A conversation's messages. The device starts with the recent ones; `loadOlder` fetches a page of the rest.
 * The first page goes back as far as `foundAt`, and `isOpening` is true while there is nothing to show without it.
 */
export function useTimeline(id, foundAt) {
  const { fetchRecords } = useServer();
  const isOffline = useIsOffline();
  const messages = useSelector((state) => selectTimeline(state, id), shallowEqual);
  const messageCount = useRecord('conversations', id)?.messageCount ?? 0;
  const hasOlder = messages.filter(({ postedAt }) => postedAt).length < messageCount;

  // Paging goes by what was fetched, since the device may hold a stray old message, such as a failed one.
  const cursor = useRef(undefined);
  const [requestedPageCount, setRequestedPageCount] = useState(1);
  const [settledPageCount, setSettledPageCount] = useState(0);
  const isLoading = hasOlder && !isOffline && settledPageCount < requestedPageCount;

  useEffect(() => {
    if (!isLoading) return;
    const before = cursor.current;
    fetchRecords(`/sync/threads/${id}`, before ? { before } : { reaching: foundAt })
      .then(({ changes }) => (cursor.current = changes.messages.at(-1)?.postedAt))
      // `hasOlder` stays true, so the member can request the page again.
      .catch(() => {})
      .finally(() => setSettledPageCount(requestedPageCount));
  }, [isLoading, requestedPageCount, id, foundAt, fetchRecords]);

  const isOpening =
    isLoading && settledPageCount === 0 && !messages.some(({ postedAt }) => !foundAt || postedAt === foundAt);
  return {
    messages,
    hasOlder,
    isLoading,
    isOpening,
    loadOlder: () => setRequestedPageCount(settledPageCount + 1),
  };
}

import { useEffect, useRef, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { useServer } from '@/contexts/WorkspaceContext';
import { selectTimeline } from '@/store/selectors/inbox';
import { useIsOffline, useRecord } from './useRecords';

/**
 * A conversation's messages. The device starts with the recent ones; `loadOlder` fetches a page of the rest.
 * The first page goes back as far as `foundAt`, and the thread is `opening` while it has nothing to show without it.
 */
export function useTimeline(id, foundAt) {
  const { fetchRecords } = useServer();
  const offline = useIsOffline();
  const messages = useSelector((state) => selectTimeline(state, id), shallowEqual);
  const total = useRecord('conversations', id)?.messageCount ?? 0;
  const hasOlder = messages.filter(({ postedAt }) => postedAt).length < total;

  // Paging goes by what was fetched, since the device may hold a stray old message, such as a failed one.
  const fetchedDownTo = useRef(undefined);
  const [pagesWanted, setPagesWanted] = useState(1);
  const [pagesTried, setPagesTried] = useState(0);
  const loading = hasOlder && !offline && pagesTried < pagesWanted;

  useEffect(() => {
    if (!loading) return;
    const before = fetchedDownTo.current;
    fetchRecords(`/sync/threads/${id}`, before ? { before } : { reaching: foundAt })
      .then(({ changes }) => (fetchedDownTo.current = changes.messages.at(-1)?.postedAt))
      // The way to older messages stays on offer.
      .catch(() => {})
      .finally(() => setPagesTried(pagesWanted));
  }, [loading, pagesWanted, id, foundAt, fetchRecords]);

  const opening =
    loading && pagesTried === 0 && !messages.some(({ postedAt }) => !foundAt || postedAt === foundAt);
  return { messages, hasOlder, loading, opening, loadOlder: () => setPagesWanted(pagesTried + 1) };
}

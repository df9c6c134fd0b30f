import { useEffect, useRef, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { useServer } from '@/contexts/WorkspaceContext';
import { selectTimeline } from '@/store/selectors/inbox';
import { useIsOffline, useRecord } from './useRecords';

/** A conversation's messages. The device starts with the recent ones; `loadOlder` fetches a page of the rest. */
export function useTimeline(id) {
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
    fetchRecords(`/sync/threads/${id}`, { before: fetchedDownTo.current })
      .then(({ changes }) => (fetchedDownTo.current = changes.messages.at(-1)?.postedAt))
      // The way to older messages stays on offer.
      .catch(() => {})
      .finally(() => setPagesTried(pagesWanted));
  }, [loading, pagesWanted, id, fetchRecords]);

  return { messages, hasOlder, loading, loadOlder: () => setPagesWanted(pagesTried + 1) };
}

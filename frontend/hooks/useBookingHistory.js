import { useEffect, useState } from 'react';
import { addDays, WORKING_SET_DAYS } from '#domain/rules/stays.js';
import { useServer } from '@/contexts/WorkspaceContext';
import { useIsOffline } from './useRecords';

// A query that is still being typed, or scrolled past, is never sent.
const DEBOUNCE_MS = 250;

const STARTED = { status: 'loading' };
const NOT_STARTED = { status: 'partial' };

/** A device may lack the stays that ended on or before this date. */
export const getHistoryEndDate = (today) => addDays(today, -WORKING_SET_DAYS);

/**
 * Fetches the bookings that match `query` (the parameters of GET /bookings, or null for none) into the store.
 * `prefetch` says which pages load by themselves: 'none', the 'first' or 'all'. `loadMore()` loads the next one.
 * `status` is 'loading', 'partial', 'complete', 'failed' or 'offline'.
 */
export function useBookingHistory(query, { prefetch = 'first' } = {}) {
  const { fetchRecords } = useServer();
  const offline = useIsOffline();
  const queryKey = JSON.stringify(query);
  const [storedProgress, setProgress] = useState(null);
  const initialProgress = prefetch === 'none' ? NOT_STARTED : STARTED;
  const progress = storedProgress?.queryKey === queryKey ? storedProgress : initialProgress;

  let status = query ? progress.status : 'complete';
  if (status !== 'complete' && offline) status = 'offline';
  const isLoading = status === 'loading';

  useEffect(() => {
    if (!isLoading) return undefined;
    let isCurrent = true;
    const statusIfMore = prefetch === 'all' ? 'loading' : 'partial';
    const fetchPage = () =>
      fetchRecords('/bookings', { ...JSON.parse(queryKey), cursor: progress.cursor })
        .then(({ changes, nextCursor }) => ({
          status: nextCursor ? statusIfMore : 'complete',
          cursor: nextCursor,
          oldestCheckOut: changes.bookings.at(-1)?.checkOut,
        }))
        .catch(() => ({ status: 'failed' }))
        .then((update) => isCurrent && setProgress({ ...progress, ...update, queryKey }));
    const timer = setTimeout(fetchPage, progress.cursor ? 0 : DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [isLoading, progress, queryKey, prefetch, fetchRecords]);

  return {
    status,
    oldestCheckOut: progress.oldestCheckOut,
    loadMore: () => setProgress({ ...progress, queryKey, status: 'loading' }),
  };
}

import { useEffect, useState } from 'react';
import { addDays, WORKING_SET_DAYS } from '#domain/rules/stays.js';
import { useServer } from '@/contexts/WorkspaceContext';
import { useIsOffline } from './useRecords';

// A query that is still being typed, or scrolled past, is never sent.
const DEBOUNCE_MS = 250;

const INITIAL_PROGRESS = { status: 'loading', cursor: undefined, oldestCheckOut: undefined };

/** A device may lack the stays that ended on or before this date. */
export const getHistoryEndDate = (today) => addDays(today, -WORKING_SET_DAYS);

/**
 * Fetches the bookings that match `query` (the parameters of GET /bookings, or null for none) into the store:
 * one page per `loadMore()`, or every page with `loadsAllPages`.
 * `status` is 'loading', 'partial', 'complete', 'failed' or 'offline'.
 */
export function useBookingHistory(query, { loadsAllPages = false } = {}) {
  const { fetchRecords } = useServer();
  const offline = useIsOffline();
  const queryKey = JSON.stringify(query);
  const [storedProgress, setProgress] = useState(INITIAL_PROGRESS);
  const progress = storedProgress.queryKey === queryKey ? storedProgress : INITIAL_PROGRESS;

  let status = query ? progress.status : 'complete';
  if (status !== 'complete' && offline) status = 'offline';
  const isLoading = status === 'loading';

  useEffect(() => {
    if (!isLoading) return undefined;
    let isCurrent = true;
    const statusIfMore = loadsAllPages ? 'loading' : 'partial';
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
  }, [isLoading, progress, queryKey, loadsAllPages, fetchRecords]);

  return {
    status,
    oldestCheckOut: progress.oldestCheckOut,
    loadMore: () => setProgress({ ...progress, queryKey, status: 'loading' }),
  };
}

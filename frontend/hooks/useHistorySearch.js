import { useEffect, useState } from 'react';
import { useServer } from '@/contexts/WorkspaceContext';
import { useIsOffline } from './useRecords';

const DEBOUNCE_MS = 250;

const INITIAL_RESULT = { found: [], pageCount: 0, requestedPageCount: 1, more: false, failed: false };

/** Searches every message on the server once typing pauses. `loadMore` fetches a further page, or tries again. */
export function useHistorySearch(q, apartmentId) {
  const { fetchRecords } = useServer();
  const offline = useIsOffline();
  const key = `${apartmentId} ${q}`;
  const [lastResult, setLastResult] = useState(INITIAL_RESULT);
  const result = lastResult.key === key ? lastResult : INITIAL_RESULT;
  const searching = Boolean(q) && !offline && result.pageCount < result.requestedPageCount;

  useEffect(() => {
    if (!searching) return undefined;
    let isCurrent = true;
    const page = result.pageCount;
    const fetchPage = () =>
      fetchRecords('/search/messages', { q, apartmentId, page })
        .then(({ found, more }) => ({ found: [...result.found, ...found], more, pageCount: page + 1 }))
        .catch(() => ({ failed: true, requestedPageCount: page }))
        .then((update) => isCurrent && setLastResult({ ...result, ...update, key }));
    const timer = setTimeout(fetchPage, page === 0 ? DEBOUNCE_MS : 0);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [searching, result, key, q, apartmentId, fetchRecords]);

  const { found, more, failed } = result;
  const loadMore = () =>
    setLastResult({ ...result, key, failed: false, requestedPageCount: result.pageCount + 1 });
  return { found, more, failed, searching, offline, loadMore };
}

import { useEffect, useState } from 'react';
import { useServer } from '@/contexts/WorkspaceContext';
import { useIsOffline } from './useRecords';

const TYPING_PAUSE_MS = 250;

const NOT_ASKED = { found: [], pages: 0, pagesWanted: 1, more: false, failed: false };

/** Searches every message on the server once typing pauses. `next` fetches a further page, or tries again. */
export function useHistorySearch(q, apartmentId) {
  const { fetchRecords } = useServer();
  const offline = useIsOffline();
  const key = `${apartmentId} ${q}`;
  const [latest, setLatest] = useState(NOT_ASKED);
  const answer = latest.key === key ? latest : NOT_ASKED;
  const searching = Boolean(q) && !offline && answer.pages < answer.pagesWanted;

  useEffect(() => {
    if (!searching) return undefined;
    let stillWanted = true;
    const page = answer.pages;
    const ask = () =>
      fetchRecords('/search/messages', { q, apartmentId, page })
        .then(({ found, more }) => ({ found: [...answer.found, ...found], more, pages: page + 1 }))
        .catch(() => ({ failed: true, pagesWanted: page }))
        .then((news) => stillWanted && setLatest({ ...answer, ...news, key }));
    const timer = setTimeout(ask, page === 0 ? TYPING_PAUSE_MS : 0);
    return () => {
      stillWanted = false;
      clearTimeout(timer);
    };
  }, [searching, answer, key, q, apartmentId, fetchRecords]);

  const { found, more, failed } = answer;
  const next = () => setLatest({ ...answer, key, failed: false, pagesWanted: answer.pages + 1 });
  return { found, more, failed, searching, offline, next };
}

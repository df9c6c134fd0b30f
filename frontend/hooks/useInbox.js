import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { searchWords } from '#domain/rules/search.js';
import { INBOX_VIEWS, selectInbox } from '@/store/selectors/inbox';
import { createInboxSearch } from '@/store/selectors/inbox-search';
import { useHistorySearch } from './useHistorySearch';

/** The conversations that match `search` and `apartmentId`, in each of the inbox's `views`. */
export function useInbox({ search, apartmentId }) {
  const words = useMemo(() => searchWords(search), [search]);
  const history = useHistorySearch(words.length > 0 ? search.trim() : '', apartmentId);
  const selectMatches = useMemo(
    () => (words.length > 0 ? createInboxSearch(words, history.found) : selectInbox),
    [words, history.found],
  );
  const matches = useSelector(selectMatches);

  const views = useMemo(() => {
    const conversations = apartmentId
      ? matches.filter((match) => match.apartmentId === apartmentId)
      : matches;
    return Object.fromEntries(
      Object.entries(INBOX_VIEWS).map(([name, filterView]) => [name, filterView(conversations)]),
    );
  }, [matches, apartmentId]);

  return { views, words, history };
}

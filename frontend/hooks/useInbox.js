import { createSelector } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { searchWords } from '#domain/rules/search.js';
import { INBOX_VIEWS, selectInbox } from '@/store/selectors/inbox';
import { searchInbox } from '@/store/selectors/inbox-search';
import { useHistorySearch } from './useHistorySearch';

const selectorFor = (words, fromServer) =>
  words.length === 0
    ? selectInbox
    : createSelector(
        (state) => state.records,
        (state) => state.outbox,
        selectInbox,
        (records, outbox, conversations) =>
          searchInbox({ records, outbox }, conversations, words, fromServer),
      );

/** The inbox under a search and a choice of apartment: its conversations in each of the `views`. */
export function useInbox({ search, apartmentId }) {
  const words = useMemo(() => searchWords(search), [search]);
  const history = useHistorySearch(words.length > 0 ? search.trim() : '', apartmentId);
  const matches = useSelector(useMemo(() => selectorFor(words, history.found), [words, history.found]));

  const views = useMemo(() => {
    const here = apartmentId ? matches.filter((match) => match.apartmentId === apartmentId) : matches;
    return Object.fromEntries(Object.entries(INBOX_VIEWS).map(([name, narrow]) => [name, narrow(here)]));
  }, [matches, apartmentId]);

  return { views, words, history };
}

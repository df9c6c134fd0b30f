import { createSelector } from '@reduxjs/toolkit';
import { isHost } from '#domain/records/members.js';
import { ascending } from '#domain/rules/order.js';
import { selectMe } from '@/store/selectors/account';
import { LAST_RESULT_ONLY } from '@/store/selectors/where';
import { SOURCES } from './sources';

const selectGroups = createSelector(
  [selectMe, ...SOURCES.map(({ select }) => select)],
  (me, ...found) =>
    SOURCES.map((source, index) => ({ source, records: found[index] })).filter(
      ({ source, records }) => me && records.length > 0 && (!source.hostsOnly || isHost(me)),
    ),
  LAST_RESULT_ONLY,
);

export const selectAttentionCount = (state, now) =>
  selectGroups(state, now).reduce((sum, { records }) => sum + records.length, 0);

/** Each source's heading, then its records, oldest first. */
export const selectAttentionRows = createSelector(
  selectGroups,
  (groups) =>
    groups.flatMap(({ source, records }) => [
      { id: source.heading, source },
      ...[...records]
        .sort(ascending(source.at ?? 'createdAt'))
        .map((record) => ({ id: `${source.heading} ${record.id}`, source, record })),
    ]),
  LAST_RESULT_ONLY,
);

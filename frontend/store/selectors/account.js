import { createSelector } from '@reduxjs/toolkit';
import { selectRecord } from './records';

export const selectMe = (state) => selectRecord(state, 'members', state.account.memberId);

export const selectWorkspace = (state) => selectRecord(state, 'workspaces', state.account.workspaceId);

export const selectIsOffline = (state) => state.connection.status === 'offline';

/** Writes and uploads that exist only on this device. Read marks are not worth a warning. */
export const selectUnsent = createSelector(
  (state) => state.outbox.entries,
  (state) => state.uploads.entries,
  (writes, uploads) => [
    ...writes.filter((entry) => !entry.quiet),
    ...uploads.filter((entry) => !entry.isDraft),
  ],
);

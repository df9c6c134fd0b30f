import { createSelector } from '@reduxjs/toolkit';
import { canDecline } from '#domain/records/members.js';
import { selectRecords } from './records';

const ROLE_ORDER = ['owner', 'manager', 'provider'];

/** All members, by role and then by name. */
export const selectSortedMembers = createSelector(
  (state) => selectRecords(state, 'members'),
  (members) =>
    [...members].sort(
      (a, b) =>
        ROLE_ORDER.indexOf(a.role) - ROLE_ORDER.indexOf(b.role) || a.displayName.localeCompare(b.displayName),
    ),
);

export const selectOtherMemberships = createSelector(
  (state) => state.memberships,
  (state) => state.account.memberId,
  (memberships, memberId) => memberships.filter(({ id }) => id !== memberId),
);

export const selectReceivedInvites = createSelector(selectOtherMemberships, (memberships) =>
  memberships.filter(canDecline),
);

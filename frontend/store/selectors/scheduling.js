import { createSelector } from '@reduxjs/toolkit';
import { isOver, isScheduled, wasMissed } from '#domain/rules/schedule.js';
import { sortByField } from './arrays';
import { recordsWhere, whoseStay } from './where';

/** Automatic messages that wait for their time, soonest first. */
export const selectScheduledMessages = createSelector(recordsWhere('messages', isScheduled), (messages) =>
  sortByField(messages, 'scheduledAt'),
);

/** `(state, now)` → the messages that were skipped without a host's choice, of stays that have not ended. */
export const selectMissedMessages = whoseStay(
  recordsWhere('messages', wasMissed),
  (_, stay, now) => !isOver(stay, now),
);

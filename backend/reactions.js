import { followAlertSettings, watchAutomaticSend, watchWaitingGuest } from './features/alerts/index.js';
import { recheckOnReconnect } from './features/approvals/index.js';
import { publishChannels } from './features/connections/index.js';
import { hideStayLinks } from './features/guest-pages/index.js';
import { clearKnownDoorCode, recordKnownDoorCodes } from './features/members/index.js';
import {
  followGuestContact,
  updateSummaryOnMark,
  updateSummaryOnMessage,
} from './features/messages/index.js';
import { updateTaskPhotoPaths } from './features/photos/index.js';
import {
  noteDetailsTold,
  planOnApartment,
  planOnBooking,
  planOnHostName,
  planOnTemplate,
  planOnWorkspace,
  replaceTwin,
} from './features/scheduling/index.js';
import { indexGuestName, indexMessage, indexSenderName } from './features/search/index.js';
import {
  planTasksOnApartment,
  planTasksOnBooking,
  queueIssueAlert,
  queueTaskNotices,
  refreshOnTask,
  releaseTasksOnMember,
} from './features/tasks/index.js';

/**
 * What follows a change to each record type. A reaction gets `(tx, { before, after })`, runs as the system in
 * the same transaction, and makes no network call. `before` is null for a new record, `after` for a deleted one.
 */
export const REACTIONS = {
  apartments: [planOnApartment, planTasksOnApartment, clearKnownDoorCode],
  bookings: [followGuestContact, indexGuestName, planOnBooking, planTasksOnBooking],
  connections: [publishChannels, recheckOnReconnect],
  conversations: [updateSummaryOnMark, indexSenderName, watchWaitingGuest],
  members: [planOnHostName, releaseTasksOnMember, recordKnownDoorCodes],
  // `hideStayLinks` rewrites the message, which runs the others again, so it stays last.
  messages: [
    updateSummaryOnMessage,
    indexMessage,
    replaceTwin,
    noteDetailsTold,
    watchAutomaticSend,
    hideStayLinks,
  ],
  photos: [updateTaskPhotoPaths],
  tasks: [queueTaskNotices, queueIssueAlert, refreshOnTask],
  templates: [planOnTemplate],
  workspaces: [planOnWorkspace, followAlertSettings],
};

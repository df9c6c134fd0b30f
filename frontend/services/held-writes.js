import { selectRecordsBy, selectStored } from '@/store/selectors/records';

const STALE_AFTER_MS = 60 * 60_000;

const SENDING_VERBS = ['create', 'send-now', 'retry'];

/** The fields that `getHoldReason` needs on a new outbox entry: for a template, the last message that its sender saw. */
export function getHoldContext(state, { type, values }) {
  if (type !== 'messages' || !values?.templateId) return undefined;
  return { seenUpTo: selectStored(state, 'conversations', values.bookingId)?.lastMessageAt ?? '' };
}

const wasTemplateSentSince = (state, { values, seenUpTo }) =>
  selectRecordsBy(state, 'messages', 'conversationId', values.bookingId).some(
    ({ templateId, postedAt, status }) =>
      templateId === values.templateId && postedAt > seenUpTo && status !== 'failed',
  );

/** Why the author must confirm the outbox `entry` before it is sent: 'stale', 'twin' (its template was sent meanwhile) or null. */
export function getHoldReason(state, entry) {
  const { type, verb, id, values, changedAt, confirmed } = entry;
  if (type !== 'messages' || !SENDING_VERBS.includes(verb) || confirmed) return null;
  if (verb === 'create' && selectStored(state, type, id)) return null;
  if (values.templateId && wasTemplateSentSince(state, entry)) return 'twin';
  const age = Date.now() + state.outbox.clockOffset - Date.parse(changedAt);
  return age > STALE_AFTER_MS ? 'stale' : null;
}

/** Whether an upload `entry` is a guest message that has waited so long that its author should confirm it. */
export const isStaleUpload = (state, { id, type, submittedAt, isConfirmed }) =>
  type === 'attachments' &&
  !isConfirmed &&
  Date.now() - submittedAt > STALE_AFTER_MS &&
  !selectStored(state, type, id);

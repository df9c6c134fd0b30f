import { selectRecordsBy, selectStored } from '@/store/selectors/records';

const STALE_AFTER_MS = 60 * 60_000;

const SENDING_VERBS = ['create', 'send-now', 'retry'];

/** What to keep with a new write for `reasonToAsk`: how much of the thread a template's sender had seen. */
export function circumstancesOf(state, { type, values }) {
  if (type !== 'messages' || !values?.templateId) return undefined;
  return { seenUpTo: selectStored(state, 'conversations', values.bookingId)?.lastMessageAt ?? '' };
}

const twinWent = (state, { values, seenUpTo }) =>
  selectRecordsBy(state, 'messages', 'conversationId', values.bookingId).some(
    ({ templateId, postedAt, status }) =>
      templateId === values.templateId && postedAt > seenUpTo && status !== 'failed',
  );

/** Why a waiting write should be put to its author before it goes, or null. */
export function reasonToAsk(state, entry) {
  const { type, verb, id, values, changedAt, confirmed } = entry;
  if (type !== 'messages' || !SENDING_VERBS.includes(verb) || confirmed) return null;
  if (verb === 'create' && selectStored(state, type, id)) return null;
  if (values.templateId && twinWent(state, entry)) return 'twin';
  const age = Date.now() + state.outbox.clockOffset - Date.parse(changedAt);
  return age > STALE_AFTER_MS ? 'stale' : null;
}

/** Whether an upload `entry` is a guest message that has waited so long that its author should confirm it. */
export const isStaleUpload = (state, { id, type, submittedAt, isConfirmed }) =>
  type === 'attachments' &&
  !isConfirmed &&
  Date.now() - submittedAt > STALE_AFTER_MS &&
  !selectStored(state, type, id);

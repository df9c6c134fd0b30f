import { randomUUID } from 'node:crypto';
import { messages } from '#domain/records/messages.js';
import { FAILURE_REASONS } from '#domain/rules/failure-reasons.js';
import { movesForward, getOutcome } from '#domain/rules/message-status.js';
import { noteHealth } from '../connections/index.js';
import { enqueueDelivery } from './delivery-queue.js';
import { handleOf, rememberGuest } from './handles.js';

export const newAttempt = (tx, { round }, fields) => ({
  id: randomUUID(),
  round,
  at: tx.now.toISOString(),
  ...fields,
});

export const findUnsettledAttempt = ({ attempts }) => attempts.find(({ status }) => status === 'sending');

/** The edit that sets `fields` (a message's attempts, or its round and channels) and the status that they add up to. */
export function getProgressEdit(tx, message, fields) {
  const { status, channel, reason } = getOutcome({ ...message, ...fields });
  const hasGone = status === 'sent' || status === 'delivered';
  return {
    retryAt: null,
    ...fields,
    status,
    channel,
    reason,
    error: FAILURE_REASONS[reason] ?? null,
    sentAt: hasGone ? (message.sentAt ?? tx.now.toISOString()) : null,
  };
}

export const saveProgress = (tx, message, fields) =>
  tx.update(messages, message.id, getProgressEdit(tx, message, fields));

/**
 * Takes in news of one attempt, from the service's answer or a receipt. News that comes twice or out of order
 * changes nothing, so a failure starts the next channel only once. With `retryAt`, the failure is temporary.
 */
export async function advanceAttempt(tx, attemptId, news) {
  const [delivery] = await tx.query(
    'update deliveries set external_id = coalesce(external_id, $2) where id = $1 returning *',
    [attemptId, news.externalId],
  );
  if (delivery) await advanceDelivery(tx, delivery, news);
}

/** `advanceAttempt` for a row of `deliveries` that is already loaded. It does not store `news.externalId`. */
export async function advanceDelivery(tx, delivery, news) {
  const { status, reason = null, detail = null, retryAt } = news;
  if (delivery.channel === 'messenger' && delivery.address && status !== 'failed') {
    rememberGuest(tx, handleOf(delivery.address), news);
  }

  const message = await tx.get(messages, delivery.message_id);
  const attempt = message.attempts.find(({ id }) => id === delivery.id);
  if (!movesForward(attempt.status, status)) return;

  const advanced = { ...attempt, status, reason, ...(retryAt && { temporary: true }) };
  const attempts = message.attempts.map((each) => (each === attempt ? advanced : each));
  const isLatest = attempt === message.attempts.at(-1);
  const edit = getProgressEdit(tx, message, {
    attempts,
    retryAt: isLatest ? (retryAt?.toISOString() ?? null) : message.retryAt,
    ...(isLatest && { externalId: delivery.external_id, errorDetail: detail }),
  });
  const saved = await tx.updateLoaded(messages, message, edit);
  await noteHealth(tx, delivery.channel, 'sending', reason);
  if (isLatest && saved.status === 'queued') enqueueDelivery(tx, saved.channel);
  // A receipt can end the wait for a look-up, and with it the wait of the messages behind this one.
  if (message.retryAt) enqueueDelivery(tx, message.channel);
}

import { conversations } from '#domain/records/conversations.js';
import { messages } from '#domain/records/messages.js';
import { advanceAttempt, findUnsettledAttempt, newAttempt, saveProgress } from './attempts.js';
import { nextPostedAt } from './threads.js';

const OVERDUE = `status = 'queued' and (posted_at is not null or scheduled_at <= $1) order by scheduled_at`;

const HELD = { status: 'unconfirmed', reason: 'restored' };

async function holdMessage(tx, message) {
  const unsettled = findUnsettledAttempt(message);
  if (unsettled) return advanceAttempt(tx, unsettled.id, HELD);
  return saveProgress(tx, message, {
    attempts: [...message.attempts, newAttempt(tx, message, { channel: message.channel, ...HELD })],
    postedAt: message.postedAt ?? nextPostedAt(tx, await tx.get(conversations, message.conversationId)),
  });
}

/** Marks overdue messages as unconfirmed, since they may have been sent after the backup. Returns their count. */
export async function holdOverdueMessages(tx) {
  const overdue = await tx.select(messages, OVERDUE, [tx.now]);
  for (const message of overdue) await holdMessage(tx, message);
  return overdue.length;
}

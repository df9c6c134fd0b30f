import { conversations } from '#domain/records/conversations.js';
import { messages } from '#domain/records/messages.js';
import { isEchoOf } from '#domain/rules/channel-manager.js';
import { advanceAttempt } from './attempts.js';
import { detectLanguage } from './detect-language.js';
import { truncateTexts } from './incoming-limits.js';
import { deriveMessageId, isKnownMessage } from './incoming.js';
import { conversationOfStay, nextPostedAt } from './threads.js';

// An imported message that is younger than this still counts as unread and waiting for a reply.
const UNREAD_HISTORY_MS = 24 * 3_600_000;

// The channel manager returns no id for a send, so an attempt has none until its echo is read.
const ATTEMPTS_WITHOUT_ECHO = `
  select d.id, m.body, d.created_at as "attemptedAt"
  from messages m join deliveries d on d.message_id = m.id
  where m.conversation_id = $1 and d.channel = 'platform' and d.external_id is null
    and not m.attempts @> jsonb_build_array(jsonb_build_object('id', d.id, 'status', 'failed'))
  order by d.created_at`;

async function findEchoedAttempt(tx, booking, message) {
  const attempts = await tx.query(ATTEMPTS_WITHOUT_ECHO, [booking.id]);
  return attempts.find((attempt) => isEchoOf(message, attempt));
}

async function createMessage(tx, booking, { externalId, direction, body, sentAt: reportedAt }) {
  const conversation = await conversationOfStay(tx, booking.id);
  const sentAt = new Date(Math.min(Date.parse(reportedAt) || tx.now, tx.now));
  const ageAtImportMs = booking.imported ? Date.parse(booking.createdAt) - sentAt : 0;
  const detectedLanguage = direction === 'in' ? detectLanguage(body, booking.guestLanguage) : null;
  // History keeps its original time in the timeline. A new message is posted when it arrives.
  const postedAt = nextPostedAt({ now: ageAtImportMs > 0 ? sentAt : tx.now }, conversation);
  await tx.create(messages, {
    ...{ externalId, direction, body, sentAt, postedAt, detectedLanguage },
    id: deriveMessageId(tx, 'platform', externalId),
    conversationId: conversation.id,
    bookingId: booking.id,
    channel: 'platform',
    status: direction === 'in' ? 'received' : 'sent',
    language: detectedLanguage ?? booking.guestLanguage,
    // A photo arrives as a message with no text and no file.
    content: body ? undefined : { type: 'platform_file' },
  });
  if (ageAtImportMs > UNREAD_HISTORY_MS) {
    await tx.update(conversations, conversation.id, { readUpTo: postedAt, handledUpTo: postedAt });
  }
}

/** Stores one message of a platform thread: the guest's, or a reply typed on the platform. An echo confirms its attempt. */
export async function storePlatformMessage(tx, booking, message) {
  const { externalId } = message;
  if (await isKnownMessage(tx, 'platform', externalId)) return;
  const attempt = await findEchoedAttempt(tx, booking, message);
  if (attempt) await advanceAttempt(tx, attempt.id, { status: 'sent', externalId });
  else await createMessage(tx, booking, truncateTexts(message));
}

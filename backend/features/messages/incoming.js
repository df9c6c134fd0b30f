import { createHash } from 'node:crypto';
import { bookings } from '#domain/records/bookings.js';
import { conversations } from '#domain/records/conversations.js';
import { messages } from '#domain/records/messages.js';
import { describeFiles } from '#domain/rules/attachments.js';
import { MESSENGER_WINDOW_MS } from '#domain/rules/fallback.js';
import { findStayForMessage } from '#domain/rules/stays.js';
import { receiveVerdict } from '../approvals/index.js';
import { addIncomingAttachments } from '../attachments/index.js';
import { advanceAttempt, advanceDelivery } from './attempts.js';
import { detectLanguage } from './detect-language.js';
import { handleOfSender, hasOptedOut, linkedSender, rememberGuest, staysOf } from './handles.js';
import { truncateTexts } from './incoming-limits.js';
import { isSuccessReceipt, storeReceipt } from './pending-receipts.js';
import {
  conversationOfStay,
  findUnmatched,
  nextPostedAt,
  publishReach,
  unmatchedConversation,
} from './threads.js';

/** The same message from a service always gets the same id, so the primary key absorbs repeats. */
export const deriveMessageId = (tx, channel, externalId) =>
  createHash('sha256')
    .update(`${tx.workspaceId} ${channel} ${externalId}`)
    .digest('hex')
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');

/** Our newest mail among those that a reply names. */
async function findAnsweredMail(tx, references = []) {
  const [delivery] = await tx.query(
    `select d.id, m.conversation_id from deliveries d join messages m on m.id = d.message_id
     where d.id = any ($1) and d.channel = 'email' order by d.created_at desc limit 1`,
    [references],
  );
  return delivery;
}

/** Whether a mail in the host's mailbox is from or about a guest. No other is fetched or stored. */
export const isGuestMail = async (tx, { address, references }) =>
  Boolean(await findAnsweredMail(tx, references)) ||
  (Boolean(address) && (await staysOf(tx, address)).length > 0);

async function resolveConversation(tx, event, handle, stays) {
  const answered = event.references && (await findAnsweredMail(tx, event.references));
  if (answered) {
    // Mail has no receipts, but a person's reply is proof.
    if (!event.automatic) await advanceAttempt(tx, answered.id, { status: 'delivered' });
    return tx.get(conversations, answered.conversation_id);
  }
  const stay = findStayForMessage(stays, tx.now);
  return stay ? conversationOfStay(tx, stay.id) : unmatchedConversation(tx, handle, event.senderName);
}

/** A guest's message opens the messenger's window, or is a STOP or START. That holds for all their stays. */
async function updateReach(tx, channel, event, { handle, stays, sentAt }) {
  if (channel === 'messenger') {
    rememberGuest(tx, handle, { ...event, openUntil: new Date(+sentAt + MESSENGER_WINDOW_MS) });
  } else if (event.optOut != null) {
    rememberGuest(tx, handle, { optedOut: event.optOut });
  } else {
    return;
  }
  const unmatched = await findUnmatched(tx, handle);
  for (const { id } of unmatched ? [...stays, unmatched] : stays) await publishReach(tx, id);
}

/** What came with or instead of the text. "Yes" lifts a STOP, and from anyone else is just an answer. */
async function getContent(tx, { content, attachments, optOut }, handle) {
  if (content) return content;
  if (attachments?.length > 0) return describeFiles(attachments);
  if (optOut) return { type: 'opt_out' };
  return optOut === false && (await hasOptedOut(tx, handle)) ? { type: 'opt_in' } : undefined;
}

// Stored already, removed by a host, or the echo of one of our own.
const SEEN_BEFORE = `
  select from messages where id = $1
  union all select from departures where id = $1 and table_name = 'messages' and deleted
  union all select from deliveries where external_id = $2 and channel = $3`;

export async function isKnownMessage(tx, channel, externalId) {
  const rows = await tx.query(SEEN_BEFORE, [deriveMessageId(tx, channel, externalId), externalId, channel]);
  return rows.length > 0;
}

async function receiveMessage(tx, channel, event) {
  if (await isKnownMessage(tx, channel, event.externalId)) return;
  const id = deriveMessageId(tx, channel, event.externalId);

  const handle = await handleOfSender(tx, channel, event);
  const stays = await staysOf(tx, handle);
  const sentAt = new Date(Math.min(Date.parse(event.at) || tx.now, tx.now));
  const conversation = await resolveConversation(tx, event, handle, stays);
  const [booking, linkedFrom, content] = await Promise.all([
    tx.find(bookings, conversation.id),
    linkedSender(tx, conversation.id, handle),
    getContent(tx, event, handle),
  ]);
  const { body, subject, automatic, externalId, quoted } = event;
  const address = event.newAddress ?? event.address;
  const detectedLanguage = automatic ? null : detectLanguage(body, booking?.guestLanguage);
  const message = await tx.create(messages, {
    ...{ id, channel, body, subject, content, automatic, externalId, address, quoted, sentAt, linkedFrom },
    conversationId: conversation.id,
    bookingId: conversation.bookingId,
    direction: 'in',
    status: 'received',
    detectedLanguage,
    language: detectedLanguage ?? booking?.guestLanguage ?? 'en',
    postedAt: nextPostedAt(tx, conversation),
  });
  await addIncomingAttachments(tx, message, event.attachments);
  // A notice of a new number comes from the old one, and opens no window there.
  if (!event.newAddress) await updateReach(tx, channel, event, { handle, stays, sentAt });
}

// A bounce in plain prose names only the address, and mail servers give up within about five days.
const DELIVERY_OF_RECEIPT = `
  select * from deliveries where channel = $1 and (id = $2 or external_id = $3
    or (address = $4 and created_at > $5::timestamptz - interval '6 days'))
  order by id = $2 desc nulls last, created_at desc limit 1`;

async function receiveReceipt(tx, channel, receipt) {
  const { reference, externalId } = receipt;
  const address = reference || externalId ? null : receipt.address;
  const [delivery] = await tx.query(DELIVERY_OF_RECEIPT, [channel, reference, externalId, address, tx.now]);
  if (!delivery) return;
  // A receipt that precedes the service's response also has to store `externalId`.
  if (delivery.external_id) await advanceDelivery(tx, delivery, receipt);
  else await advanceAttempt(tx, delivery.id, receipt);
}

const RECEIVERS = { message: receiveMessage, receipt: receiveReceipt, verdict: receiveVerdict };

export const receiveEvent = (tx, channel, event) => RECEIVERS[event.kind]?.(tx, channel, event);

/** Stores what a channel reported, a job for each event: in order, and so that a bad one holds up no other. */
export async function enqueueEvents(tx, channel, events) {
  for (const event of events.map(truncateTexts)) {
    if (isSuccessReceipt(event)) await storeReceipt(tx, channel, event);
    else tx.enqueue('receive_event', { channel, event }, { queue: `receive ${tx.workspaceId}` });
  }
}

import { defineText } from '#domain/locales/texts.js';
import { apartments } from '#domain/records/apartments.js';
import { bookings } from '#domain/records/bookings.js';
import { conversations } from '#domain/records/conversations.js';
import { members } from '#domain/records/members.js';
import { workspaces } from '#domain/records/workspaces.js';
import { reachOf } from '#domain/rules/fallback.js';
import { invalid } from '../../core/refusals.js';
import { approvedTexts } from '../approvals/index.js';
import { kindOfHandle, recipientOf } from './handles.js';

/** Refuses a `bookingId` that can have no conversation. */
export function requireGuest(booking) {
  if (!booking) throw invalid({ bookingId: defineText('This booking no longer exists.') });
  if (booking.blocked)
    throw invalid({ bookingId: defineText('These dates are blocked, so there is no guest.') });
}

// These read what a provider may not, so they are called as the system.

/** A booking's conversation, begun if need be. */
export const conversationOfStay = async (tx, bookingId) =>
  (await tx.find(conversations, bookingId)) ?? tx.create(conversations, { id: bookingId, bookingId });

export const findUnmatched = async (tx, handle) =>
  (await tx.select(conversations, 'sender_handle = $1', [handle]))[0];

/** The conversation with a sender who has no booking, begun if need be. */
export async function unmatchedConversation(tx, handle, senderName) {
  const conversation = await findUnmatched(tx, handle);
  return conversation
    ? tx.update(conversations, conversation.id, { senderName: senderName || undefined })
    : tx.create(conversations, { senderHandle: handle, senderKind: kindOfHandle(handle), senderName });
}

/** All that writing to a guest depends on. `booking` and `apartment` are missing for an unmatched sender. */
export async function loadThread(tx, conversationId) {
  const [conversation, booking, workspace, [owner]] = await Promise.all([
    tx.get(conversations, conversationId),
    tx.find(bookings, conversationId),
    tx.get(workspaces, tx.workspaceId),
    tx.select(members, `role = 'owner'`),
  ]);
  const [apartment, recipient, approvals] = await Promise.all([
    booking && tx.get(apartments, booking.apartmentId),
    recipientOf(tx, { booking, conversation }),
    workspace.connectedChannels.includes('messenger') ? approvedTexts(tx) : [],
  ]);
  const reach = reachOf({ workspace, booking, conversation: { ...conversation, ...recipient } });
  return {
    conversation,
    booking,
    apartment,
    workspace,
    owner,
    hostName: owner.displayName,
    recipient,
    reach,
    approvals,
  };
}

/** The `postedAt` of a conversation's next message. It always increases, so that a read mark can't cover a later message. */
export const nextPostedAt = (tx, { lastMessageAt }) =>
  new Date(Math.max(tx.now, lastMessageAt ? Date.parse(lastMessageAt) + 1 : 0)).toISOString();

/** Copies the guest's messenger window and opt-out to a conversation, where the composer reads them. */
export async function publishReach(tx, conversationId) {
  const [stored, booking] = await Promise.all([
    tx.find(conversations, conversationId),
    tx.find(bookings, conversationId),
  ]);
  const conversation = stored ?? { id: conversationId };
  const { messengerOpenUntil, smsOptedOut } = await recipientOf(tx, { booking, conversation });
  if (!stored && !messengerOpenUntil && !smsOptedOut) return;
  if (!stored) await conversationOfStay(tx, conversationId);
  await tx.update(conversations, conversationId, { messengerOpenUntil, smsOptedOut });
}

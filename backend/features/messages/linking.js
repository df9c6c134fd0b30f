import { defineText } from '#domain/locales/texts.js';
import { bookings } from '#domain/records/bookings.js';
import { conversations } from '#domain/records/conversations.js';
import { messages } from '#domain/records/messages.js';
import { findStayForMessage } from '#domain/rules/stays.js';
import { conflict } from '../../core/refusals.js';
import { editBooking } from '../bookings/index.js';
import { handleOf, kindOfHandle, senderOf, staysOf } from './handles.js';
import {
  conversationOfStay,
  findUnmatched,
  nextPostedAt,
  publishReach,
  requireGuest,
  unmatchedConversation,
} from './threads.js';

const CONTACT_FIELDS = { phone: 'guestPhone', email: 'guestEmail' };

const ADD_LINK = `
  insert into linked_senders (booking_id, handle, sender_name, gave_contact) values ($1, $2, $3, $4)
  on conflict do nothing`;

const dropLink = (tx, bookingId, handle) =>
  tx.query('delete from linked_senders where booking_id = $1 and handle = $2 returning *', [
    bookingId,
    handle,
  ]);

async function moveMessages(tx, moved, { id: conversationId, bookingId }, fields) {
  for (const { id, postedAt } of moved) {
    const target = await tx.get(conversations, conversationId);
    // They join at the end, or the later messages there would make them look read and answered.
    const targetPostedAt = target.lastMessageAt >= postedAt ? nextPostedAt(tx, target) : postedAt;
    await tx.update(messages, id, { ...fields, conversationId, bookingId, postedAt: targetPostedAt });
  }
}

async function joinStay(tx, unmatched, bookingId, fields) {
  const moved = await tx.select(messages, 'conversation_id = $1 order by posted_at', [unmatched.id]);
  await moveMessages(tx, moved, await conversationOfStay(tx, bookingId), fields);
  await tx.remove(conversations, unmatched.id);
}

/** A host says which stay an unmatched conversation is about. The sender's later messages go there too. */
export async function linkConversation(tx, id, { bookingId }) {
  await tx.require('host');
  const [unmatched, booking] = await Promise.all([tx.get(conversations, id), tx.find(bookings, bookingId)]);
  if (unmatched.bookingId) throw conflict(defineText('This conversation already belongs to a booking.'));
  requireGuest(booking);

  return tx.asSystem(async () => {
    const { senderHandle, senderKind, senderName } = unmatched;
    await joinStay(tx, unmatched, bookingId, { linkedFrom: senderOf(senderHandle, senderName) });
    const field = CONTACT_FIELDS[senderKind];
    const givesContact = Boolean(field) && !booking[field];
    tx.query(ADD_LINK, [bookingId, senderHandle, senderName, givesContact]);
    if (givesContact) await editBooking(tx, bookingId, { [field]: senderHandle });
    await publishReach(tx, bookingId);
    return conversationOfStay(tx, bookingId);
  });
}

function wasExchangedWith(handle, { linkedFrom, direction, channel, address, sentAt }) {
  if (linkedFrom) return linkedFrom.senderHandle === handle;
  if (direction === 'in' || !sentAt) return false;
  return address
    ? handleOf(address) === handle
    : channel === 'messenger' && kindOfHandle(handle) === 'username';
}

/**
 * Undoes a link, and gives the sender's unmatched conversation. What was sent to them leaves the stay's thread
 * too, where it would look as if the guest had it.
 */
export async function unlinkSender(tx, id, { senderHandle: handle }) {
  await tx.require('host');
  const [booking, thread] = await Promise.all([
    tx.get(bookings, id),
    tx.select(messages, 'conversation_id = $1 and posted_at is not null order by posted_at', [id]),
  ]);
  const linked = thread.filter(({ linkedFrom }) => linkedFrom?.senderHandle === handle);
  if (linked.length === 0) throw conflict(defineText('This sender is not linked to this booking.'));

  return tx.asSystem(async () => {
    const [link] = await dropLink(tx, id, handle);
    const field = CONTACT_FIELDS[kindOfHandle(handle)];
    const isTheGuest = !link?.gave_contact && booking[field] && handleOf(booking[field]) === handle;
    const moved = isTheGuest ? linked : thread.filter((message) => wasExchangedWith(handle, message));
    const unmatched = await unmatchedConversation(tx, handle, linked[0].linkedFrom.senderName);
    await moveMessages(tx, moved, unmatched, { linkedFrom: null, apartmentId: null, templateId: null });
    if (link?.gave_contact) await editBooking(tx, id, { [field]: null });
    await publishReach(tx, id);
    await publishReach(tx, unmatched.id);
    return tx.get(conversations, unmatched.id);
  });
}

/** A booking that gains a number or address takes over what that guest has already written. */
export async function followGuestContact(tx, { before, after }) {
  const changed = Object.values(CONTACT_FIELDS).filter(
    (field) => after && (before?.[field] ?? null) !== after[field],
  );
  // A number that was corrected must not go on getting the guest's messages as a linked sender.
  for (const field of changed) if (before?.[field]) dropLink(tx, after.id, handleOf(before[field]));
  for (const handle of changed.filter((field) => after[field]).map((field) => handleOf(after[field]))) {
    const unmatched = await findUnmatched(tx, handle);
    if (unmatched && findStayForMessage(await staysOf(tx, handle), tx.now)?.id === after.id) {
      await joinStay(tx, unmatched, after.id);
    }
  }
  if (changed.includes('guestPhone')) await publishReach(tx, after.id);
}

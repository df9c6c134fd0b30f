import { bookings } from '#domain/records/bookings.js';
import { conversations } from '#domain/records/conversations.js';
import { messages } from '#domain/records/messages.js';
import { stayForMessage } from '#domain/rules/stays.js';
import { conflict, invalid } from '../../core/refusals.js';
import { handleOf, staysOf } from './handles.js';
import { conversationOfStay, findUnmatched, nextPostedAt, publishReach } from './threads.js';

const CONTACT_FIELDS = { phone: 'guestPhone', email: 'guestEmail' };

async function moveMessages(tx, unmatched, bookingId) {
  const moved = await tx.select(messages, 'conversation_id = $1 order by posted_at', [unmatched.id]);
  for (const { id, postedAt } of moved) {
    const target = await conversationOfStay(tx, bookingId);
    // They join at the end, or the stay's later messages would make them look read and answered.
    const place = target.lastMessageAt >= postedAt ? nextPostedAt(tx, target) : postedAt;
    await tx.update(messages, id, { conversationId: bookingId, bookingId, postedAt: place });
  }
  await tx.remove(conversations, unmatched.id);
}

/** A host says which stay an unmatched conversation is about. The sender's later messages go there too. */
export async function linkConversation(tx, id, { bookingId }) {
  await tx.require('host');
  const [unmatched, booking] = await Promise.all([tx.get(conversations, id), tx.find(bookings, bookingId)]);
  if (unmatched.bookingId) throw conflict('This conversation already belongs to a booking.');
  if (!booking) throw invalid({ bookingId: 'This booking no longer exists.' });

  return tx.asSystem(async () => {
    await moveMessages(tx, unmatched, bookingId);
    const field = CONTACT_FIELDS[unmatched.senderKind];
    if (field && !booking[field]) {
      await tx.update(bookings, bookingId, { [field]: unmatched.senderHandle }, { changedAt: +tx.now });
    } else if (!field || handleOf(booking[field]) !== unmatched.senderHandle) {
      const text = 'insert into linked_senders (booking_id, handle) values ($1, $2) on conflict do nothing';
      tx.query(text, [bookingId, unmatched.senderHandle]);
    }
    await publishReach(tx, bookingId);
    return conversationOfStay(tx, bookingId);
  });
}

/** A booking that gains a number or address takes over what that guest has already written. */
export async function followGuestContact(tx, { before, after }) {
  const changed = Object.values(CONTACT_FIELDS).filter(
    (field) => after && (before?.[field] ?? null) !== after[field],
  );
  for (const handle of changed.filter((field) => after[field]).map((field) => handleOf(after[field]))) {
    const unmatched = await findUnmatched(tx, handle);
    if (unmatched && stayForMessage(await staysOf(tx, handle), tx.now)?.id === after.id) {
      await moveMessages(tx, unmatched, after.id);
    }
  }
  if (changed.includes('guestPhone')) await publishReach(tx, after.id);
}

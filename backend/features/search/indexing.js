import { bookings } from '#domain/records/bookings.js';
import { conversations } from '#domain/records/conversations.js';
import { searchableGuest, searchableText } from '#domain/rules/search.js';
import { foldText } from '#domain/rules/text.js';

const SAVE = `
  insert into search_texts (id, conversation_id, posted_at, guest, words) values ($1, $2, $3, $4, $5)
  on conflict (id) do update set conversation_id = $2, posted_at = $3, guest = $4, words = $5`;

const entryOf = (message) =>
  message?.postedAt ? `${message.conversationId} ${message.postedAt} ${searchableText(message)}` : null;

export async function indexMessage(tx, { before, after }) {
  if (!after || entryOf(before) === entryOf(after)) return;
  const { id, conversationId, postedAt } = after;
  if (!postedAt) return void tx.query('delete from search_texts where id = $1', [id]);

  const [conversation, booking] = await Promise.all([
    tx.get(conversations, conversationId),
    tx.find(bookings, conversationId),
  ]);
  const guest = foldText(searchableGuest(conversation, booking));
  tx.query(SAVE, [id, conversationId, postedAt, guest, foldText(searchableText(after))]);
}

const followName =
  (nameOf) =>
  (tx, { before, after }) => {
    if (!before || !after || nameOf(before) === nameOf(after)) return;
    tx.query('update search_texts set guest = $2 where conversation_id = $1', [
      after.id,
      foldText(nameOf(after)),
    ]);
  };

export const indexGuestName = followName((booking) => booking.guestName);

export const indexSenderName = followName(searchableGuest);

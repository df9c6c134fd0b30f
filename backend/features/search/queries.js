import { bookings } from '#domain/records/bookings.js';
import { conversations } from '#domain/records/conversations.js';
import { messages } from '#domain/records/messages.js';
import { phoneSpellings } from '#domain/rules/phone.js';
import { searchWords } from '#domain/rules/search.js';
import { forceCustomPlans, getApartmentFilter, toContainsPattern } from '../../core/db/filters.js';

const PAGE = 40;
const MOST_STAYS = 50;

const NEWEST_MATCHES = `
  select conversation_id as id, max(posted_at) as at from search_texts
  where words || ' ' || guest like all ($1)
    and ($2::uuid[] is null or conversation_id = any (array(select id from bookings where apartment_id = any ($2))))
  group by 1 order by 2 desc, 1 offset $3 limit ${PAGE + 1}`;

const AT_THOSE_PLACES = `
  (conversation_id, posted_at) in (select * from unnest($1::uuid[], $2::timestamptz[])) order by posted_at desc`;

/** Each conversation's newest message that, with its guest's name, holds every word. */
export async function searchMessages(tx, { q, apartmentId, page }) {
  const patterns = searchWords(q).map(toContainsPattern);
  forceCustomPlans(tx);
  const apartmentIds = await getApartmentFilter(tx, apartmentId);
  const rows =
    patterns.length > 0 ? await tx.query(NEWEST_MATCHES, [patterns, apartmentIds, page * PAGE]) : [];
  const matches = rows.slice(0, PAGE);
  const ids = matches.map(({ id }) => id);
  const [found, threads, stays] = await Promise.all([
    tx.select(messages, AT_THOSE_PLACES, [ids, matches.map(({ at }) => at)]),
    tx.select(conversations, 'id = any ($1)', [ids]),
    tx.select(bookings, 'id = any ($1)', [ids]),
  ]);
  return { found, more: rows.length > PAGE, changes: { conversations: threads, bookings: stays } };
}

const SAME_CONTACT = `
  id in (select id from booking_contacts where guest_phone = any ($1) or guest_email = $2)
  and check_in < $3 and status <> 'cancelled' order by check_in desc limit ${MOST_STAYS}`;

/** A guest is known again by number or address, so a member who may not see those finds nothing. */
export async function earlierStays(tx, id) {
  const { guestPhone, guestEmail, checkIn } = await tx.get(bookings, id);
  const numbers = guestPhone ? phoneSpellings(guestPhone) : [];
  return { changes: { bookings: await tx.select(bookings, SAME_CONTACT, [numbers, guestEmail, checkIn]) } };
}

import * as z from 'zod';
import { defineText } from '#domain/locales/texts.js';
import { BOOKING_SOURCES, BOOKING_STATUSES, bookings } from '#domain/records/bookings.js';
import { id, oneOf, plainDate, text, wholeNumber } from '#domain/records/fields.js';
import { MAX_SEARCH_LENGTH, searchWords } from '#domain/rules/search.js';
import { foldText, matcherFor } from '#domain/rules/text.js';
import { forceCustomPlans, getApartmentFilter, toContainsPattern } from '../../core/db/filters.js';

const SEARCH_BATCH_SIZE = 1000;

const encodeCursor = (row) => `${row.checkOut}_${row.id}`;

const cursorSchema = z
  .string()
  .transform((cursor) => cursor.split('_'))
  .pipe(z.tuple([plainDate, id], defineText('Use the nextCursor of the previous page.')))
  .transform(([checkOut, bookingId]) => ({ checkOut, id: bookingId }));

export const historyQuerySchema = z.object({
  minCheckOut: plainDate.optional(),
  maxCheckOut: plainDate.optional(),
  maxCheckIn: plainDate.optional(),
  apartmentId: id.optional(),
  source: oneOf(BOOKING_SOURCES).optional(),
  status: oneOf(BOOKING_STATUSES).optional(),
  q: text(MAX_SEARCH_LENGTH).default(''),
  includeBlocked: z.stringbool().default(false),
  limit: wholeNumber(1, 500).default(50),
  cursor: cursorSchema.optional(),
});

// Folding an ASCII name only lowers its case, so $11 can exclude those. Every other name stays a candidate.
const SELECT_CANDIDATES = `
  select b.id, b.check_out::text as "checkOut", b.guest_name as "guestName", a.name as "apartmentName"
  from bookings b join apartments a on a.id = b.apartment_id
  where b.check_out between coalesce($1::date, '-infinity') and least($2::date, $8::date, 'infinity')
    and ($3::date is null or b.check_in <= $3)
    and ($4::uuid[] is null or b.apartment_id = any ($4))
    and ($5::text is null or b.source = $5)
    and ($6::text is null or b.status = $6)
    and ($7 or not b.blocked)
    and ($8 is null or b.check_out < $8 or b.id > $9)
    and (octet_length(b.guest_name) > length(b.guest_name) or lower(b.guest_name collate "C") like all ($11))
  order by b.check_out desc, b.id limit $10`;

/** LIKE patterns for the words of `search` that no apartment name contains, and so the guest name must. */
async function getGuestNamePatterns(tx, search) {
  if (!search) return [];
  const [{ names }] = await tx.query(`select coalesce(string_agg(name, ' '), '') as names from apartments`);
  const apartmentNames = foldText(names);
  return searchWords(search)
    .filter((word) => !apartmentNames.includes(word))
    .map(toContainsPattern);
}

/** The first `rowCount` matching rows. `q` is matched here rather than in SQL, by the rule that devices use. */
async function findMatchingRows(tx, query, rowCount) {
  const { minCheckOut, maxCheckOut, maxCheckIn, apartmentId, source, status, includeBlocked, q } = query;
  forceCustomPlans(tx);
  const [apartmentIds, patterns] = await Promise.all([
    getApartmentFilter(tx, apartmentId),
    getGuestNamePatterns(tx, q),
  ]);
  const filters = [minCheckOut, maxCheckOut, maxCheckIn, apartmentIds, source, status, includeBlocked];
  const matchesSearch = matcherFor(q);
  const batchSize = q ? SEARCH_BATCH_SIZE : rowCount;
  const rows = [];
  let { cursor } = query;
  while (rows.length < rowCount) {
    const batch = await tx.query(SELECT_CANDIDATES, [
      ...filters,
      cursor?.checkOut,
      cursor?.id,
      batchSize,
      patterns,
    ]);
    rows.push(...batch.filter((row) => matchesSearch(row.guestName, row.apartmentName)));
    if (batch.length < batchSize) break;
    cursor = batch.at(-1);
  }
  return rows.slice(0, rowCount);
}

/** One page of the bookings that the actor may see, latest check-out first. `nextCursor` is null on the last. */
export async function readHistoryPage(tx, query) {
  const rows = await findMatchingRows(tx, query, query.limit + 1);
  const pageRows = rows.slice(0, query.limit);
  const records = await tx.select(bookings, 'id = any ($1) order by check_out desc, id', [
    pageRows.map((row) => row.id),
  ]);
  return {
    changes: { bookings: records },
    nextCursor: rows.length > query.limit ? encodeCursor(pageRows.at(-1)) : null,
  };
}

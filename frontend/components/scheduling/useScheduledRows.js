import { useState } from 'react';
import { useSelector } from 'react-redux';
import { getDateInZone } from '#domain/rules/stays.js';
import { matcherFor } from '#domain/rules/text.js';
import { useNow } from '@/contexts/WorkspaceContext';
import { groupByField, sortByField } from '@/store/selectors/arrays';
import { selectMissedMessages, selectScheduledMessages } from '@/store/selectors/scheduling';
import { selectApartmentsById, selectBookingsById } from '@/store/selectors/where';

// A large workspace has thousands of scheduled messages, so their rows are built as the list scrolls.
const PAGE_SIZE = 100;

/** `{ id, message, booking, apartment, day }` for the first `limit` of `messages` that match `search`. */
function listEntries(messages, { bookingsById, apartmentsById, search, limit }) {
  const matchesSearch = matcherFor(search);
  const entries = [];
  for (const message of messages) {
    if (entries.length === limit) break;
    const booking = bookingsById.get(message.bookingId);
    const apartment = apartmentsById.get(booking?.apartmentId);
    if (!apartment || !matchesSearch(booking.guestName, apartment.name, message.templateName)) continue;
    const day = getDateInZone(apartment.timeZone, message.scheduledAt);
    entries.push({ id: message.id, message, booking, apartment, day });
  }
  return entries;
}

function insertDayHeadings(entries) {
  const entriesByDay = groupByField(entries, 'day');
  return [...entriesByDay.keys()].sort().flatMap((day) => [{ id: day, day }, ...entriesByDay.get(day)]);
}

/** The Scheduled list's `rows`: missed messages, then each day's. A row without a `message` is a heading. */
export function useScheduledRows(search) {
  const now = useNow();
  const scheduledMessages = useSelector(selectScheduledMessages);
  const missedMessages = useSelector((state) => selectMissedMessages(state, now));
  const bookingsById = useSelector(selectBookingsById);
  const apartmentsById = useSelector(selectApartmentsById);
  const [limit, setLimit] = useState(PAGE_SIZE);

  const query = { bookingsById, apartmentsById, search };
  const missed = listEntries(sortByField(missedMessages, 'scheduledAt'), query);
  const scheduled = listEntries(scheduledMessages, { ...query, limit });
  return {
    rows: [...(missed.length > 0 ? [{ id: 'missed' }, ...missed] : []), ...insertDayHeadings(scheduled)],
    scheduledCount: scheduledMessages.length,
    loadMore: () => scheduled.length === limit && setLimit(limit + PAGE_SIZE),
  };
}

import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { matcherFor } from '#domain/rules/text.js';
import { getHistoryEndDate, useBookingHistory } from '@/hooks/useBookingHistory';
import { useToday } from '@/hooks/useToday';
import { selectApartmentNames, selectBookingsByPhase } from '@/store/selectors/bookings';
import { STAY_PHASES } from '../words';

const EXACT_FILTERS = ['apartmentId', 'source', 'status'];

function buildRows(bookingsByPhase, apartmentNames, filters, minCheckOut) {
  const matchesSearch = matcherFor(filters.q);
  const activeFilters = EXACT_FILTERS.filter((field) => filters[field]);
  const isListed = (booking) =>
    booking.checkOut >= minCheckOut &&
    activeFilters.every((field) => booking[field] === filters[field]) &&
    (!filters.q || matchesSearch(booking.guestName, apartmentNames[booking.apartmentId]));

  return (filters.phase ? [filters.phase] : Object.keys(STAY_PHASES)).flatMap((phase) => {
    const bookings = bookingsByPhase[phase].filter(isListed);
    return bookings.length > 0 ? [{ id: phase, heading: STAY_PHASES[phase].label }, ...bookings] : [];
  });
}

/** The headings and bookings that pass `filters`, and the `history` that continues them from the server. */
export function useBookingRows(filters) {
  const today = useToday();
  const bookingsByPhase = useSelector((state) => selectBookingsByPhase(state, today));
  const apartmentNames = useSelector(selectApartmentNames);

  const { phase, ...serverFilters } = filters;
  const maxCheckOut = getHistoryEndDate(today);
  const history = useBookingHistory(!phase || phase === 'past' ? { ...serverFilters, maxCheckOut } : null);
  // The device may hold isolated older stays. Listing them before paging reaches them would hide the gap above.
  const isPaging = history.status === 'loading' || history.status === 'partial';
  const minCheckOut = isPaging ? (history.oldestCheckOut ?? maxCheckOut) : '';

  const rows = useMemo(
    () => buildRows(bookingsByPhase, apartmentNames, filters, minCheckOut),
    [bookingsByPhase, apartmentNames, filters, minCheckOut],
  );
  return { rows, history };
}

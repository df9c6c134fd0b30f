import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { matcherFor } from '#domain/rules/text.js';
import { getHistoryEndDate, useBookingHistory } from '@/hooks/useBookingHistory';
import { useToday } from '@/hooks/useToday';
import { concatArrays } from '@/store/selectors/arrays';
import { selectApartmentNames, selectBookingsByPhase } from '@/store/selectors/bookings';
import { STAY_PHASES } from '../labels';

const EXACT_FILTERS = ['apartmentId', 'source', 'status'];

// Older bookings follow all the others, so a longer list does not fetch them until it is asked to.
const MAX_ROWS_FOR_PREFETCH = 100;

/** `{ phase, bookings }` for each phase that `filters` allows, with the bookings on this device that pass them. */
function filterBookings(bookingsByPhase, apartmentNames, filters) {
  const matchesSearch = matcherFor(filters.q);
  const activeFilters = EXACT_FILTERS.filter((field) => filters[field]);
  const isListed = (booking) =>
    activeFilters.every((field) => booking[field] === filters[field]) &&
    (!filters.q || matchesSearch(booking.guestName, apartmentNames[booking.apartmentId]));
  const phases = filters.phase ? [filters.phase] : Object.keys(STAY_PHASES);
  return phases.map((phase) => ({ phase, bookings: bookingsByPhase[phase].filter(isListed) }));
}

function buildRows(groups, minCheckOut) {
  return concatArrays(
    groups.map(({ phase, bookings }) => {
      const listed = bookings.filter((booking) => booking.checkOut >= minCheckOut);
      return listed.length > 0 ? [{ id: phase, heading: STAY_PHASES[phase].label }].concat(listed) : [];
    }),
  );
}

/** The headings and bookings that pass `filters`, and the `history` that continues them from the server. */
export function useBookingRows(filters) {
  const today = useToday();
  const bookingsByPhase = useSelector((state) => selectBookingsByPhase(state, today));
  const apartmentNames = useSelector(selectApartmentNames);
  const groups = useMemo(
    () => filterBookings(bookingsByPhase, apartmentNames, filters),
    [bookingsByPhase, apartmentNames, filters],
  );
  const bookingCount = groups.reduce((sum, { bookings }) => sum + bookings.length, 0);

  const { phase, ...serverFilters } = filters;
  const maxCheckOut = getHistoryEndDate(today);
  const query = !phase || phase === 'past' ? { ...serverFilters, maxCheckOut } : null;
  const history = useBookingHistory(query, {
    prefetch: bookingCount > MAX_ROWS_FOR_PREFETCH ? 'none' : 'first',
  });
  // The device may hold isolated older stays. Listing them before paging reaches them would hide the gap above.
  const isPaging = history.status === 'loading' || history.status === 'partial';
  const minCheckOut = isPaging ? (history.oldestCheckOut ?? maxCheckOut) : '';

  const rows = useMemo(() => buildRows(groups, minCheckOut), [groups, minCheckOut]);
  return { rows, history };
}

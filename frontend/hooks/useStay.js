import { useEffect, useState } from 'react';
import { useServer } from '@/contexts/WorkspaceContext';
import { useIsOffline, useRecord } from './useRecords';

/** A booking with its apartment. One that the device lacks is fetched, and is `loading` meanwhile. */
export function useStay(bookingId) {
  const { fetchRecords } = useServer();
  const booking = useRecord('bookings', bookingId);
  const apartment = useRecord('apartments', booking?.apartmentId);
  const offline = useIsOffline();
  const [unavailableId, setUnavailableId] = useState(null);
  const lacking = Boolean(bookingId) && !booking && !offline;

  useEffect(() => {
    if (lacking) fetchRecords(`/sync/stays/${bookingId}`).catch(() => setUnavailableId(bookingId));
  }, [lacking, bookingId, fetchRecords]);

  return { booking: apartment && booking, apartment, loading: lacking && unavailableId !== bookingId };
}

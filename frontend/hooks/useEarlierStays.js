import { useEffect } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { useServer } from '@/contexts/WorkspaceContext';
import { selectEarlierStays } from '@/store/selectors/inbox';
import { useIsOffline } from './useRecords';

/** A returning guest's stays before this one, newest first. Those that the device lacks are fetched. */
export function useEarlierStays(booking) {
  const { fetchRecords } = useServer();
  const offline = useIsOffline();
  const { id, guestPhone, guestEmail } = booking ?? {};

  useEffect(() => {
    if (offline || !(guestPhone || guestEmail)) return;
    // Without an answer, the stays on the device still show.
    fetchRecords(`/bookings/${id}/earlier-stays`).catch(() => {});
  }, [id, guestPhone, guestEmail, offline, fetchRecords]);

  return useSelector((state) => selectEarlierStays(state, booking), shallowEqual);
}

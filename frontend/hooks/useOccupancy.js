import { getOccupancy } from '#domain/rules/occupancy.js';
import { useNow } from '@/contexts/WorkspaceContext';
import { useRecordsBy } from './useRecords';

/** How an apartment stands now, by the stays that this member may see. */
export const useOccupancy = (apartment) =>
  getOccupancy(apartment, useRecordsBy('bookings', 'apartmentId', apartment.id), useNow());

import { getOccupancy } from '#domain/rules/occupancy.js';
import { useNow } from '@/contexts/WorkspaceContext';
import { useRecordsBy } from './useRecords';

/** An apartment's current occupancy, from the bookings that this member may see. */
export const useOccupancy = (apartment) =>
  getOccupancy(apartment, useRecordsBy('bookings', 'apartmentId', apartment.id), useNow());

import moment from 'moment-timezone';
import { DATE_FORMAT } from './stays.js';

export const MAX_RETENTION_MONTHS = 120;

/** The date on which the unpinned documents of a stay that ends on `checkOut` are deleted. */
export const getDeletionDate = (checkOut, retentionMonths) =>
  moment.utc(checkOut).add(retentionMonths, 'months').format(DATE_FORMAT);

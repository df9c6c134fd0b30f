import moment from 'moment';
import { use } from 'react';
import { View } from 'react-native';
import { DATE_FORMAT } from '#domain/rules/stays.js';
import HistoryNotice from '@/components/bookings/HistoryNotice';
import { ClearanceContext, Notice } from '@/components/ui';
import { getHistoryEndDate, useBookingHistory } from '@/hooks/useBookingHistory';
import { t } from '@/locales';
import styles from './styles';

const PAGE_SIZE = 500;

/** Covers whole months, so that scrolling within them repeats no request. Null if the device has all the dates. */
function buildQuery(firstDate, lastDate, today) {
  const maxCheckOut = getHistoryEndDate(today);
  if (firstDate > maxCheckOut) return null;
  return {
    minCheckOut: moment.utc(firstDate).startOf('month').format(DATE_FORMAT),
    maxCheckIn: moment.utc(lastDate).endOf('month').format(DATE_FORMAT),
    maxCheckOut,
    includeBlocked: true,
    limit: PAGE_SIZE,
  };
}

/** Fetches the rendered dates' stays that the device does not keep, and says so over the grid until they are in. */
export default function OlderStays({ firstDate, lastDate, today }) {
  const history = useBookingHistory(buildQuery(firstDate, lastDate, today), { prefetch: 'all' });
  const clearance = use(ClearanceContext);
  if (history.status === 'complete') return null;
  return (
    <View style={[styles.floatingNotice, { bottom: clearance }]}>
      {history.status === 'loading' && <Notice icon="time-outline">{t('Loading older bookings…')}</Notice>}
      <HistoryNotice history={history} />
    </View>
  );
}

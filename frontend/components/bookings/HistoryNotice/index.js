import { Notice } from '@/components/ui';
import { t } from '@/locales';

/** Says why older bookings are missing. `history` is the result of `useBookingHistory`. */
export default function HistoryNotice({ history: { status, loadMore } }) {
  if (status === 'offline')
    return <Notice icon="time-outline">{t('Older bookings load once you’re back online.')}</Notice>;
  if (status !== 'failed') return null;
  return (
    <Notice tone="amber" action={{ label: t('Try again'), onPress: loadMore }}>
      {t('Older bookings could not be loaded.')}
    </Notice>
  );
}

import { isDoubleBooking } from '#domain/rules/stays.js';
import { Notice } from '@/components/ui';
import { useRecordsBy } from '@/hooks/useRecords';
import { t } from '@/locales';
import { formatStayDates } from '@/locales/format';
import { getGuestName } from '../labels';

/** Names a booking that shares a night with `stay`, if there is one. `onOpen(booking)` adds a button to it. */
export default function DoubleBookingNotice({ stay, onOpen }) {
  const bookings = useRecordsBy('bookings', 'apartmentId', stay.apartmentId);
  const overlapping = bookings.find((booking) => isDoubleBooking(stay, booking));
  if (!overlapping) return null;
  return (
    <Notice
      tone="red"
      title={t('Double booking')}
      action={onOpen && { label: t('Open'), onPress: () => onOpen(overlapping) }}
    >
      {t('{{guest}} has this apartment {{dates}}.', {
        guest: getGuestName(overlapping),
        dates: formatStayDates(overlapping),
      })}
    </Notice>
  );
}

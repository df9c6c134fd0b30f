import BookingRow from '@/components/bookings/BookingRow';
import { formatParty } from '@/components/bookings/labels';
import { RowGroup, Section } from '@/components/ui';
import { useOpen } from '@/hooks/useOpen';
import { useStay } from '@/hooks/useStay';
import { t } from '@/locales';
import { dotted, formatStayDates } from '@/locales/format';

/** A task's own stay and the next one. Mount it only for members with the `stays` right. */
export default function TaskStays({ task }) {
  const open = useOpen();
  const { booking: ownBooking } = useStay(task.bookingId);
  const { booking: nextBooking } = useStay(task.nextBookingId);
  const bookings = [...new Set([ownBooking, nextBooking])].filter(Boolean);
  if (bookings.length === 0) return null;
  return (
    <Section title={t('Guests')}>
      <RowGroup>
        {bookings.map((booking) => (
          <BookingRow
            key={booking.id}
            booking={booking}
            lines={2}
            detail={dotted(formatStayDates(booking), formatParty(booking))}
            onPress={() => open('booking', { id: booking.id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

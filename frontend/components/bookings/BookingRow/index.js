import { isCancelled } from '#domain/rules/stays.js';
import { Avatar, Row, Text } from '@/components/ui';
import { useNow } from '@/contexts/WorkspaceContext';
import { useRecord } from '@/hooks/useRecords';
import { dotted, formatStayDates } from '@/locales/format';
import { SOURCES, stayTiming } from '../words';

export default function BookingRow({ booking, ...rest }) {
  const apartment = useRecord('apartments', booking.apartmentId);
  const now = useNow();
  return (
    <Row
      lines={1}
      chevron={false}
      struck={isCancelled(booking)}
      leading={<Avatar name={booking.guestName} />}
      title={booking.guestName}
      detail={dotted(apartment?.name, formatStayDates(booking))}
      trailing={
        apartment && (
          <Text variant="tag" tone={isCancelled(booking) ? 'muted' : SOURCES[booking.source].tone}>
            {stayTiming(booking, apartment, now)}
          </Text>
        )
      }
      {...rest}
    />
  );
}

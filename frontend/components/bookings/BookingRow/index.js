import { isCancelled } from '#domain/rules/stays.js';
import { Avatar, Row, Stack, Text } from '@/components/ui';
import { useNow } from '@/contexts/WorkspaceContext';
import { useRecord } from '@/hooks/useRecords';
import { t } from '@/locales';
import { dotted, formatStayDates } from '@/locales/format';
import { formatStayTiming, getGuestName, SOURCES } from '../labels';

export default function BookingRow({ booking, ...rest }) {
  const apartment = useRecord('apartments', booking.apartmentId);
  const now = useNow();
  return (
    <Row
      lines={2}
      chevron={false}
      struck={isCancelled(booking)}
      leading={<Avatar name={getGuestName(booking)} />}
      title={getGuestName(booking)}
      detail={dotted(apartment?.name, formatStayDates(booking))}
      trailing={
        apartment && (
          <Stack gap="xs" align="end">
            <Text variant="tag" tone={SOURCES[booking.source].tone}>
              {t(SOURCES[booking.source].label)}
            </Text>
            <Text variant="caption">{formatStayTiming(booking, apartment, now)}</Text>
          </Stack>
        )
      }
      {...rest}
    />
  );
}

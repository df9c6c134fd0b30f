import { getGuestName } from '@/components/bookings/labels';
import { CHANNEL_STYLES, localizeStayLink } from '@/components/messages/labels';
import { Avatar, Row, Stack, Text } from '@/components/ui';
import { t } from '@/locales';
import { dotted, formatDate } from '@/locales/format';
import { useExpectedDelivery } from '../useExpectedDelivery';
import { formatSendClock } from '../labels';
import WarningLine from '../WarningLine';

export default function ScheduledRow({ entry, onPress }) {
  const { message, booking, apartment, day } = entry;
  const { channel, channelLabel, isPaused, warnings } = useExpectedDelivery(message, entry);
  const guestName = getGuestName(booking);
  const { icon, tone } = CHANNEL_STYLES[channel];
  return (
    <Row leading={<Avatar name={guestName} icon={icon} iconTone={tone} />} chevron={false} onPress={onPress}>
      <Stack row gap="sm">
        <Text variant="strong" lines={1} grow>
          {guestName}
        </Text>
        <Text variant="label" tone={isPaused ? 'amber' : 'soft'}>
          {message.status === 'skipped'
            ? formatDate(day)
            : dotted(isPaused && t('Paused'), formatSendClock(message, apartment))}
        </Text>
      </Stack>
      <Text variant="detail" tone="soft" lines={1} userText>
        {localizeStayLink(message.body).replace(/\s+/g, ' ')}
      </Text>
      <Text variant="caption" lines={1}>
        {dotted(message.templateName, apartment.name, channelLabel)}
      </Text>
      {warnings.length > 0 && <WarningLine text={warnings[0].text} lines={2} />}
    </Row>
  );
}

import { stayTiming } from '@/components/bookings/words';
import { CHANNEL_LOOKS, partnerName, previewOf } from '@/components/messages/words';
import { Avatar, Count, Pill, Stack, Tappable, Text } from '@/components/ui';
import { useNow } from '@/contexts/WorkspaceContext';
import { useMe, useRecord } from '@/hooks/useRecords';
import { useStay } from '@/hooks/useStay';
import { t } from '@/locales';
import { dotted, formatSpan, formatWhen } from '@/locales/format';
import { isUnread } from '@/store/selectors/inbox';
import styles from './styles';

const LONG_WAIT_MS = 15 * 60_000;

function Flag({ conversation: { failedCount, waitingSince }, now }) {
  if (failedCount > 0) return <Pill tone="red" icon="alert-circle" label={t('Failed')} />;
  const waited = waitingSince ? now - Date.parse(waitingSince) : 0;
  return waited > LONG_WAIT_MS ? <Pill tone="amber" icon="time-outline" label={formatSpan(waited)} /> : null;
}

function useLastLine(lastMessage) {
  const me = useMe();
  const author = useRecord('members', lastMessage.authorId);
  const text = previewOf(lastMessage);
  if (lastMessage.direction === 'in') return text;
  if (author?.id === me.id) return t('You: {{text}}', { text });
  return `${author?.displayName.split(' ')[0] ?? t('Automatic')}: ${text}`;
}

export default function ConversationRow({ conversation, selected, onPress }) {
  const { booking, apartment } = useStay(conversation.bookingId);
  const now = useNow();
  const lastLine = useLastLine(conversation.lastMessage);
  const name = partnerName(conversation, booking);
  const { icon, tone } = CHANNEL_LOOKS[conversation.lastMessage.channel];
  const stay = booking && dotted(apartment.name, stayTiming(booking, apartment, now));

  return (
    <Tappable highlight onPress={onPress} style={[styles.row, selected && styles.selected]}>
      <Avatar name={name} icon={icon} iconTone={tone} />
      <Stack grow gap="xxs">
        <Stack row gap="sm">
          <Text variant="strong" lines={1} style={styles.name}>
            {name}
          </Text>
          <Text variant="tag" tone="muted" style={styles.language}>
            {booking?.guestLanguage.toUpperCase()}
          </Text>
          <Text variant="caption">{formatWhen(conversation.lastMessageAt, now)}</Text>
        </Stack>
        <Stack row gap="sm">
          <Text variant="detail" tone={isUnread(conversation) ? 'text' : 'muted'} align="left" lines={1} grow>
            {lastLine}
          </Text>
          <Count value={conversation.unreadCount} />
        </Stack>
        <Stack row gap="sm" style={styles.foot}>
          <Text variant="caption" lines={1} grow>
            {conversation.bookingId ? stay : t('Not linked to a booking')}
          </Text>
          <Flag conversation={conversation} now={now} />
        </Stack>
      </Stack>
    </Tappable>
  );
}

import { formatStayTiming } from '@/components/bookings/labels';
import { CHANNEL_STYLES, getContactName } from '@/components/messages/labels';
import { Avatar, Count, Icon, Pill, Stack, Tappable, Text } from '@/components/ui';
import { useNow } from '@/contexts/WorkspaceContext';
import { useOpen } from '@/hooks/useOpen';
import { useStay } from '@/hooks/useStay';
import { t } from '@/locales';
import { formatSpan, formatWhen } from '@/locales/format';
import LastLine from './LastLine';
import styles from './styles';

const LONG_WAIT_MS = 15 * 60_000;

function Flag({ conversation: { failedCount, waitingSince }, timed, now }) {
  if (failedCount > 0 && !timed) return <Pill tone="red" icon="alert-circle" label={t('Failed')} />;
  const waited = waitingSince ? now - Date.parse(waitingSince) : 0;
  const long = waited > LONG_WAIT_MS;
  return (
    (long || timed) && <Pill tone={long ? 'amber' : 'grey'} icon="time-outline" label={formatSpan(waited)} />
  );
}

/** A search's match brings the message that it `found` by those `words`. `timed` shows even a short wait. */
export default function ConversationRow({ conversation, words, timed, selected, onHold }) {
  const { id, bookingId, found, lastMessage, unreadCount, markedUnread } = conversation;
  const { booking, apartment } = useStay(bookingId);
  const now = useNow();
  const open = useOpen();
  const name = getContactName(conversation, booking);
  const { icon, tone } = CHANNEL_STYLES[(found ?? lastMessage)?.channel] ?? {};
  const at = found?.postedAt ?? conversation.lastMessageAt;

  return (
    <Tappable
      highlight
      onPress={() => open('thread', found ? { id, at } : { id })}
      onLongPress={conversation.messageCount > 0 ? () => onHold(id) : undefined}
      style={[styles.row, selected && styles.selected]}
    >
      <Avatar name={name} icon={icon} iconTone={tone} />
      <Stack grow gap="xxs">
        <Stack row gap="sm">
          <Text variant="strong" lines={1} style={styles.name}>
            {name}
          </Text>
          <Text variant="tag" tone="muted" style={styles.language}>
            {(booking?.guestLanguage ?? conversation.writesIn)?.toUpperCase()}
          </Text>
          {at && <Text variant="caption">{formatWhen(at, now)}</Text>}
        </Stack>
        <Stack row gap="sm" style={styles.middle}>
          <LastLine conversation={conversation} words={words} selected={selected} />
          <Count value={unreadCount} />
          {markedUnread && !unreadCount && (
            <Icon name="ellipse" tone="emerald" size={14} label={t('Unread')} />
          )}
        </Stack>
        <Stack row gap="sm" style={styles.foot}>
          {/* Separate texts, so that a long apartment name is truncated and the timing is not. */}
          <Stack row grow gap="none">
            <Text variant="caption" lines={1} style={styles.name}>
              {bookingId ? apartment?.name : t('Not linked to a booking')}
            </Text>
            {booking && (
              <Text
                variant="caption"
                style={styles.timing}
              >{` · ${formatStayTiming(booking, apartment, now)}`}</Text>
            )}
          </Stack>
          <Flag conversation={conversation} timed={timed} now={now} />
        </Stack>
      </Stack>
    </Tappable>
  );
}

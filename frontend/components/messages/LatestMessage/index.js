import { isScheduled } from '#domain/rules/schedule.js';
import { Count, Row, RowGroup, Section } from '@/components/ui';
import { useNow } from '@/contexts/WorkspaceContext';
import { useOpen } from '@/hooks/useOpen';
import { useRecord, useRecordsBy } from '@/hooks/useRecords';
import { t } from '@/locales';
import { dotted, formatWhen } from '@/locales/format';
import { CHANNEL_STYLES, getChannelName, formatPreview } from '../labels';

/** A booking's newest message, its scheduled count and any that failed, leading to its thread. */
export default function LatestMessage({ conversationId: id }) {
  const conversation = useRecord('conversations', id);
  const booking = useRecord('bookings', id);
  const messages = useRecordsBy('messages', 'conversationId', id);
  const failed = messages.find(({ error, dismissed }) => error && !dismissed);
  const scheduledCount = messages.filter(isScheduled).length;
  const now = useNow();
  const open = useOpen();
  if (!conversation?.lastMessage && scheduledCount === 0) return null;

  const { lastMessage, lastMessageAt, unreadCount } = conversation ?? {};
  const scheduledText = scheduledCount > 0 && t('{{count}} scheduled', { count: scheduledCount });
  const openThread = () => open('thread', { id });
  return (
    <Section title={t('Messages')} action={{ label: t('Open thread'), onPress: openThread }}>
      <RowGroup>
        {lastMessage ? (
          <Row
            lines={1}
            icon={CHANNEL_STYLES[lastMessage.channel].icon}
            tone={CHANNEL_STYLES[lastMessage.channel].tone}
            title={formatPreview(lastMessage)}
            detail={dotted(
              getChannelName(lastMessage.channel, booking),
              formatWhen(lastMessageAt, now),
              scheduledText,
            )}
            trailing={<Count value={unreadCount} />}
            onPress={openThread}
          />
        ) : (
          <Row
            icon="time-outline"
            tone="amber"
            title={t('Nothing sent yet')}
            detail={scheduledText}
            onPress={openThread}
          />
        )}
        {failed && (
          <Row
            icon="alert-circle-outline"
            tone="red"
            title={t('A message did not go')}
            detail={t(failed.error)}
            onPress={openThread}
          />
        )}
      </RowGroup>
    </Section>
  );
}

import { Count, Row, RowGroup, Section } from '@/components/ui';
import { useNow } from '@/contexts/WorkspaceContext';
import { useOpen } from '@/hooks/useOpen';
import { useRecord, useRecordsBy } from '@/hooks/useRecords';
import { t } from '@/locales';
import { dotted, formatWhen } from '@/locales/format';
import { CHANNEL_LOOKS, channelName, previewOf } from '../words';

/** A booking's newest message and any that failed, leading to its thread. */
export default function LatestMessage({ conversationId: id }) {
  const conversation = useRecord('conversations', id);
  const failed = useRecordsBy('messages', 'conversationId', id).find(
    ({ error, dismissed }) => error && !dismissed,
  );
  const now = useNow();
  const open = useOpen();
  if (!conversation?.lastMessage) return null;

  const { lastMessage, lastMessageAt, unreadCount } = conversation;
  const { icon, tone } = CHANNEL_LOOKS[lastMessage.channel];
  const openThread = () => open('thread', { id });
  return (
    <Section title={t('Messages')}>
      <RowGroup>
        <Row
          lines={1}
          icon={icon}
          tone={tone}
          title={previewOf(lastMessage)}
          detail={dotted(channelName(lastMessage.channel), formatWhen(lastMessageAt, now))}
          trailing={<Count value={unreadCount} />}
          onPress={openThread}
        />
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

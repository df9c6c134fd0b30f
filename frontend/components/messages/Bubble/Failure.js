import { isHost } from '#domain/records/members.js';
import { CHANNELS, obstacleOn } from '#domain/rules/fallback.js';
import { canResolveFailure } from '#domain/rules/message-status.js';
import { Button, Stack } from '@/components/ui';
import { useNow, useWrites } from '@/contexts/WorkspaceContext';
import { useReach } from '@/hooks/useReach';
import { useMe, useRecord } from '@/hooks/useRecords';
import { t } from '@/locales';
import { getChannelName } from '../labels';
import styles from './styles';

/** The actions for a message that failed or was never confirmed. */
export default function Failure({ message, booking }) {
  const writes = useWrites();
  const reach = useReach({ booking, conversation: useRecord('conversations', message.conversationId) });
  const now = useNow();
  const me = useMe();
  if (!canResolveFailure(message, { memberId: me.id, isHost: isHost(me) })) return null;

  const otherChannels = CHANNELS.filter(
    (channel) => channel !== message.channel && !obstacleOn(channel, reach, now, message),
  );

  const retry = (channel) =>
    writes.act(
      'messages',
      message.id,
      'retry',
      { channel },
      { shown: { status: 'queued', channel: channel ?? message.channel } },
    );
  const dismiss = () => writes.act('messages', message.id, 'dismiss', {}, { shown: { dismissed: true } });

  return (
    <Stack row wrap gap="md" rowGap="none" style={styles.actions}>
      <Button
        variant="text"
        small
        label={message.status === 'failed' ? t('Retry') : t('Send again')}
        onPress={() => retry()}
      />
      {otherChannels.map((channel) => (
        <Button
          key={channel}
          variant="text"
          small
          label={t('Send by {{channel}}', { channel: getChannelName(channel, booking) })}
          onPress={() => retry(channel)}
        />
      ))}
      {!message.dismissed && (
        <Button variant="text" small tone="grey" label={t('Dismiss')} onPress={dismiss} />
      )}
    </Stack>
  );
}

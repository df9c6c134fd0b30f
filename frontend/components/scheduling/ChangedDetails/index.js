import { chooseChannel } from '#domain/rules/fallback.js';
import { detailsOf, updateFor } from '#domain/rules/stay-details.js';
import { getChannelName } from '@/components/messages/labels';
import { useReplyChannels } from '@/components/messages/useReplyChannels';
import { Button, Card, IconTile, Stack, Text } from '@/components/ui';
import { useNow, useWrites } from '@/contexts/WorkspaceContext';
import { useReach } from '@/hooks/useReach';
import { useMe, useRecordsBy } from '@/hooks/useRecords';
import { t } from '@/locales';
import { formatDetailNames } from '../labels';
import styles from './styles';

/** Says that the guest holds details that have `changed`, and sends them the new ones in one tap. */
export default function ChangedDetails({ thread, changed }) {
  const { id, booking } = thread;
  const writes = useWrites();
  const me = useMe();
  const update = updateFor(changed, thread);
  const candidates = useReplyChannels(id);
  const channel = chooseChannel(candidates, useReach(thread), useNow(), update).channel ?? candidates[0];
  const messages = useRecordsBy('messages', 'conversationId', id);
  if (messages.some(({ body, status }) => status === 'queued' && body === update.body)) return null;

  function sendUpdate() {
    const shown = { conversationId: id, direction: 'out', status: 'queued', authorId: me.id };
    writes.create('messages', { ...update, bookingId: id, channel }, { shown });
  }
  function waiveUpdate() {
    const details = detailsOf(thread);
    writes.act('conversations', id, 'waive', { details }, { shown: { waived: details } });
  }

  return (
    <Card role="status" style={styles.card}>
      <Stack row>
        <IconTile icon="swap-horizontal" tone="amber" />
        <Stack grow gap="xxs">
          <Text variant="strong">{t('The guest has old details')}</Text>
          <Text variant="detail" tone="amber">
            {t('Changed since you wrote: {{names}}', { names: formatDetailNames(changed) })}
          </Text>
        </Stack>
      </Stack>
      <Text userText variant="detail" tone="soft" style={styles.update}>
        {update.body}
      </Text>
      <Stack row wrap>
        <Button
          small
          grow
          label={t('Send update by {{channel}}', { channel: getChannelName(channel, booking) })}
          onPress={sendUpdate}
        />
        <Button variant="text" small tone="grey" label={t('Not needed')} onPress={waiveUpdate} />
      </Stack>
    </Card>
  );
}

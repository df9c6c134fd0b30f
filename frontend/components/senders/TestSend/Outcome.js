import { useEffect } from 'react';
import MessageStatus from '@/components/messages/MessageStatus';
import { formatPreview } from '@/components/messages/labels';
import { Notice, Stack, Text } from '@/components/ui';
import { useWrites } from '@/contexts/WorkspaceContext';
import { useRecord } from '@/hooks/useRecords';
import { t } from '@/locales';
import { formatClock } from '@/locales/format';

/** A test message's way out, and its answer's way back, as they happen. */
export default function Outcome({ message, readsReplies }) {
  const { conversationId, postedAt, status, error, errorDetail } = message;
  const writes = useWrites();
  const { lastMessage, lastMessageAt } = useRecord('conversations', conversationId) ?? {};
  const answeredAt = lastMessage?.direction === 'in' && lastMessageAt > postedAt && lastMessageAt;

  // The host's own answer is no guest waiting, and should alert nobody.
  useEffect(() => {
    if (!answeredAt) return;
    writes.edit(
      'conversations',
      conversationId,
      { readUpTo: answeredAt, handledUpTo: answeredAt },
      { quiet: true },
    );
  }, [answeredAt, conversationId, writes]);

  // A failed test has done its job once it is seen here.
  useEffect(() => {
    if (error) writes.act('messages', message.id, 'dismiss', {}, { quiet: true, shown: { dismissed: true } });
  }, [error, message.id, writes]);

  return (
    <Stack role="status">
      <Stack row justify="between">
        <Text variant="label">{t('Test at {{time}}', { time: formatClock(postedAt) })}</Text>
        <MessageStatus message={message} />
      </Stack>
      {error && (
        <Notice tone={status === 'failed' ? 'red' : 'amber'} title={t(error)}>
          {errorDetail && t('The service said: “{{words}}”', { words: errorDetail })}
        </Notice>
      )}
      {answeredAt && (
        <Notice tone="emerald" title={t('Your reply came back')}>
          {formatPreview(lastMessage)}
        </Notice>
      )}
      {readsReplies && !error && !answeredAt && (
        <Text variant="detail">{t('Answer it, and your reply will show here.')}</Text>
      )}
    </Stack>
  );
}

import { View } from 'react-native';
import { canRetry } from '#domain/rules/message-status.js';
import StuckWrite from '@/components/sync/StuckWrite';
import { Icon, Stack, Text } from '@/components/ui';
import { useRecord } from '@/hooks/useRecords';
import { t } from '@/locales';
import { dotted, formatClock } from '@/locales/format';
import MessageStatus from '../MessageStatus';
import { channelName, CONTENT_LOOKS } from '../words';
import Attempts from './Attempts';
import Failure from './Failure';
import styles from './styles';

function Content({ content }) {
  const { label, icon } = CONTENT_LOOKS[content.type] ?? CONTENT_LOOKS.unsupported;
  return (
    <Stack row gap="sm">
      <Icon name={icon} tone="soft" />
      <Text tone="soft">{dotted(t(label), content.emoji ?? content.fileName ?? content.name)}</Text>
    </Stack>
  );
}

export default function Bubble({ message, thread }) {
  const author = useRecord('members', message.authorId);
  const outgoing = message.direction === 'out';
  const troubled = canRetry(message) || message.refusal || message.held;
  const facts = dotted(
    message.templateName ?? author?.displayName.split(' ')[0],
    channelName(message.channel, thread.booking),
    formatClock(message.sentAt ?? message.postedAt ?? message.createdAt),
  );

  return (
    <View
      role="article"
      style={[styles.bubble, outgoing ? styles.outgoing : styles.incoming, troubled && styles.troubled]}
    >
      {message.content && <Content content={message.content} />}
      {Boolean(message.body) && (
        <Text userText selectable>
          {message.body}
        </Text>
      )}
      <Stack row wrap gap="xs" rowGap="none">
        <Text variant="caption" tone="soft">{`${facts} ·`}</Text>
        <MessageStatus message={message} />
      </Stack>
      <Attempts message={message} booking={thread.booking} />
      {canRetry(message) && !message.refusal && <Failure message={message} thread={thread} />}
      <StuckWrite record={message} />
    </View>
  );
}

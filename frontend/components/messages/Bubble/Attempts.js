import { FAILURE_REASONS } from '#domain/rules/failure-reasons.js';
import { canRetry } from '#domain/rules/message-status.js';
import { Stack, Text } from '@/components/ui';
import { t } from '@/locales';
import { getChannelName } from '../labels';
import Folded from './Folded';
import styles from './styles';

const formatAttempt = (channel, reason) => (reason.startsWith(channel) ? reason : `${channel}: ${reason}`);

/** Why each try that came to nothing did. Equal ones are counted, not repeated. */
export default function Attempts({ message, booking }) {
  const lines = (message.attempts ?? [])
    .filter(({ reason }) => reason)
    .map(({ channel, reason }) =>
      formatAttempt(getChannelName(channel, booking), t(FAILURE_REASONS[reason])),
    );
  if (lines.length === 0) return null;

  const countedLines = [...new Set(lines)].map((line) => {
    const count = lines.filter((other) => other === line).length;
    return count > 1 ? `${line} (${count}×)` : line;
  });

  const wentByFallback =
    ['sent', 'delivered'].includes(message.status) && message.channel !== message.attempts[0].channel;
  // Every automatic message of a stay falls back for the same reasons.
  if (message.automatic && wentByFallback) {
    const label = t('Why {{channel}}?', { channel: getChannelName(message.channel, booking) });
    return <Folded key={message.id} label={label} text={countedLines.join('\n')} />;
  }
  return (
    <Stack gap="xxs" style={styles.ruled}>
      {countedLines.map((line) => (
        <Text key={line} variant="caption" tone={canRetry(message) ? 'red' : 'soft'}>
          {line}
        </Text>
      ))}
    </Stack>
  );
}

import { FAILURE_REASONS } from '#domain/rules/failure-reasons.js';
import { canRetry } from '#domain/rules/message-status.js';
import { Stack, Text } from '@/components/ui';
import { t } from '@/locales';
import { getChannelName } from '../labels';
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

  return (
    <Stack gap="xxs" style={styles.ruled}>
      {[...new Set(lines)].map((line) => {
        const times = lines.filter((other) => other === line).length;
        return (
          <Text key={line} variant="caption" tone={canRetry(message) ? 'red' : 'soft'}>
            {times > 1 ? `${line} (${times}×)` : line}
          </Text>
        );
      })}
    </Stack>
  );
}

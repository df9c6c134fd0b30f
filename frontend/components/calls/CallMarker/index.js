import { Icon, Stack, Text } from '@/components/ui';
import { dotted, formatClock } from '@/locales/format';
import { useCallSummary } from '../useCallSummary';
import styles from './styles';

/** A call to the guest, as a line between a thread's messages. */
export default function CallMarker({ callLog }) {
  const summary = useCallSummary(callLog);
  return (
    <Stack row justify="center" gap="xs" pad="xs">
      <Icon name="call-outline" tone="muted" size={13} />
      <Text variant="tag" tone="muted" style={styles.summary}>
        {dotted(summary, formatClock(callLog.startedAt))}
      </Text>
    </Stack>
  );
}

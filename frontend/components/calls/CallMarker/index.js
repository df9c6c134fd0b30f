import { ascending } from '#domain/rules/order.js';
import { Icon, Stack, Text } from '@/components/ui';
import { useNow } from '@/contexts/WorkspaceContext';
import { useRecordsBy } from '@/hooks/useRecords';
import { dotted, formatClock, formatDay, localDate } from '@/locales/format';
import { useCallSummary } from '../useCallSummary';
import styles from './styles';

function CallMarker({ callLog, showsDay }) {
  const summary = useCallSummary(callLog);
  const now = useNow();
  return (
    <Stack row justify="center" gap="xs" pad="xs">
      <Icon name="call-outline" tone="muted" size={13} />
      <Text variant="tag" tone="muted" style={styles.summary}>
        {dotted(summary, showsDay && formatDay(callLog.startedAt, now), formatClock(callLog.startedAt))}
      </Text>
    </Stack>
  );
}

/** For a thread: a line for each call to the guest between the instants `after` and `until`, both optional. */
export default function CallMarkers({ bookingId, after, until }) {
  const [start, end] = [after ? Date.parse(after) : -Infinity, until ? Date.parse(until) : Infinity];
  const isInRange = ({ startedAt }) => Date.parse(startedAt) > start && Date.parse(startedAt) <= end;
  return useRecordsBy('callLogs', 'bookingId', bookingId)
    .filter((callLog) => !callLog.calleeId && isInRange(callLog))
    .sort(ascending('startedAt'))
    .map((callLog) => (
      <CallMarker
        key={callLog.id}
        callLog={callLog}
        showsDay={!after || localDate(after) !== localDate(callLog.startedAt)}
      />
    ));
}

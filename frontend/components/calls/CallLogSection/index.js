import { useState } from 'react';
import { descending } from '#domain/rules/order.js';
import { formatPhone } from '#domain/rules/phone.js';
import PendingPill from '@/components/sync/PendingPill';
import StuckWrite from '@/components/sync/StuckWrite';
import { Row, RowGroup, Section } from '@/components/ui';
import { useNow } from '@/contexts/WorkspaceContext';
import { useRecordsBy } from '@/hooks/useRecords';
import { t } from '@/locales';
import { dotted, formatClock, formatDay } from '@/locales/format';
import { useCallSummary } from '../useCallSummary';

const COLLAPSED_ROW_COUNT = 3;

function CallLogRow({ callLog }) {
  const { startedAt, number, calleeId } = callLog;
  const summary = useCallSummary(callLog);
  const now = useNow();
  return (
    <Row
      icon="call-outline"
      tone={calleeId ? 'cyan' : 'emerald'}
      title={summary}
      detail={dotted(formatDay(startedAt, now), formatClock(startedAt), formatPhone(number))}
      trailing={<PendingPill record={callLog} />}
    >
      <StuckWrite record={callLog} />
    </Row>
  );
}

/** A booking's call logs, newest first. Renders nothing when there are none. */
export default function CallLogSection({ booking }) {
  const callLogs = useRecordsBy('callLogs', 'bookingId', booking.id);
  const [rowLimit, setRowLimit] = useState(COLLAPSED_ROW_COUNT);
  if (callLogs.length === 0) return null;

  const showAllAction = { label: t('Show all'), onPress: () => setRowLimit(Infinity) };
  return (
    <Section title={t('Calls')} action={callLogs.length > rowLimit ? showAllAction : undefined}>
      <RowGroup>
        {[...callLogs]
          .sort(descending('startedAt'))
          .slice(0, rowLimit)
          .map((callLog) => (
            <CallLogRow key={callLog.id} callLog={callLog} />
          ))}
      </RowGroup>
    </Section>
  );
}

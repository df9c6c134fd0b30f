import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import CallMarker from '@/components/calls/CallMarker';
import ScheduledMessages from '@/components/scheduling/ScheduledMessages';
import { Appear, Stack, Text } from '@/components/ui';
import { VIRTUALIZATION_PROPS } from '@/components/ui/List/virtualization';
import ListCell from '@/components/ui/ListCell';
import { useNow } from '@/contexts/WorkspaceContext';
import { useRecordsBy } from '@/hooks/useRecords';
import { formatDay } from '@/locales/format';
import Bubble from '../Bubble';
import { listTimelineRows } from './rows';
import styles from './styles';
import { useScrolling } from './useScrolling';
import Waiting from './Waiting';

// A row like the others, since the list would push its own footer out of view in a short thread.
const FOOTER_ROW = { id: 'footer', type: 'footer' };

const isUnsentReply = ({ version, refusal, held }) => !version && !refusal && !held;

function DayHeading({ time }) {
  const now = useNow();
  return (
    <Text variant="tag" tone="muted" align="center" style={styles.day}>
      {formatDay(time, now)}
    </Text>
  );
}

function Entry({ row: { id, time, startsDay, message, callLog }, booking, isNew, isFound }) {
  const content = callLog ? (
    <CallMarker callLog={callLog} />
  ) : (
    <Bubble message={message} booking={booking} isFound={isFound} />
  );
  return (
    <Stack gap="sm" style={styles.entry}>
      {startsDay && <DayHeading time={time} />}
      {isNew ? <Appear key={id}>{content}</Appear> : content}
    </Stack>
  );
}

export default function Entries({ messages, thread, foundAt, ...rest }) {
  const callLogs = useRecordsBy('callLogs', 'bookingId', thread.id);
  const rows = [...listTimelineRows(messages, callLogs), FOOTER_ROW];
  const lastId = messages.at(-1)?.id;
  const [initialLastId] = useState(lastId);
  const [foundIndex] = useState(() => rows.findIndex(({ message, time }) => message && time === foundAt));
  const { scrollingProps, revealAfterResize } = useScrolling(messages, foundIndex);

  // The server ends the wait once it has the reply, which may still be in the outbox.
  const isGuestWaiting = thread.conversation?.waitingSince && !messages.some(isUnsentReply);

  const renderRow = ({ item: row }) =>
    row === FOOTER_ROW ? (
      <>
        {isGuestWaiting && <Waiting conversation={thread.conversation} />}
        <ScheduledMessages thread={thread} onExpand={() => revealAfterResize(rows.length - 1)} />
      </>
    ) : (
      <Entry
        row={row}
        booking={thread.booking}
        isNew={row.id === lastId && lastId !== initialLastId}
        isFound={row.time === foundAt}
      />
    );

  return (
    <FlashList
      CellRendererComponent={ListCell}
      {...VIRTUALIZATION_PROPS}
      role="log"
      data={rows}
      getItemType={({ type }) => type}
      renderItem={renderRow}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...scrollingProps}
      {...rest}
    />
  );
}

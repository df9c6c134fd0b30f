import { FlashList } from '@shopify/flash-list';
import moment from 'moment';
import { useState } from 'react';
import CallMarkers from '@/components/calls/CallMarkers';
import { Appear, Stack, Text } from '@/components/ui';
import { VIRTUALIZATION_PROPS } from '@/components/ui/List/virtualization';
import ListCell from '@/components/ui/ListCell';
import { useNow } from '@/contexts/WorkspaceContext';
import { formatDay, localDate } from '@/locales/format';
import Bubble from '../Bubble';
import styles from './styles';
import { useScrolling } from './useScrolling';

// A row like the others, since the list would push its own footer out of view in a short thread.
const FOOT = { id: 'foot' };

const placeOf = (message) => message.postedAt ?? message.createdAt;

function Entry({ message, previous, thread, isNew, found }) {
  const now = useNow();
  const startsDay = !previous || localDate(placeOf(previous)) !== localDate(placeOf(message));
  const previousAt = previous && placeOf(previous);
  const dayStart = startsDay && moment(placeOf(message)).startOf('day').toISOString();
  const bubble = <Bubble message={message} thread={thread} found={found} />;
  return (
    <Stack gap="sm" style={styles.entry}>
      {startsDay && <CallMarkers bookingId={thread.id} after={previousAt} until={dayStart} />}
      {startsDay && (
        <Text variant="tag" tone="muted" align="center" style={styles.day}>
          {formatDay(placeOf(message), now)}
        </Text>
      )}
      <CallMarkers bookingId={thread.id} after={startsDay ? dayStart : previousAt} until={placeOf(message)} />
      {isNew ? <Appear key={message.id}>{bubble}</Appear> : bubble}
    </Stack>
  );
}

export default function Entries({ messages, thread, foundAt, foot, ...rest }) {
  const isFound = (message) => Boolean(foundAt) && message.postedAt === foundAt;
  const lastId = messages.at(-1)?.id;
  const [opened] = useState(() => ({ lastId, foundIndex: messages.findIndex(isFound) }));
  const scrolling = useScrolling(messages, opened.foundIndex);

  return (
    <FlashList
      CellRendererComponent={ListCell}
      {...VIRTUALIZATION_PROPS}
      role="log"
      data={[...messages, FOOT]}
      getItemType={(item) => item.direction ?? item.id}
      renderItem={({ item, index }) =>
        item === FOOT ? (
          <>
            <CallMarkers bookingId={thread.id} after={lastId && placeOf(messages.at(-1))} />
            {foot}
          </>
        ) : (
          <Entry
            message={item}
            previous={messages[index - 1]}
            thread={thread}
            isNew={item.id === lastId && lastId !== opened.lastId}
            found={isFound(item)}
          />
        )
      }
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...scrolling}
      {...rest}
    />
  );
}

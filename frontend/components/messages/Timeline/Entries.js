import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { Appear, Stack, Text } from '@/components/ui';
import { useNow } from '@/contexts/WorkspaceContext';
import { formatDay, localDate } from '@/locales/format';
import Bubble from '../Bubble';
import styles from './styles';

const FOLLOW_THE_END = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 };

const placeOf = (message) => message.postedAt ?? message.createdAt;

function Entry({ message, previous, thread, isNew, found }) {
  const now = useNow();
  const startsDay = !previous || localDate(placeOf(previous)) !== localDate(placeOf(message));
  const bubble = <Bubble message={message} thread={thread} found={found} />;
  return (
    <Stack gap="sm" style={styles.entry}>
      {startsDay && (
        <Text variant="tag" tone="muted" align="center" style={styles.day}>
          {formatDay(placeOf(message), now)}
        </Text>
      )}
      {isNew ? <Appear key={message.id}>{bubble}</Appear> : bubble}
    </Stack>
  );
}

export default function Entries({ messages, thread, foundAt, ...rest }) {
  const list = useRef(null);
  const isFound = (message) => Boolean(foundAt) && message.postedAt === foundAt;
  const lastId = messages.at(-1)?.id;
  const [opened] = useState(() => ({ lastId, foundIndex: messages.findIndex(isFound) }));

  // What one has just written comes into view, however far up one had scrolled.
  const justWritten = messages.findLast(({ version }) => !version)?.id;
  useEffect(() => {
    if (justWritten) list.current?.scrollToEnd();
  }, [justWritten]);

  return (
    <FlashList
      ref={list}
      role="log"
      data={messages}
      renderItem={({ item, index }) => (
        <Entry
          message={item}
          previous={messages[index - 1]}
          thread={thread}
          isNew={item.id === lastId && lastId !== opened.lastId}
          found={isFound(item)}
        />
      )}
      keyExtractor={({ id }) => id}
      initialScrollIndex={opened.foundIndex < 0 ? undefined : opened.foundIndex}
      maintainVisibleContentPosition={FOLLOW_THE_END}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...rest}
    />
  );
}

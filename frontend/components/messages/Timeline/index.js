import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { Button, EmptyState, Stack, Text } from '@/components/ui';
import { useNow } from '@/contexts/WorkspaceContext';
import { useIsOffline } from '@/hooks/useRecords';
import { useTimeline } from '@/hooks/useTimeline';
import { t } from '@/locales';
import { formatDay, localDate } from '@/locales/format';
import Bubble from '../Bubble';
import styles from './styles';

const FOLLOW_THE_END = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 };

const placeOf = (message) => message.postedAt ?? message.createdAt;

export default function Timeline({ thread }) {
  const { messages, hasOlder, loading, loadOlder } = useTimeline(thread.id);
  const now = useNow();
  const offline = useIsOffline();
  const list = useRef(null);

  // What one has just written comes into view, however far up one had scrolled.
  const justWritten = messages.findLast(({ version }) => !version)?.id;
  useEffect(() => {
    if (justWritten) list.current?.scrollToEnd();
  }, [justWritten]);

  if (messages.length === 0 && !hasOlder) {
    return (
      <Stack grow justify="center">
        <EmptyState
          icon="chatbubble-ellipses-outline"
          title={t('No messages yet')}
          body={t('Write below to start the conversation.')}
        />
      </Stack>
    );
  }

  const renderItem = ({ item, index }) => {
    const startsDay = index === 0 || localDate(placeOf(messages[index - 1])) !== localDate(placeOf(item));
    return (
      <Stack gap="sm" style={styles.entry}>
        {startsDay && (
          <Text variant="tag" tone="muted" align="center" style={styles.day}>
            {formatDay(placeOf(item), now)}
          </Text>
        )}
        <Bubble key={item.id} message={item} thread={thread} />
      </Stack>
    );
  };
  const older = offline ? (
    <Text variant="caption" align="center">
      {t('Earlier messages need a connection.')}
    </Text>
  ) : (
    <Button variant="text" label={t('Earlier messages')} busy={loading} onPress={loadOlder} />
  );

  return (
    <FlashList
      ref={list}
      role="log"
      data={messages}
      renderItem={renderItem}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={hasOlder ? older : null}
      onStartReached={loadOlder}
      maintainVisibleContentPosition={FOLLOW_THE_END}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

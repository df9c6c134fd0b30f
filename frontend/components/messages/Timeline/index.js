import { ScrollView } from 'react-native';
import ScheduledMessages from '@/components/scheduling/ScheduledMessages';
import { Button, EmptyState, Skeleton, Stack, Text } from '@/components/ui';
import { useIsOffline } from '@/hooks/useRecords';
import { useTimeline } from '@/hooks/useTimeline';
import { t } from '@/locales';
import Entries from './Entries';
import styles from './styles';

function EmptyTimeline({ thread, hasOlder }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.empty}>
      {hasOlder ? (
        <EmptyState
          icon="cloud-offline-outline"
          tone="amber"
          title={t('Waiting for a connection')}
          body={t('Earlier messages need a connection.')}
        />
      ) : (
        <EmptyState
          icon="chatbubble-ellipses-outline"
          title={t('No messages yet')}
          body={t('Write below to start the conversation.')}
        />
      )}
      <ScheduledMessages thread={thread} />
    </ScrollView>
  );
}

/** A thread's messages. It opens at its end, or on the message that was posted at `foundAt`. */
export default function Timeline({ thread, foundAt }) {
  const { messages, hasOlder, isLoading, isOpening, loadOlder } = useTimeline(thread.id, foundAt);
  const isOffline = useIsOffline();

  if (isOpening) {
    return (
      <Stack pad="lg">
        <Skeleton rows={4} />
      </Stack>
    );
  }
  if (messages.length === 0 && (!hasOlder || isOffline)) {
    return <EmptyTimeline thread={thread} hasOlder={hasOlder} />;
  }

  const header = isOffline ? (
    <Text variant="caption" align="center">
      {t('Earlier messages need a connection.')}
    </Text>
  ) : (
    <Button variant="text" label={t('Earlier messages')} busy={isLoading} onPress={loadOlder} />
  );

  return (
    <Entries
      {...{ messages, thread, foundAt }}
      ListHeaderComponent={hasOlder ? header : null}
      onStartReached={loadOlder}
    />
  );
}

import { ScrollView } from 'react-native';
import ScheduledMessages from '@/components/scheduling/ScheduledMessages';
import { Button, EmptyState, Skeleton, Stack, Text } from '@/components/ui';
import { useIsOffline } from '@/hooks/useRecords';
import { useTimeline } from '@/hooks/useTimeline';
import { t } from '@/locales';
import Entries from './Entries';
import styles from './styles';
import Waiting from './Waiting';

/** A thread's messages. It opens at its end, or on the message that was posted at `foundAt`. */
export default function Timeline({ thread, foundAt }) {
  const { messages, hasOlder, loading, opening, loadOlder } = useTimeline(thread.id, foundAt);
  const offline = useIsOffline();

  if (opening) {
    return (
      <Stack pad="lg">
        <Skeleton rows={4} />
      </Stack>
    );
  }
  if (messages.length === 0 && (!hasOlder || offline)) {
    const emptyState = hasOlder
      ? {
          icon: 'cloud-offline-outline',
          tone: 'amber',
          title: t('Waiting for a connection'),
          body: t('Earlier messages need a connection.'),
        }
      : {
          icon: 'chatbubble-ellipses-outline',
          title: t('No messages yet'),
          body: t('Write below to start the conversation.'),
        };
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.content, styles.fills]}>
        <Stack justify="center" style={styles.fills}>
          <EmptyState {...emptyState} />
        </Stack>
        <ScheduledMessages thread={thread} />
      </ScrollView>
    );
  }

  const older = offline ? (
    <Text variant="caption" align="center">
      {t('Earlier messages need a connection.')}
    </Text>
  ) : (
    <Button variant="text" label={t('Earlier messages')} busy={loading} onPress={loadOlder} />
  );
  const foot = (
    <>
      {thread.conversation?.waitingSince && <Waiting conversation={thread.conversation} />}
      <ScheduledMessages thread={thread} />
    </>
  );

  return (
    <Entries
      {...{ messages, thread, foundAt, foot }}
      ListHeaderComponent={hasOlder ? older : null}
      onStartReached={loadOlder}
    />
  );
}

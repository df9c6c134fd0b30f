import { Button, Notice, Text } from '@/components/ui';
import { t } from '@/locales';

/** The state of the search through older messages, which only the server has. */
export default function HistoryStatus({ history: { offline, searching, failed, more, loadMore } }) {
  if (offline) {
    return (
      <Notice tone="amber" icon="cloud-offline-outline">
        {t('While you’re offline, only the messages on this device are searched.')}
      </Notice>
    );
  }
  if (failed) {
    return (
      <Notice tone="amber" action={{ label: t('Try again'), onPress: loadMore }}>
        {t('Older messages could not be searched.')}
      </Notice>
    );
  }
  if (more)
    return <Button variant="text" label={t('Search further back')} busy={searching} onPress={loadMore} />;
  return (
    searching && (
      <Text role="status" variant="detail" align="center">
        {t('Searching older messages…')}
      </Text>
    )
  );
}

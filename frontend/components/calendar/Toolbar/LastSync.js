import { Platform } from 'react-native';
import { useSelector } from 'react-redux';
import { IconButton, Stack, Text } from '@/components/ui';
import { useNow } from '@/contexts/WorkspaceContext';
import { t } from '@/locales';
import { formatWhen } from '@/locales/format';

/** The time of the last sync. A browser has no pull to refresh, so it gets a button. */
export default function LastSync({ onRefresh, refreshing }) {
  const syncedAt = useSelector((state) => state.connection.syncedAt);
  const now = useNow();
  const syncedText = syncedAt && t('Synced {{when}}', { when: formatWhen(syncedAt, now) });
  return (
    <Stack row grow gap="none">
      <Text variant="caption" align="right" lines={2} grow>
        {refreshing ? t('Syncing…') : syncedText}
      </Text>
      {Platform.OS === 'web' && (
        <IconButton
          variant="plain"
          tone="soft"
          icon="refresh"
          label={t('Refresh')}
          disabled={refreshing}
          onPress={onRefresh}
        />
      )}
    </Stack>
  );
}

import { Image } from 'expo-image';
import { View } from 'react-native';
import { Icon, IconButton, ProgressBar, Stack, Text } from '@/components/ui';
import { useServer } from '@/contexts/WorkspaceContext';
import { useIsOffline } from '@/hooks/useRecords';
import { useUploadProgress, useUploadUri } from '@/hooks/useUploads';
import { t } from '@/locales';
import styles from './styles';

/** A file that is on its way, with its progress and a way to stop it. It fills its parent. */
export default function UploadPreview({ upload: { id, name } }) {
  const { uploads } = useServer();
  const offline = useIsOffline();
  const progress = useUploadProgress(id);
  const uri = useUploadUri(id);

  return (
    <View style={styles.fill}>
      {uri && <Image source={{ uri }} cachePolicy="memory" accessibilityLabel="" style={styles.picture} />}
      <Stack gap="xs" pad="sm" justify="end" style={styles.fill}>
        {offline ? (
          <>
            <Icon name="cloud-offline-outline" tone="amber" size={18} />
            <Text variant="tag" tone="amber">
              {t('Waiting for connection')}
            </Text>
          </>
        ) : (
          <>
            <Text variant="tag">{progress === null ? t('Queued') : t('Uploading')}</Text>
            <ProgressBar value={progress} label={t('Uploading {{name}}', { name })} />
          </>
        )}
      </Stack>
      <IconButton
        variant="plain"
        icon="close"
        label={t('Cancel the upload of {{name}}', { name })}
        onPress={() => uploads.discard(id)}
        style={styles.cancel}
      />
    </View>
  );
}

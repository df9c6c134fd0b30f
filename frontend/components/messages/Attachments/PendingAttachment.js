import { View } from 'react-native';
import { IconButton, ProgressBar } from '@/components/ui';
import UploadPreview from '@/components/uploads/UploadPreview';
import { useServer } from '@/contexts/WorkspaceContext';
import { useUploadProgress } from '@/hooks/useUploads';
import { t } from '@/locales';
import { formatFileSize } from '@/locales/format';
import { getContentStyle } from '../labels';
import FileCard from './FileCard';
import styles from './styles';

/** The file of a message that is still in the upload queue. */
export default function PendingAttachment({ message: { upload, content } }) {
  const { id, name, sizeBytes, refusal } = upload;
  const { uploads } = useServer();
  const progress = useUploadProgress(id);

  if (content.type === 'image' && !refusal) {
    return (
      <View style={[styles.list, styles.uploadTile]}>
        <UploadPreview upload={upload} />
      </View>
    );
  }
  const cancelButton = (
    <IconButton
      variant="plain"
      icon="close"
      label={t('Cancel the upload of {{name}}', { name })}
      onPress={() => uploads.discard(id)}
    />
  );
  return (
    <View style={styles.list}>
      <FileCard
        icon={getContentStyle(content.type).icon}
        tone="grey"
        title={name}
        detail={formatFileSize(sizeBytes)}
        action={!refusal && cancelButton}
      >
        {progress !== null && <ProgressBar value={progress} label={t('Uploading {{name}}', { name })} />}
      </FileCard>
    </View>
  );
}

import { Image } from 'expo-image';
import { ScrollView, View } from 'react-native';
import { Icon, Stack, Tappable, Text } from '@/components/ui';
import RefusedUpload from '@/components/uploads/RefusedUpload';
import { useServer } from '@/contexts/WorkspaceContext';
import { useUploadUri } from '@/hooks/useUploads';
import { t } from '@/locales';
import styles from './styles';

function DraftFile({ upload: { id, name, mimeType } }) {
  const { uploads } = useServer();
  const uri = useUploadUri(id);
  const isImage = mimeType?.startsWith('image/');
  return (
    <View style={[styles.fileTile, !isImage && styles.documentTile]}>
      {/* The name stays visible where the image can't be decoded, such as a HEIC in a browser. */}
      <Stack grow pad="sm" justify="between" gap="none">
        <Icon name={isImage ? 'image-outline' : 'document-text'} tone={isImage ? 'blue' : 'pink'} size={22} />
        <Text variant="caption" tone="soft" lines={2}>
          {name}
        </Text>
      </Stack>
      {isImage && uri && (
        <Image source={{ uri }} cachePolicy="memory" accessibilityLabel="" style={styles.fileImage} />
      )}
      <Tappable
        label={t('Remove {{name}}', { name })}
        onPress={() => uploads.discard(id)}
        style={styles.removeTarget}
      >
        <View style={styles.removeBadge}>
          <Icon name="close" size={15} />
        </View>
      </Tappable>
    </View>
  );
}

/** The composer's attached `files`, and those that could not be attached. */
export default function DraftFiles({ files: { attached, refused } }) {
  return (
    <>
      {refused.length > 0 && <RefusedUpload upload={refused[0]} />}
      {attached.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          style={styles.fileTray}
          contentContainerStyle={styles.fileTrayContent}
        >
          {attached.map((upload) => (
            <DraftFile key={upload.id} upload={upload} />
          ))}
        </ScrollView>
      )}
    </>
  );
}

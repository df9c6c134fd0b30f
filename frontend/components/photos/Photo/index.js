import { Image } from 'expo-image';
import { usePhotoUri } from '@/hooks/usePhotos';
import { MOTION } from '@/styles/theme';
import styles from './styles';

/**
 * A photo, blurred until its file is here. `size` is thumb, medium or full. It fills its parent unless given a
 * `style`, and is cropped to do so unless `whole`.
 */
export default function Photo({ photo, size = 'thumb', whole, style = styles.fill }) {
  const uri = usePhotoUri(photo.id, size);
  const fit = whole ? 'contain' : 'cover';
  return (
    <Image
      source={uri ? { uri } : null}
      placeholder={{
        blurhash: photo.blurhash,
        width: 16,
        height: Math.min(64, Math.ceil((16 * photo.height) / photo.width)),
      }}
      contentFit={fit}
      placeholderContentFit={fit}
      recyclingKey={photo.id}
      // A copy in expo-image's own disk cache would outlast signing out.
      cachePolicy="memory"
      transition={MOTION.quick}
      draggable={false}
      // In a browser, expo-image applies `alt` only to the placeholder.
      accessibilityLabel={photo.caption ?? ''}
      style={style}
    />
  );
}

import { Image } from 'expo-image';
import { useState } from 'react';
import { usePhotoUri } from '@/hooks/usePhotos';
import { MOTION } from '@/styles/theme';
import styles from './styles';

const PLACEHOLDER_WIDTH = 16;
const MAX_PLACEHOLDER_HEIGHT = 64;

const getPlaceholder = ({ blurhash, width, height }) => ({
  blurhash,
  width: PLACEHOLDER_WIDTH,
  height: Math.min(MAX_PLACEHOLDER_HEIGHT, Math.ceil((PLACEHOLDER_WIDTH * height) / width)),
});

/**
 * A photo, blurred until its file has loaded. `size` is thumb, medium or full. It fills its parent unless given a
 * `style`, and `contentFit` is expo-image's.
 */
export default function Photo({ photo, size = 'thumb', contentFit = 'cover', style = styles.fill }) {
  const uri = usePhotoUri(photo.id, size);
  // A file that is already loaded on mount needs no blurhash decoding.
  const [preloadedId] = useState(uri && photo.id);
  const wasLoaded = preloadedId === photo.id;
  return (
    <Image
      source={uri ? { uri } : null}
      placeholder={wasLoaded ? null : getPlaceholder(photo)}
      contentFit={contentFit}
      placeholderContentFit={contentFit}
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

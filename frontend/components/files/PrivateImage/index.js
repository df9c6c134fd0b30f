import { Image } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon } from '@/components/ui';
import { useIsOffline } from '@/hooks/useRecords';
import { t } from '@/locales';
import { COLORS } from '@/styles/theme';
import styles from './styles';
import { useImageSource } from './useImageSource';

function AuthorisedImage({ path, blurhash, contentFit, alt, fallback }) {
  const { source, hasFailed, isRetry, handleError } = useImageSource(path);
  const [isLoaded, setIsLoaded] = useState(false);
  if (hasFailed)
    return fallback ?? <Icon name="cloud-offline-outline" tone="muted" label={t('Not loaded')} />;
  return (
    <>
      <Image
        key={isRetry}
        source={source}
        placeholder={blurhash ? { blurhash } : undefined}
        contentFit={contentFit}
        placeholderContentFit={contentFit}
        cachePolicy="memory"
        draggable={false}
        // In a browser, expo-image applies `alt` only to the placeholder.
        accessibilityLabel={alt}
        onLoad={() => setIsLoaded(true)}
        onError={handleError}
        style={styles.fill}
      />
      {!isLoaded && <ActivityIndicator aria-label={t('Loading')} color={COLORS.muted} />}
    </>
  );
}

/**
 * A document's or attachment's image, or the page `pageNumber` of its PDF, held in memory only. `size` is thumb,
 * medium or full. It fills its parent unless given a `style`. `fallback` replaces it when loading fails.
 */
export default function PrivateImage({
  file,
  size = 'thumb',
  pageNumber,
  contentFit = 'cover',
  alt = file.fileName,
  fallback,
  style = styles.fill,
}) {
  const isOffline = useIsOffline();
  const path = pageNumber ? `/media/${file.id}/pages/${pageNumber}` : `/media/${file.id}?size=${size}`;
  // Reconnecting remounts the image, which retries a failed load.
  const [connection, setConnection] = useState({ isOffline, count: 0 });
  if (connection.isOffline !== isOffline)
    setConnection({ isOffline, count: connection.count + (isOffline ? 0 : 1) });

  return (
    <View style={[styles.frame, style]}>
      <AuthorisedImage
        key={`${path} ${connection.count}`}
        blurhash={contentFit === 'cover' ? file.blurhash : undefined}
        {...{ path, contentFit, alt, fallback }}
      />
    </View>
  );
}

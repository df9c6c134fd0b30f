import { useState } from 'react';
import { View } from 'react-native';
import { Icon, Pill, Tappable, Text } from '@/components/ui';
import UploadPreview from '@/components/uploads/UploadPreview';
import { useWide } from '@/hooks/useWide';
import { t } from '@/locales';
import { LAYOUT } from '@/styles/theme';
import Photo from '../Photo';
import { getPhotoLabel } from '../labels';
import styles from './styles';

const COLLAPSED_ROW_COUNT = 2;

function PhotoTile({ photo, index, onPress }) {
  return (
    <Tappable label={getPhotoLabel(photo, index)} onPress={onPress} style={styles.tile}>
      <Photo photo={photo} />
      {index === 0 && photo.album === 'gallery' && <Pill onPhoto label={t('Cover')} style={styles.cover} />}
      {photo.refusal && <Pill onPhoto tone="red" label={t('Not saved')} style={styles.refusal} />}
    </Tappable>
  );
}

function MoreTile({ photo, count, onPress }) {
  return (
    <Tappable label={t('Show {{count}} more photos', { count })} onPress={onPress} style={styles.tile}>
      <Photo photo={photo} style={styles.dimmed} />
      <Text variant="subheading">{`+${count}`}</Text>
    </Tappable>
  );
}

/** Thumbnails, then pending `uploads`, then the tile of `addAction`. A long album starts collapsed. */
export default function PhotoGrid({ photos = [], uploads, addAction, onOpen }) {
  const columnCount = useWide(LAYOUT.threePanesFrom) ? 4 : 3;
  const [isExpanded, setIsExpanded] = useState(false);
  // A collapsed grid would hide each new photo as its upload finishes.
  if (uploads.length > 0 && !isExpanded) setIsExpanded(true);

  const slotCount = columnCount * COLLAPSED_ROW_COUNT - (addAction ? 1 : 0);
  const visiblePhotos = isExpanded || photos.length <= slotCount ? photos : photos.slice(0, slotCount - 1);
  const hiddenPhotos = photos.slice(visiblePhotos.length);
  const cellStyle = [styles.cell, columnCount === 4 ? styles.quarter : styles.third];

  return (
    <View style={styles.grid}>
      {visiblePhotos.map((photo, index) => (
        <View key={photo.id} style={cellStyle}>
          <PhotoTile photo={photo} index={index} onPress={() => onOpen(photo.id)} />
        </View>
      ))}
      {hiddenPhotos.length > 0 && (
        <View style={cellStyle}>
          <MoreTile photo={hiddenPhotos[0]} count={hiddenPhotos.length} onPress={() => setIsExpanded(true)} />
        </View>
      )}
      {uploads.map((upload) => (
        <View key={upload.id} style={cellStyle}>
          <View style={styles.tile}>
            <UploadPreview upload={upload} />
          </View>
        </View>
      ))}
      {addAction && (
        <View style={cellStyle}>
          <Tappable highlight {...addAction} style={[styles.tile, styles.add]}>
            <Icon name="camera-outline" tone="emerald" size={26} />
          </Tappable>
        </View>
      )}
    </View>
  );
}

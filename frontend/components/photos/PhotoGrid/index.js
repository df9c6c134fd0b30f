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

const FOLDED_ROWS = 2;

function PhotoTile({ photo, index, onPress }) {
  return (
    <Tappable label={getPhotoLabel(photo, index)} onPress={onPress} style={styles.tile}>
      <Photo photo={photo} />
      {index === 0 && photo.album === 'gallery' && <Pill onPhoto label={t('Cover')} style={styles.cover} />}
      {photo.refusal && <Pill onPhoto tone="red" label={t('Not saved')} style={styles.trouble} />}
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

/** Thumbnails, then `uploads` on their way, then the `add` action's tile. A long album starts folded. */
export default function PhotoGrid({ photos = [], uploads, add, onOpen }) {
  const columns = useWide(LAYOUT.threePanesFrom) ? 4 : 3;
  const [unfolded, setUnfolded] = useState(false);
  // Or a new photo would vanish behind the fold as it arrives.
  if (uploads.length > 0 && !unfolded) setUnfolded(true);

  const places = columns * FOLDED_ROWS - (add ? 1 : 0);
  const shown = unfolded || photos.length <= places ? photos : photos.slice(0, places - 1);
  const folded = photos.slice(shown.length);
  const cell = (key, tile) => (
    <View key={key} style={[styles.cell, columns === 4 ? styles.quarter : styles.third]}>
      {tile}
    </View>
  );

  return (
    <View style={styles.grid}>
      {shown.map((photo, index) =>
        cell(photo.id, <PhotoTile photo={photo} index={index} onPress={() => onOpen(photo.id)} />),
      )}
      {folded.length > 0 &&
        cell('more', <MoreTile photo={folded[0]} count={folded.length} onPress={() => setUnfolded(true)} />)}
      {uploads.map((upload) =>
        cell(
          upload.id,
          <View style={styles.tile}>
            <UploadPreview upload={upload} />
          </View>,
        ),
      )}
      {add &&
        cell(
          'add',
          <Tappable highlight {...add} style={[styles.tile, styles.add]}>
            <Icon name="camera-outline" tone="emerald" size={26} />
          </Tappable>,
        )}
    </View>
  );
}

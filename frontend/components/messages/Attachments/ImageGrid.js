import { View } from 'react-native';
import PrivateImage from '@/components/files/PrivateImage';
import { Tappable } from '@/components/ui';
import { t } from '@/locales';
import styles from './styles';

const MIN_ASPECT_RATIO = 0.9;
const MAX_ASPECT_RATIO = 2;

const getAspectRatio = ({ width, height }) =>
  Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, width / height));

/** Photos in two columns. Of an odd number, the first spans both. */
export default function ImageGrid({ images, onOpen }) {
  return (
    <View style={styles.grid}>
      {images.map((image, index) => {
        const isFullWidth = index === 0 && images.length % 2 === 1;
        return (
          <Tappable
            key={image.id}
            label={t('Open {{name}}', { name: image.fileName })}
            onPress={() => onOpen(image.id)}
            style={isFullWidth ? [styles.fullTile, { aspectRatio: getAspectRatio(image) }] : styles.halfTile}
          >
            <PrivateImage file={image} size={isFullWidth ? 'medium' : 'thumb'} />
          </Tappable>
        );
      })}
    </View>
  );
}

import { View } from 'react-native';
import { useAlbum } from '@/hooks/usePhotos';
import Photo from '../Photo';
import EmptyRoom from './EmptyRoom';
import styles from './styles';

/** An apartment's first photo, or a drawing in its colour. A `style` replaces its shape, and children lie on top. */
export default function CoverPhoto({ apartment, size = 'medium', style = styles.shape, children }) {
  const [cover] = useAlbum(apartment.id, 'gallery');
  return (
    <View style={[styles.frame, style]}>
      <View aria-hidden style={styles.fill}>
        {cover ? <Photo photo={cover} size={size} /> : <EmptyRoom colour={apartment.color} />}
      </View>
      {children}
    </View>
  );
}

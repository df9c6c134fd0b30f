import { useRef, useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Pill } from '@/components/ui';
import { useAlbum } from '@/hooks/usePhotos';
import { t } from '@/locales';
import Arrows from '../Arrows';
import { useArrows } from '../Arrows/useArrows';
import CoverPhoto from '../CoverPhoto';
import Photo from '../Photo';
import PhotoViewer from '../PhotoViewer';
import styles from './styles';

/** An apartment's gallery to swipe through. A `style` replaces its shape. */
export default function CoverGallery({ apartment, style = styles.shape }) {
  const gallery = useAlbum(apartment.id, 'gallery');
  const { needsArrows, onPointerMove } = useArrows();
  const pages = useRef(null);
  const [width, setWidth] = useState(0);
  const [page, setPage] = useState(0);
  const [viewedId, setViewedId] = useState(null);
  if (gallery.length === 0) {
    if (viewedId) setViewedId(null);
    return <CoverPhoto apartment={apartment} style={style} />;
  }

  const index = Math.max(0, Math.min(page, gallery.length - 1));
  const { caption } = gallery[index];
  return (
    <View
      style={[styles.frame, style]}
      // A screen that lies under another has no width in a browser, and would lose its place.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      onPointerMove={onPointerMove}
    >
      <ScrollView
        ref={pages}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setPage(Math.round(nativeEvent.contentOffset.x / width) || 0)}
        style={styles.pages}
      >
        {gallery.map((photo, place) => (
          // Keyed by place: a browser would scroll after a page that moved.
          <Pressable
            key={place}
            role="button"
            aria-label={t('View full screen')}
            aria-hidden={place !== index}
            tabIndex={place === index ? 0 : -1}
            onPress={() => setViewedId(photo.id)}
            style={[styles.page, { width }]}
          >
            {Math.abs(place - index) <= 1 && (
              <Photo photo={photo} size={place === index ? 'medium' : 'thumb'} />
            )}
          </Pressable>
        ))}
      </ScrollView>
      <View style={styles.foot}>
        {!!caption && <Pill onPhoto label={caption} style={styles.caption} />}
        <Pill onPhoto label={`${index + 1} / ${gallery.length}`} />
      </View>
      {needsArrows && (
        <Arrows
          index={index}
          count={gallery.length}
          onShow={(place) => pages.current.scrollTo({ x: place * width })}
        />
      )}
      {viewedId && <PhotoViewer photos={gallery} startId={viewedId} onClose={() => setViewedId(null)} />}
    </View>
  );
}

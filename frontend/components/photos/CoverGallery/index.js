import { useDeferredValue, useRef, useState } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { Pill } from '@/components/ui';
import { useAlbum } from '@/hooks/usePhotos';
import { t } from '@/locales';
import Arrows from '../Arrows';
import { useArrows } from '../Arrows/useArrows';
import CoverPhoto from '../CoverPhoto';
import Photo from '../Photo';
import PhotoViewer from '../PhotoViewer';
import styles from './styles';

/** An apartment's gallery as swipeable pages. `style` sets its size. */
export default function CoverGallery({ apartment, style }) {
  const gallery = useAlbum(apartment.id, 'gallery');
  const { needsArrows, onPointerMove } = useArrows();
  const pages = useRef(null);
  // Exact on a phone, where the first layout then needs no second render.
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [page, setPage] = useState(0);
  const [viewedId, setViewedId] = useState(null);
  const hasPainted = useDeferredValue(true, false);
  if (gallery.length === 0) {
    if (viewedId) setViewedId(null);
    return <CoverPhoto apartment={apartment} style={style} />;
  }

  const index = Math.max(0, Math.min(page, gallery.length - 1));
  const { caption } = gallery[index];
  return (
    <View
      style={[styles.frame, style]}
      // In a browser a covered screen has a width of 0, which would reset the scroll offset.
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
        {/* Keyed by index: a browser would scroll after a page that moved. */}
        {gallery.map((photo, pageIndex) =>
          Math.abs(pageIndex - index) > 1 ? (
            <View key={pageIndex} style={{ width }} />
          ) : (
            <Pressable
              key={pageIndex}
              role="button"
              aria-label={t('View full screen')}
              aria-hidden={pageIndex !== index}
              tabIndex={pageIndex === index ? 0 : -1}
              onPress={() => setViewedId(photo.id)}
              style={[styles.page, { width }]}
            >
              {(pageIndex === index || hasPainted) && (
                <Photo photo={photo} size={pageIndex === index ? 'medium' : 'thumb'} />
              )}
            </Pressable>
          ),
        )}
      </ScrollView>
      <View style={styles.footer}>
        {!!caption && <Pill onPhoto label={caption} style={styles.caption} />}
        <Pill onPhoto label={`${index + 1} / ${gallery.length}`} />
      </View>
      {needsArrows && (
        <Arrows
          index={index}
          count={gallery.length}
          onShow={(pageIndex) => pages.current.scrollTo({ x: pageIndex * width })}
        />
      )}
      {viewedId && <PhotoViewer photos={gallery} startId={viewedId} onClose={() => setViewedId(null)} />}
    </View>
  );
}

import { useState } from 'react';
import { ScrollView } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { GALLERY_LIMIT } from '#domain/rules/gallery.js';
import Missing from '@/components/navigation/Missing';
import ArrangeRow from '@/components/photos/ArrangeRow';
import CaptionSheet from '@/components/photos/CaptionSheet';
import PhotoGrid from '@/components/photos/PhotoGrid';
import PhotoMenu from '@/components/photos/PhotoMenu';
import PhotoViewer from '@/components/photos/PhotoViewer';
import { useAddPhotos } from '@/components/photos/useAddPhotos';
import { usePhotoWrites } from '@/components/photos/usePhotoWrites';
import SyncNotice from '@/components/sync/SyncNotice';
import { EmptyState, Header, IconButton, Screen, Stack, Text } from '@/components/ui';
import DropZone from '@/components/uploads/DropZone';
import RefusedUpload from '@/components/uploads/RefusedUpload';
import { useBack } from '@/hooks/useOpen';
import { useRecord } from '@/hooks/useRecords';
import { t } from '@/locales';
import { dotted } from '@/locales/format';
import styles from '@/styles/host/photos.styles';
import { SPACE } from '@/styles/theme';

const LIFTED = { opacity: 1 };

export default function PhotosScreen({ route: { params } }) {
  const back = useBack();
  const insets = useSafeAreaInsets();
  const apartment = useRecord('apartments', params.id);
  const { photos, waiting, refused, room, add, title, choose, sheet } = useAddPhotos(params.id, 'gallery');
  const { move } = usePhotoWrites(photos);
  const [viewedId, setViewedId] = useState(null);
  const [menuId, setMenuId] = useState(null);
  const [captioned, setCaptioned] = useState(null);
  const [hasDragged, setHasDragged] = useState(false);
  const onDragStart = () => {
    'worklet';
    scheduleOnRN(setHasDragged, true);
  };
  // Leaves sideways swipes to the navigator, for going back.
  const [dragGesture] = useState(() => Gesture.Pan().activeOffsetX([-20, 20]).activeOffsetY([0, 0]));
  if (!apartment) return <Missing title={t('Photos')} />;

  const isEmpty = photos.length + waiting.length === 0;
  const header = (
    <Header
      title={t('Photos')}
      subtitle={dotted(
        t('{{number}} of {{total}}', { number: photos.length, total: GALLERY_LIMIT }),
        apartment.name,
      )}
      onBack={back}
      actions={!isEmpty && room > 0 && <IconButton icon="add" label={title} onPress={choose} />}
    />
  );
  const notices = (
    <Stack pad="lg" style={styles.notices}>
      <SyncNotice />
      {refused.map((upload) => (
        <RefusedUpload key={upload.id} upload={upload} />
      ))}
      {waiting.length > 0 && <PhotoGrid uploads={waiting} />}
      {photos.length > 1 && (
        <Text variant="detail">{t('Drag a handle to change the order that guests see.')}</Text>
      )}
      {isEmpty && (
        <EmptyState
          icon="images-outline"
          title={t('No photos yet')}
          body={t('Show each room in daylight. The first photo becomes the cover.')}
          action={{ label: title, icon: 'camera-outline', onPress: choose }}
        />
      )}
    </Stack>
  );

  return (
    <Screen scroll={false} header={header}>
      <DropZone label={title} onFiles={add} style={styles.fill}>
        {/* Outside the list: a browser doesn't re-measure rows that a header shifts, and drags use their offsets. */}
        <ScrollView style={!isEmpty && styles.noticeArea}>{notices}</ScrollView>
        <ReorderableList
          role="list"
          data={photos}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <ArrangeRow
              photo={item}
              index={index}
              onView={setViewedId}
              onCaption={setCaptioned}
              onMenu={setMenuId}
            />
          )}
          onReorder={({ from, to }) => move(from, to)}
          panGesture={dragGesture}
          cellAnimations={LIFTED}
          shouldUpdateActiveItem
          onDragStart={onDragStart}
          // Each row that is drawn fetches its thumbnail, but a dragged one must stay drawn however far it goes.
          initialNumToRender={5}
          windowSize={hasDragged ? GALLERY_LIMIT : 2}
          contentContainerStyle={{ paddingBottom: insets.bottom + SPACE.xl }}
        />
      </DropZone>
      {sheet}
      <PhotoMenu photos={photos} id={menuId} onClose={() => setMenuId(null)} />
      {captioned && <CaptionSheet photo={captioned} onClose={() => setCaptioned(null)} />}
      {viewedId && <PhotoViewer photos={photos} startId={viewedId} onClose={() => setViewedId(null)} />}
    </Screen>
  );
}

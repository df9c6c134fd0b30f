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
import { useApartmentPhotos } from '@/components/photos/useApartmentPhotos';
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

// By default the list makes the dragged row translucent.
const DRAGGED_ROW_STYLE = { opacity: 1 };

export default function PhotosScreen({ route: { params } }) {
  const back = useBack();
  const insets = useSafeAreaInsets();
  const apartment = useRecord('apartments', params.id);
  const gallery = useApartmentPhotos(params.id, 'gallery');
  const { photos, pendingUploads, refusedUploads, addLabel, openPicker } = gallery;
  const { movePhoto } = usePhotoWrites(photos);
  const [viewedId, setViewedId] = useState(null);
  const [menuId, setMenuId] = useState(null);
  const [editedPhoto, setEditedPhoto] = useState(null);
  const [hasDragged, setHasDragged] = useState(false);
  const onDragStart = () => {
    'worklet';
    scheduleOnRN(setHasDragged, true);
  };
  // Leaves sideways swipes to the navigator, for going back.
  const [dragGesture] = useState(() => Gesture.Pan().activeOffsetX([-20, 20]).activeOffsetY([0, 0]));
  if (!apartment) return <Missing title={t('Photos')} />;

  const isEmpty = gallery.photoCount === 0;
  const header = (
    <Header
      title={t('Photos')}
      subtitle={dotted(
        t('{{number}} of {{total}}', { number: photos.length, total: GALLERY_LIMIT }),
        apartment.name,
      )}
      onBack={back}
      actions={!isEmpty && !gallery.isFull && <IconButton icon="add" label={addLabel} onPress={openPicker} />}
    />
  );
  const notices = (
    <Stack pad="lg" style={styles.notices}>
      <SyncNotice />
      {refusedUploads.map((upload) => (
        <RefusedUpload key={upload.id} upload={upload} />
      ))}
      {pendingUploads.length > 0 && <PhotoGrid uploads={pendingUploads} />}
      {photos.length > 1 && (
        <Text variant="detail">{t('Drag a handle to change the order that guests see.')}</Text>
      )}
      {isEmpty && (
        <EmptyState
          icon="images-outline"
          title={t('No photos yet')}
          body={t('Show each room in daylight. The first photo becomes the cover.')}
          action={{ label: addLabel, icon: 'camera-outline', onPress: openPicker }}
        />
      )}
    </Stack>
  );

  return (
    <Screen scroll={false} header={header}>
      <DropZone label={addLabel} onFiles={gallery.addFiles} style={styles.fill}>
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
              onCaption={setEditedPhoto}
              onMenu={setMenuId}
            />
          )}
          onReorder={({ from, to }) => movePhoto(from, to)}
          panGesture={dragGesture}
          cellAnimations={DRAGGED_ROW_STYLE}
          shouldUpdateActiveItem
          onDragStart={onDragStart}
          // Each mounted row fetches its thumbnail, but a dragged row must stay mounted at any distance.
          initialNumToRender={5}
          windowSize={hasDragged ? GALLERY_LIMIT : 2}
          contentContainerStyle={{ paddingBottom: insets.bottom + SPACE.xl }}
        />
      </DropZone>
      {gallery.pickerSheet}
      <PhotoMenu photos={photos} id={menuId} onClose={() => setMenuId(null)} />
      {editedPhoto && <CaptionSheet photo={editedPhoto} onClose={() => setEditedPhoto(null)} />}
      {viewedId && <PhotoViewer photos={photos} startId={viewedId} onClose={() => setViewedId(null)} />}
    </Screen>
  );
}

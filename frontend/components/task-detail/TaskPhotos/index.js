import { useState } from 'react';
import { TASK_PHOTO_LIMIT } from '#domain/rules/gallery.js';
import PhotoGrid from '@/components/photos/PhotoGrid';
import PhotoViewer from '@/components/photos/PhotoViewer';
import { Row, RowGroup, Section } from '@/components/ui';
import DropZone from '@/components/uploads/DropZone';
import RefusedUpload from '@/components/uploads/RefusedUpload';
import { t } from '@/locales';
import { useTaskPhotos } from '../useTaskPhotos';
import { useCanWorkOn } from '../useTaskWrites';

export default function TaskPhotos({ task }) {
  const { photos, pendingUploads, refusedUploads, photoCount, addFiles, openPicker, pickerSheet } =
    useTaskPhotos(task.id);
  const canAdd = useCanWorkOn(task);
  const [viewedId, setViewedId] = useState(null);
  if (!canAdd && photoCount === 0) return null;

  const addAction = { label: t('Add photos'), onPress: openPicker };
  const countedTitle = t('Photos · {{number}} of {{limit}}', { number: photoCount, limit: TASK_PHOTO_LIMIT });
  const section = (
    <Section title={photoCount > 0 ? countedTitle : t('Photos')}>
      {photoCount > 0 ? (
        <PhotoGrid
          photos={photos}
          uploads={pendingUploads}
          add={canAdd && photoCount < TASK_PHOTO_LIMIT && addAction}
          onOpen={setViewedId}
        />
      ) : (
        <RowGroup>
          <Row
            icon="camera-outline"
            title={addAction.label}
            detail={t('Proof of the work, or of any damage')}
            {...addAction}
          />
        </RowGroup>
      )}
      {refusedUploads.map((upload) => (
        <RefusedUpload key={upload.id} upload={upload} />
      ))}
    </Section>
  );
  return (
    <>
      {canAdd ? (
        <DropZone label={addAction.label} onFiles={addFiles}>
          {section}
        </DropZone>
      ) : (
        section
      )}
      {pickerSheet}
      {viewedId && <PhotoViewer photos={photos} startId={viewedId} onClose={() => setViewedId(null)} />}
    </>
  );
}

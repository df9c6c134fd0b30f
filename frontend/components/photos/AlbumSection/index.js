import { useState } from 'react';
import { Icon, Row, RowGroup, Section } from '@/components/ui';
import DropZone from '@/components/uploads/DropZone';
import RefusedUpload from '@/components/uploads/RefusedUpload';
import PhotoGrid from '../PhotoGrid';
import PhotoViewer from '../PhotoViewer';

/** An `album` from `usePhotoUploads` as a grid. While it is empty, `prompt` holds the props of the row that adds to it. */
export default function AlbumSection({ album, canAdd, prompt, title, action }) {
  const { photos, pendingUploads, refusedUploads, photoCount, isFull, addLabel } = album;
  const [viewedId, setViewedId] = useState(null);
  if (!canAdd && photoCount === 0) return null;

  const addAction = { label: addLabel, onPress: album.openPicker };
  const section = (
    <Section title={title} action={action}>
      {photoCount > 0 ? (
        <PhotoGrid
          photos={photos}
          uploads={pendingUploads}
          addAction={canAdd && !isFull && addAction}
          onOpen={setViewedId}
        />
      ) : (
        <RowGroup>
          <Row
            title={addLabel}
            lines={3}
            chevron={false}
            trailing={<Icon name="add" tone="emerald" />}
            {...prompt}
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
        <DropZone label={addLabel} onFiles={album.addFiles}>
          {section}
        </DropZone>
      ) : (
        section
      )}
      {album.pickerSheet}
      {viewedId && <PhotoViewer photos={photos} startId={viewedId} onClose={() => setViewedId(null)} />}
    </>
  );
}

import { useState } from 'react';
import { GALLERY_LIMIT } from '#domain/rules/gallery.js';
import { Icon, Row, RowGroup, Section } from '@/components/ui';
import DropZone from '@/components/uploads/DropZone';
import RefusedUpload from '@/components/uploads/RefusedUpload';
import { useOpen } from '@/hooks/useOpen';
import { usePhotos } from '@/hooks/usePhotos';
import { useRights } from '@/hooks/useRecords';
import { t } from '@/locales';
import PhotoGrid from '../PhotoGrid';
import PhotoViewer from '../PhotoViewer';
import { useAddPhotos } from '../useAddPhotos';

function Album({ apartment, album, mayAdd, prompt, ...section }) {
  const { photos, waiting, refused, room, add, title, choose, sheet } = useAddPhotos(apartment.id, album);
  const [viewedId, setViewedId] = useState(null);
  const isEmpty = photos.length + waiting.length === 0;

  const content = (mayAdd || !isEmpty) && (
    <Section {...section}>
      {isEmpty ? (
        <RowGroup>
          <Row
            {...prompt}
            title={title}
            label={title}
            chevron={false}
            trailing={<Icon name="add" tone="emerald" />}
            onPress={choose}
          />
        </RowGroup>
      ) : (
        <PhotoGrid
          photos={photos}
          uploads={waiting}
          add={mayAdd && room > 0 && { label: title, onPress: choose }}
          onOpen={setViewedId}
        />
      )}
      {refused.map((upload) => (
        <RefusedUpload key={upload.id} upload={upload} />
      ))}
    </Section>
  );
  return (
    <>
      {mayAdd ? (
        <DropZone label={title} onFiles={add}>
          {content}
        </DropZone>
      ) : (
        content
      )}
      {sheet}
      {viewedId && <PhotoViewer photos={photos} startId={viewedId} onClose={() => setViewedId(null)} />}
    </>
  );
}

/** An apartment's gallery, which hosts keep, and its team photos, which anyone on the team adds to. */
export default function PhotoSection({ apartment }) {
  const { host } = useRights();
  const open = useOpen();
  const { gallery, team } = usePhotos(apartment.id);
  const arrange = { label: t('Arrange'), onPress: () => open('photos', { id: apartment.id }) };
  const counted = host && gallery.length > 0;
  return (
    <>
      <Album
        apartment={apartment}
        album="gallery"
        mayAdd={host}
        title={
          counted
            ? t('Photos · {{number}} of {{limit}}', { number: gallery.length, limit: GALLERY_LIMIT })
            : t('Photos')
        }
        action={counted ? arrange : undefined}
        prompt={{ icon: 'camera-outline', detail: t('The first one becomes the cover') }}
      />
      <Album
        apartment={apartment}
        album="team"
        mayAdd
        title={team.length > 0 ? t('Team photos · hidden from guests') : t('Team photos')}
        prompt={{
          icon: 'people-outline',
          tone: 'violet',
          detail: t('The fuse box, the linen shelf. Guests never see these.'),
        }}
      />
    </>
  );
}

import { GALLERY_LIMIT } from '#domain/rules/gallery.js';
import { useOpen } from '@/hooks/useOpen';
import { useRights } from '@/hooks/useRecords';
import { t } from '@/locales';
import AlbumSection from '../AlbumSection';
import { formatAlbumTitle } from '../labels';
import { useApartmentPhotos } from '../useApartmentPhotos';

/** An apartment's gallery, which hosts edit, and its team photos, which any member adds to. */
export default function PhotoSection({ apartment }) {
  const { host } = useRights();
  const open = useOpen();
  const gallery = useApartmentPhotos(apartment.id, 'gallery');
  const teamAlbum = useApartmentPhotos(apartment.id, 'team');
  const arrangeAction = { label: t('Arrange'), onPress: () => open('photos', { id: apartment.id }) };
  return (
    <>
      <AlbumSection
        album={gallery}
        canAdd={host}
        title={host ? formatAlbumTitle(gallery.photos.length, GALLERY_LIMIT) : t('Photos')}
        action={host && gallery.photos.length > 0 ? arrangeAction : undefined}
        prompt={{ icon: 'camera-outline', detail: t('The first one becomes the cover') }}
      />
      <AlbumSection
        album={teamAlbum}
        canAdd
        title={teamAlbum.photos.length > 0 ? t('Team photos · hidden from guests') : t('Team photos')}
        prompt={{
          icon: 'people-outline',
          tone: 'violet',
          detail: t('The fuse box, the linen shelf. Guests never see these.'),
        }}
      />
    </>
  );
}

import { GALLERY_LIMIT, TEAM_PHOTO_LIMIT } from '#domain/rules/gallery.js';
import { useAlbum } from '@/hooks/usePhotos';
import { t } from '@/locales';
import { usePhotoUploads } from './usePhotoUploads';

/** `usePhotoUploads` for an apartment's `album`: 'gallery' or 'team'. */
export function useApartmentPhotos(apartmentId, album) {
  const isGallery = album === 'gallery';
  const limit = isGallery ? GALLERY_LIMIT : TEAM_PHOTO_LIMIT;
  return usePhotoUploads({
    photos: useAlbum(apartmentId, album),
    parentFields: { apartmentId, album },
    addLabel: isGallery ? t('Add photos') : t('Add team photos'),
    limit,
    formatExcess: (count) =>
      t('An apartment holds at most {{limit}} photos, so {{count}} were left out.', {
        limit,
        count,
        defaultValue_one: 'An apartment holds at most {{limit}} photos, so 1 was left out.',
      }),
  });
}

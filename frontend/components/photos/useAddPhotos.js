import { IMAGE_TYPES } from '#domain/rules/files.js';
import { GALLERY_LIMIT } from '#domain/rules/gallery.js';
import { useFilePicker } from '@/components/uploads/useFilePicker';
import { useToast } from '@/contexts/FeedbackContext';
import { useAlbum } from '@/hooks/usePhotos';
import { useUploads } from '@/hooks/useUploads';
import { t } from '@/locales';

/** An album with all that adding to it takes: its uploads, the `room` left, `add(files)`, and a picker. */
export function useAddPhotos(apartmentId, album) {
  const toast = useToast();
  const photos = useAlbum(apartmentId, album);
  const uploads = useUploads('photos', { kind: 'photo', apartmentId, album });
  // For a moment a file is both a photo and an upload.
  const waiting = uploads.waiting.filter((upload) => !photos.some(({ id }) => id === upload.id));
  const room = album === 'gallery' ? Math.max(0, GALLERY_LIMIT - photos.length - waiting.length) : Infinity;

  function add(files) {
    uploads.add(files.slice(0, room));
    if (files.length <= room) return;
    const leftOut = t('An apartment holds at most {{limit}} photos, so {{count}} were left out.', {
      limit: GALLERY_LIMIT,
      count: files.length - room,
      defaultValue_one: 'An apartment holds at most {{limit}} photos, so 1 was left out.',
    });
    toast(leftOut, { tone: 'red' });
  }

  const title = album === 'gallery' ? t('Add photos') : t('Add team photos');
  const picker = useFilePicker({ title, types: IMAGE_TYPES, onFiles: add });
  return { photos, waiting, refused: uploads.refused, room, add, title, ...picker };
}

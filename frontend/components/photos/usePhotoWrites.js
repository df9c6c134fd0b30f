import { moved } from '#domain/rules/gallery.js';
import { useToast } from '@/contexts/FeedbackContext';
import { useWrites } from '@/contexts/WorkspaceContext';
import { t } from '@/locales';

export function usePhotoWrites() {
  const writes = useWrites();
  const toast = useToast();
  return {
    move(gallery, from, to) {
      const ids = gallery.map(({ id }) => id);
      writes.act('photos', ids[from], 'arrange', { ids: moved(ids, from, to) });
    },

    /** Puts a photo in another album, says so, and offers Undo. */
    putIn(photo, album, doneText) {
      writes.edit('photos', photo.id, { album });
      const undo = () => writes.edit('photos', photo.id, { album: photo.album });
      toast(doneText, { action: { label: t('Undo'), onPress: undo } });
    },
  };
}

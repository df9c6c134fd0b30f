import { moveItem } from '#domain/rules/gallery.js';
import { useToast } from '@/contexts/FeedbackContext';
import { useWrites } from '@/contexts/WorkspaceContext';
import { t } from '@/locales';

/** The writes to one album, whose `photos` are given in order. */
export function usePhotoWrites(photos) {
  const writes = useWrites();
  const toast = useToast();
  const ids = photos.map(({ id }) => id);
  const saveOrder = (id, order) =>
    writes.act('photos', id, 'arrange', { ids: order }, { changesOthers: true });

  return {
    movePhoto: (fromIndex, toIndex) => saveOrder(ids[fromIndex], moveItem(ids, fromIndex, toIndex)),

    /** Appends a photo to `album`, and shows `doneText` with Undo. */
    moveToAlbum({ id, album: previousAlbum }, album, doneText) {
      writes.edit('photos', id, { album }, { shown: { order: Number.MAX_SAFE_INTEGER } });
      function undoMove() {
        writes.edit('photos', id, { album: previousAlbum });
        if (previousAlbum === 'gallery') saveOrder(id, ids);
      }
      toast(doneText, { action: { label: t('Undo'), onPress: undoMove } });
    },
  };
}

import { moveItem } from '#domain/rules/gallery.js';
import { useToast } from '@/contexts/FeedbackContext';
import { useWrites } from '@/contexts/WorkspaceContext';
import { t } from '@/locales';

/** The changes that can be made to one album, whose `photos` are given in order. */
export function usePhotoWrites(photos) {
  const writes = useWrites();
  const toast = useToast();
  const ids = photos.map(({ id }) => id);
  const arrange = (id, order) => writes.act('photos', id, 'arrange', { ids: order }, { changesOthers: true });

  return {
    move: (from, to) => arrange(ids[from], moveItem(ids, from, to)),

    /** Puts a photo at the end of another album, says so, and offers Undo. */
    putIn({ id, album: before }, album, doneText) {
      writes.edit('photos', id, { album }, { shown: { order: Number.MAX_SAFE_INTEGER } });
      function undo() {
        writes.edit('photos', id, { album: before });
        if (before === 'gallery') arrange(id, ids);
      }
      toast(doneText, { action: { label: t('Undo'), onPress: undo } });
    },
  };
}

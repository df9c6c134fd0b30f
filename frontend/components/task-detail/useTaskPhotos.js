import { TASK_PHOTO_LIMIT } from '#domain/rules/gallery.js';
import { ascending } from '#domain/rules/order.js';
import { usePhotoUploads } from '@/components/photos/usePhotoUploads';
import { useRecordsBy } from '@/hooks/useRecords';
import { t } from '@/locales';

const formatExcess = (count) =>
  t('A task holds at most {{limit}} photos, so {{count}} were left out.', {
    limit: TASK_PHOTO_LIMIT,
    count,
    defaultValue_one: 'A task holds at most {{limit}} photos, so 1 was left out.',
  });

/** `usePhotoUploads` for a task's proof photos. */
export function useTaskPhotos(taskId) {
  const photos = useRecordsBy('photos', 'taskId', taskId)
    .filter((photo) => photo.album === 'task')
    .sort(ascending('order'));
  return usePhotoUploads({
    photos,
    parentFields: { taskId },
    addLabel: t('Add photos'),
    limit: TASK_PHOTO_LIMIT,
    formatExcess,
  });
}

import { IMAGE_TYPES } from '#domain/rules/files.js';
import { TASK_PHOTO_LIMIT, TASK_PHOTOS_FULL } from '#domain/rules/gallery.js';
import { ascending } from '#domain/rules/order.js';
import { useFilePicker } from '@/components/uploads/useFilePicker';
import { useDevice } from '@/contexts/DeviceContext';
import { useToast } from '@/contexts/FeedbackContext';
import { useRecordsBy } from '@/hooks/useRecords';
import { useUploads } from '@/hooks/useUploads';
import { t } from '@/locales';

/** A task's proof photos and their uploads, with a picker that adds to them up to TASK_PHOTO_LIMIT. */
export function useTaskPhotos(taskId) {
  const toast = useToast();
  const { deletePickedFile } = useDevice();
  const photos = useRecordsBy('photos', 'taskId', taskId)
    .filter((photo) => photo.album === 'task')
    .sort(ascending('order'));
  const uploads = useUploads('photos', { kind: 'photo', taskId });
  // A finished upload is in both lists until its entry is removed.
  const pendingUploads = uploads.waiting.filter((upload) => !photos.some(({ id }) => id === upload.id));
  const photoCount = photos.length + pendingUploads.length;
  const remainingCount = Math.max(0, TASK_PHOTO_LIMIT - photoCount);

  function addFiles(files) {
    uploads.add(files.slice(0, remainingCount));
    const excessFiles = files.slice(remainingCount);
    if (excessFiles.length === 0) return;
    excessFiles.forEach((file) => deletePickedFile(file));
    const message = t('A task holds at most {{limit}} photos, so {{count}} were left out.', {
      limit: TASK_PHOTO_LIMIT,
      count: excessFiles.length,
      defaultValue_one: 'A task holds at most {{limit}} photos, so 1 was left out.',
    });
    toast(message, { tone: 'red' });
  }

  const picker = useFilePicker({ title: t('Add photos'), types: IMAGE_TYPES, onFiles: addFiles });
  return {
    photos,
    pendingUploads,
    refusedUploads: uploads.refused,
    photoCount,
    addFiles,
    openPicker: remainingCount > 0 ? picker.choose : () => toast(t(TASK_PHOTOS_FULL), { tone: 'red' }),
    pickerSheet: picker.sheet,
  };
}

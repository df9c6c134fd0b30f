import { IMAGE_TYPES } from '#domain/rules/files.js';
import { useFilePicker } from '@/components/uploads/useFilePicker';
import { useDevice } from '@/contexts/DeviceContext';
import { useToast } from '@/contexts/FeedbackContext';
import { useUploads } from '@/hooks/useUploads';

/**
 * An album's `photos` with their uploads, and a picker that adds to them up to `limit`. `parentFields` identify the
 * album to `POST /media`, and `formatExcess(count)` is the message for files over the limit.
 */
export function usePhotoUploads({ photos, parentFields, addLabel, limit, formatExcess }) {
  const toast = useToast();
  const { deletePickedFile } = useDevice();
  const fields = { kind: 'photo', ...parentFields };
  const uploads = useUploads('photos', fields);
  // A finished upload is in both lists until its entry is removed.
  const pendingUploads = uploads.waiting.filter((upload) => !photos.some(({ id }) => id === upload.id));
  const photoCount = photos.length + pendingUploads.length;
  const remainingCount = Math.max(0, limit - photoCount);

  function addFiles(files) {
    uploads.add(files.slice(0, remainingCount));
    const excessFiles = files.slice(remainingCount);
    excessFiles.forEach((file) => deletePickedFile(file));
    if (excessFiles.length > 0) toast(formatExcess(excessFiles.length), { tone: 'red' });
  }

  const picker = useFilePicker({
    title: addLabel,
    types: IMAGE_TYPES,
    onFiles: addFiles,
    recoveryTarget: { type: 'photos', fields },
  });
  return {
    photos,
    pendingUploads,
    refusedUploads: uploads.refused,
    photoCount,
    isFull: remainingCount === 0,
    addLabel,
    addFiles,
    ...picker,
  };
}

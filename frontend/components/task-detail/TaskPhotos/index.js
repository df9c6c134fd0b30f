import { TASK_PHOTO_LIMIT } from '#domain/rules/gallery.js';
import AlbumSection from '@/components/photos/AlbumSection';
import { formatAlbumTitle } from '@/components/photos/labels';
import { t } from '@/locales';
import { useTaskPhotos } from '../useTaskPhotos';
import { useCanWorkOn } from '../useTaskWrites';

export default function TaskPhotos({ task }) {
  const album = useTaskPhotos(task.id);
  const canAdd = useCanWorkOn(task);
  return (
    <AlbumSection
      album={album}
      canAdd={canAdd}
      title={formatAlbumTitle(album.photoCount, TASK_PHOTO_LIMIT)}
      prompt={{ icon: 'camera-outline', detail: t('Proof of the work, or of any damage') }}
    />
  );
}

import { useState } from 'react';
import { GALLERY_FULL, GALLERY_LIMIT } from '#domain/rules/gallery.js';
import { ChoiceSheet } from '@/components/modals';
import { useAlbum } from '@/hooks/usePhotos';
import { useRights } from '@/hooks/useRecords';
import { t } from '@/locales';
import CaptionSheet from '../CaptionSheet';
import { usePhotoWrites } from '../usePhotoWrites';
import { getPhotoLabel } from '../labels';

function Options({ photos, index, onCaption, onClose }) {
  const photo = photos[index];
  const { host } = useRights();
  const { movePhoto, moveToAlbum } = usePhotoWrites(photos);
  const isFull = useAlbum(photo.apartmentId, 'gallery').length >= GALLERY_LIMIT;
  const isInGallery = photo.album === 'gallery';
  const getMoveOption = (targetIndex, label, icon, tone = 'blue') =>
    isInGallery &&
    targetIndex !== index &&
    photos[targetIndex] && { label, icon, tone, run: () => movePhoto(index, targetIndex) };

  const options = [
    {
      label: photo.caption ? t('Edit the caption') : t('Add a caption'),
      icon: 'text-outline',
      run: () => onCaption(photo),
    },
    getMoveOption(0, t('Make it the cover'), 'star-outline', 'amber'),
    getMoveOption(index - 1, t('Move earlier'), 'arrow-up'),
    getMoveOption(index + 1, t('Move later'), 'arrow-down'),
    isInGallery && {
      label: t('Move to team photos'),
      detail: t('Guests will no longer see it'),
      icon: 'people-outline',
      tone: 'violet',
      run: () => moveToAlbum(photo, 'team', t('Moved to team photos')),
    },
    host &&
      !isInGallery && {
        label: t('Move to the gallery'),
        detail: isFull ? t(GALLERY_FULL) : t('Guests will see it'),
        disabled: isFull,
        icon: 'images-outline',
        tone: 'violet',
        run: () => moveToAlbum(photo, 'gallery', t('Moved to the gallery')),
      },
    {
      label: t('Delete'),
      icon: 'trash-outline',
      tone: 'red',
      run: () => moveToAlbum(photo, 'bin', t('Photo deleted')),
    },
  ].filter(Boolean);

  return (
    <ChoiceSheet
      open
      title={getPhotoLabel(photo, index)}
      options={options.map((option, value) => ({ ...option, value }))}
      onChange={(value) => options[value].run()}
      onClose={onClose}
    />
  );
}

/** The menu of the photo `id` among `photos`. It is closed while `id` is null. */
export default function PhotoMenu({ photos, id, onClose }) {
  const [editedPhoto, setEditedPhoto] = useState(null);
  const index = photos.findIndex((photo) => photo.id === id);
  if (editedPhoto) return <CaptionSheet photo={editedPhoto} onClose={() => setEditedPhoto(null)} />;
  return index >= 0 && <Options photos={photos} index={index} onCaption={setEditedPhoto} onClose={onClose} />;
}

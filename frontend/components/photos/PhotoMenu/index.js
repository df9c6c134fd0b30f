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
  const { move, putIn } = usePhotoWrites(photos);
  const isFull = useAlbum(photo.apartmentId, 'gallery').length >= GALLERY_LIMIT;
  const inGallery = photo.album === 'gallery';
  const moveTo = (place, label, icon, tone = 'blue') =>
    inGallery && place !== index && photos[place] && { label, icon, tone, run: () => move(index, place) };

  const options = [
    {
      label: photo.caption ? t('Edit the caption') : t('Add a caption'),
      icon: 'text-outline',
      run: () => onCaption(photo),
    },
    moveTo(0, t('Make it the cover'), 'star-outline', 'amber'),
    moveTo(index - 1, t('Move earlier'), 'arrow-up'),
    moveTo(index + 1, t('Move later'), 'arrow-down'),
    inGallery && {
      label: t('Move to team photos'),
      detail: t('Guests will no longer see it'),
      icon: 'people-outline',
      tone: 'violet',
      run: () => putIn(photo, 'team', t('Moved to team photos')),
    },
    host &&
      !inGallery && {
        label: t('Move to the gallery'),
        detail: isFull ? t(GALLERY_FULL) : t('Guests will see it'),
        disabled: isFull,
        icon: 'images-outline',
        tone: 'violet',
        run: () => putIn(photo, 'gallery', t('Moved to the gallery')),
      },
    {
      label: t('Delete'),
      icon: 'trash-outline',
      tone: 'red',
      run: () => putIn(photo, 'bin', t('Photo deleted')),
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

/** What can be done with the one of `photos` that has this `id`. With no id it is closed. */
export default function PhotoMenu({ photos, id, onClose }) {
  const [captioned, setCaptioned] = useState(null);
  const index = photos.findIndex((photo) => photo.id === id);
  if (captioned) return <CaptionSheet photo={captioned} onClose={() => setCaptioned(null)} />;
  return index >= 0 && <Options photos={photos} index={index} onCaption={setCaptioned} onClose={onClose} />;
}

import { t } from '@/locales';
import { dotted } from '@/locales/format';

/** What a screen reader calls a photo. */
export const getPhotoLabel = ({ caption }, index) =>
  dotted(t('Photo {{number}}', { number: index + 1 }), caption);

export const formatAlbumTitle = (photoCount, limit) =>
  photoCount > 0 ? t('Photos · {{number}} of {{limit}}', { number: photoCount, limit }) : t('Photos');

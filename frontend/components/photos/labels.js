import { t } from '@/locales';
import { dotted } from '@/locales/format';

/** What a screen reader calls a photo. */
export const getPhotoLabel = ({ caption }, index) =>
  dotted(t('Photo {{number}}', { number: index + 1 }), caption);

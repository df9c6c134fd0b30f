import { t } from '@/locales';

/** The stays whose shared notes belong on `task`. The titles keep a departing guest's needs apart from the next one's. */
export function getNoteGroups({ bookingId, nextBookingId, automatic }) {
  const nextStay = { bookingId: nextBookingId, title: t('About the next guests') };
  const ownStay = { bookingId, title: automatic ? t('About the departing guests') : t('About this stay') };
  return (bookingId === nextBookingId ? [nextStay] : [nextStay, ownStay]).filter((group) => group.bookingId);
}

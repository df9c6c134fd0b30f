import { useOpen } from '@/hooks/useOpen';
import { useRights } from '@/hooks/useRecords';
import { t } from '@/locales';

/** Gives the action that would clear a channel's obstacle, where this member has one. */
export function useRemedy(booking) {
  const { host } = useRights();
  const open = useOpen();
  return (channel, obstacle) => {
    if (!host) return undefined;
    if (booking && (obstacle === 'no_phone' || obstacle === 'no_email')) {
      return { label: t('Add'), onPress: () => open('booking-form', { id: booking.id }) };
    }
    if (obstacle === 'not_connected' && channel !== 'platform') {
      return { label: t('Connect'), onPress: () => open('sender', { id: channel }) };
    }
  };
}

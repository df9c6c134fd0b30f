import { useOpen } from '@/hooks/useOpen';
import { useRecords, useRights } from '@/hooks/useRecords';
import { t } from '@/locales';

/** Gives the action that would clear a channel's obstacle, where this member has one. */
export function useRemedy(booking, pickTemplate) {
  const { host } = useRights();
  const hasApproved = useRecords('approvals').some(({ status }) => status === 'approved');
  const open = useOpen();
  return (channel, obstacle) => {
    if (!host) return undefined;
    if (booking && (obstacle === 'no_phone' || obstacle === 'no_email')) {
      return { label: t('Add'), onPress: () => open('booking-form', { id: booking.id }) };
    }
    if (booking && obstacle === 'window_shut' && hasApproved)
      return { label: t('Use a template'), onPress: pickTemplate };
    if (obstacle === 'not_connected') {
      const route = channel === 'platform' ? ['channel-manager'] : ['sender', { id: channel }];
      return { label: t('Connect'), onPress: () => open(...route) };
    }
  };
}

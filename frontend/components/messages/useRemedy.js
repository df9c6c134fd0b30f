import { useOpen } from '@/hooks/useOpen';
import { useRights } from '@/hooks/useRecords';
import { t } from '@/locales';

/**
 * Returns `getRemedy(channel, obstacle)`: the `{ label, onPress }` that clears `obstacle`, if this member has one.
 * For the messenger's closed window that depends on the caller, which passes it as `closedWindowRemedy`.
 */
export function useRemedy(booking, closedWindowRemedy) {
  const { host } = useRights();
  const open = useOpen();
  return (channel, obstacle) => {
    if (!host) return undefined;
    if (booking && (obstacle === 'no_phone' || obstacle === 'no_email')) {
      return { label: t('Add'), onPress: () => open('booking-form', { id: booking.id }) };
    }
    if (obstacle === 'not_connected') {
      const route = channel === 'platform' ? ['channel-manager'] : ['sender', { id: channel }];
      return { label: t('Connect'), onPress: () => open(...route) };
    }
    return obstacle === 'window_shut' ? closedWindowRemedy : undefined;
  };
}

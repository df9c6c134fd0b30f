import { useSelector } from 'react-redux';
import { formatPhone } from '#domain/rules/phone.js';
import { useDevice } from '@/contexts/DeviceContext';
import { useConfirm, useToast } from '@/contexts/FeedbackContext';
import { useWrites } from '@/contexts/WorkspaceContext';
import { t } from '@/locales';
import { useCopy } from './useCopy';
import { useMe } from './useRecords';

/**
 * Returns `startCall({ number, bookingId, calleeId })`, which opens the dialer and logs the call. `bookingId` is
 * optional, and `calleeId` is the id of the member who is called, if any.
 */
export function useCall() {
  const { openDialer } = useDevice();
  const writes = useWrites();
  const confirm = useConfirm();
  const toast = useToast();
  const copy = useCopy();
  const me = useMe();
  const clockOffset = useSelector((state) => state.outbox.clockOffset);

  async function offerCopy(formattedNumber) {
    const shouldCopy = await confirm({
      title: t('Calls not available on this device'),
      body: t('Dial {{number}} on a phone.', { number: formattedNumber }),
      confirmLabel: t('Copy number'),
      cancelLabel: t('Close'),
      tone: 'amber',
      icon: 'call-outline',
    });
    if (shouldCopy) await copy(formattedNumber);
  }

  return async function startCall({ number, bookingId = null, calleeId = null }) {
    const formattedNumber = formatPhone(number);
    const result = await openDialer(number);
    if (result === 'cancelled') return;
    if (result === 'unavailable') return offerCopy(formattedNumber);

    const startedAt = new Date(Date.now() + clockOffset).toISOString();
    await writes.create(
      'callLogs',
      { bookingId, number, startedAt },
      { shown: { memberId: me.id, calleeId } },
    );
    if (result === 'unconfirmed') {
      toast(t('Calling {{number}}', { number: formattedNumber }), {
        action: { label: t('Copy number'), onPress: () => copy(formattedNumber) },
      });
    }
  };
}

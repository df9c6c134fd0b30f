import { useToast } from '@/contexts/FeedbackContext';
import { useWrites } from '@/contexts/WorkspaceContext';
import { useAttempt } from '@/hooks/useAttempt';
import { defineText, t } from '@/locales';
import { getGuestName } from './labels';

const UNDOABLE_MESSAGES = {
  checked_in: defineText('{{name}} is checked in'),
  checked_out: defineText('{{name}} is checked out'),
};

/** Returns `setStatus(status)` for `booking`. A check-in or check-out shows a toast with Undo. */
export function useSetStatus(booking) {
  const writes = useWrites();
  const attempt = useAttempt();
  const toast = useToast();
  const saveStatus = (status) => attempt(writes.edit('bookings', booking.id, { status }));

  return async function setStatus(status) {
    const isSaved = await saveStatus(status);
    if (!isSaved || !UNDOABLE_MESSAGES[status]) return;
    toast(t(UNDOABLE_MESSAGES[status], { name: getGuestName(booking) }), {
      action: { label: t('Undo'), onPress: () => saveStatus(booking.status) },
    });
  };
}

import { useToast } from '@/contexts/FeedbackContext';
import { useNow, useWrites } from '@/contexts/WorkspaceContext';
import { useRecord } from '@/hooks/useRecords';
import { t } from '@/locales';

/** What a host can do with a planned message. `secondaryAction` is whichever of Skip, Put back and Dismiss fits, if any. */
export function usePlannedActions(message) {
  const writes = useWrites();
  const toast = useToast();
  const now = useNow();
  const lastMessageAt = useRecord('conversations', message.conversationId)?.lastMessageAt;
  const act = (verb, shown, values = {}) => writes.act('messages', message.id, verb, values, { shown });

  const putBack = () => act('put-back', { status: 'queued', skipReason: null });
  function skip() {
    act('skip', { status: 'skipped', skipReason: 'host' });
    toast(t('Skipped for this guest'), { action: { label: t('Undo'), onPress: putBack } });
  }
  function getSecondaryAction() {
    if (message.status === 'queued') return { label: t('Skip'), onPress: skip };
    if (Date.parse(message.scheduledAt) > now) return { label: t('Put back'), onPress: putBack };
    return !message.dismissed && { label: t('Dismiss'), onPress: () => act('dismiss', { dismissed: true }) };
  }
  function sendNow() {
    const postedAt = new Date(Math.max(now, new Date(lastMessageAt ?? 0)) + 1).toISOString();
    return act('send-now', { status: 'queued', skipReason: null, postedAt });
  }

  return {
    sendNow,
    secondaryAction: getSecondaryAction(),
    reword: (body) => act('reword', { body, edited: true, emptyPlaceholders: [], carried: {} }, { body }),
    followTemplate: (body) => act('reword', { body, edited: false }, { body: null }),
  };
}

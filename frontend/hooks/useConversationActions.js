import { useConfirm, useToast } from '@/contexts/FeedbackContext';
import { useServer, useWrites } from '@/contexts/WorkspaceContext';
import { t } from '@/locales';
import { useAttempt } from './useAttempt';

const NEVER = new Date(0).toISOString();

/** What a member does to a conversation as a whole. `onLeave` is called when its thread should close. */
export function useConversationActions(conversation, onLeave) {
  const writes = useWrites();
  const { request } = useServer();
  const toast = useToast();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const { id, lastMessageAt, handledUpTo, waitingSince } = conversation;
  const mark = (marks, shown) => writes.edit('conversations', id, marks, { quiet: true, shown });
  const read = { readUpTo: lastMessageAt, markedUnread: false };

  return {
    markRead: () => mark(read),

    markUnread() {
      onLeave?.();
      mark({ markedUnread: true });
    },

    markHandled() {
      mark({ ...read, handledUpTo: lastMessageAt });
      const undo = () => mark({ handledUpTo: handledUpTo ?? NEVER }, { waitingSince });
      toast(t('Marked as handled'), { action: { label: t('Undo'), onPress: undo } });
    },

    async remove() {
      const agreed = await confirm({
        title: t('Remove this conversation?'),
        body: t('Its messages are deleted for the whole team. The sender can still write again.'),
        confirmLabel: t('Remove'),
        tone: 'red',
        icon: 'trash-outline',
      });
      if (!agreed) return;
      onLeave?.();
      writes.remove('conversations', id);
    },

    async unlink(senderHandle, name) {
      const agreed = await confirm({
        title: t('Unlink {{name}}?', { name }),
        body: t(
          'Messages to and from them go back to Unmatched, and nothing more for this stay goes to them. If they were sent a door code, change it.',
        ),
        confirmLabel: t('Unlink'),
        tone: 'amber',
        icon: 'unlink-outline',
      });
      if (!agreed) return;
      const unlinking = request({
        method: 'post',
        url: `/conversations/${id}/unlink`,
        data: { senderHandle },
      });
      await attempt(unlinking, t('Moved back to Unmatched'));
    },
  };
}

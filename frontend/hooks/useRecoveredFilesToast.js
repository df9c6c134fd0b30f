import { useEffect } from 'react';
import { useToast } from '@/contexts/FeedbackContext';
import { useServer } from '@/contexts/WorkspaceContext';
import { t } from '@/locales';

const formatRecovery = ({ count, isDraft }) =>
  isDraft
    ? t('Your {{count}} photos are in the conversation, ready to send', {
        count,
        defaultValue_one: 'Your photo is in the conversation, ready to send',
      })
    : t('Innlet restarted, and your {{count}} photos were added', {
        count,
        defaultValue_one: 'Innlet restarted, and your photo was added',
      });

/** Reports the photos that a picker returned after Android had destroyed the app. */
export function useRecoveredFilesToast() {
  const { fileRecovery } = useServer();
  const toast = useToast();
  useEffect(() => {
    fileRecovery.then((recovery) => {
      if (recovery?.count > 0) toast(formatRecovery(recovery));
    });
  }, [fileRecovery, toast]);
}

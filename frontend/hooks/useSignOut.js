import { useSelector } from 'react-redux';
import { useAccount } from '@/contexts/AccountContext';
import { useConfirm } from '@/contexts/FeedbackContext';
import { t } from '@/locales';
import { selectUnsent } from '@/store/selectors/account';

/** Signs out after a question, which warns of unsent work. */
export function useSignOut() {
  const account = useAccount();
  const confirm = useConfirm();
  const count = useSelector(selectUnsent).length;
  return async () => {
    const body =
      count === 0
        ? t('Your workspace is removed from this device until you sign in again.')
        : t(
            '{{count}} changes have not been sent. They stay on this device and go only when you sign in here again.',
            {
              count,
              defaultValue_one:
                '1 change has not been sent. It stays on this device and goes only when you sign in here again.',
            },
          );
    const question = {
      title: t('Sign out?'),
      body,
      confirmLabel: t('Sign out'),
      tone: 'red',
      icon: 'log-out-outline',
    };
    if (await confirm(question)) await account.signOut();
  };
}

import { useStore } from 'react-redux';
import { useAccount } from '@/contexts/AccountContext';
import { useConfirm } from '@/contexts/FeedbackContext';
import { t } from '@/locales';
import { selectUnsent } from '@/store/selectors/account';
import { useAttempt } from './useAttempt';

/** Returns `switchWorkspace(membership)`, which asks first if this workspace has unsent changes. */
export function useSwitchWorkspace() {
  const account = useAccount();
  const store = useStore();
  const confirm = useConfirm();
  const attempt = useAttempt();

  const confirmSwitch = (name, count) =>
    confirm({
      title: t('Switch to {{name}}?', { name }),
      body: t('{{count}} changes have not been sent. They stay on this device and go when you switch back.', {
        count,
        defaultValue_one:
          '1 change has not been sent. It stays on this device and goes when you switch back.',
      }),
      confirmLabel: t('Switch'),
      tone: 'amber',
      icon: 'swap-horizontal',
    });

  return async function switchWorkspace({ id, workspaceName: name }) {
    const unsentCount = selectUnsent(store.getState()).length;
    if (unsentCount > 0 && !(await confirmSwitch(name, unsentCount))) return;
    await attempt(account.switchWorkspace(id), t('You are now in {{name}}', { name }));
  };
}

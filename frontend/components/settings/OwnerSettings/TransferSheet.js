import { useSelector } from 'react-redux';
import { canBecomeOwner } from '#domain/records/members.js';
import { ChoiceSheet } from '@/components/modals';
import { Avatar, EmptyState } from '@/components/ui';
import { useConfirm } from '@/contexts/FeedbackContext';
import { useWrites } from '@/contexts/WorkspaceContext';
import { useAttempt } from '@/hooks/useAttempt';
import { useOpen } from '@/hooks/useOpen';
import { useWorkspace } from '@/hooks/useRecords';
import { t } from '@/locales';
import { selectSortedMembers } from '@/store/selectors/team';

export default function TransferSheet({ onClose }) {
  const managers = useSelector(selectSortedMembers).filter(canBecomeOwner);
  const workspace = useWorkspace();
  const writes = useWrites();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const open = useOpen();

  async function transferOwnership(memberId) {
    const name = managers.find(({ id }) => id === memberId).displayName;
    const isConfirmed = await confirm({
      title: t('Make {{name}} the owner?', { name }),
      body: t(
        'You become a manager, and only {{name}} can undo this. Templates will name them as the host.',
        { name },
      ),
      confirmLabel: t('Hand over'),
      tone: 'red',
      icon: 'key-outline',
    });
    if (isConfirmed)
      await attempt(
        writes.act('workspaces', workspace.id, 'transfer', { memberId }),
        t('{{name}} is now the owner', { name }),
      );
  }

  function openInvite() {
    onClose();
    open('invite');
  }

  return (
    <ChoiceSheet
      open
      onClose={onClose}
      icon="key-outline"
      tone="amber"
      title={t('Hand over ownership')}
      subtitle={t('Choose one of your managers')}
      options={managers.map(({ id, displayName, email }) => ({
        value: id,
        label: displayName,
        detail: email,
        leading: <Avatar name={displayName} size={40} />,
      }))}
      onChange={transferOwnership}
      empty={
        <EmptyState
          icon="people-outline"
          title={t('No manager yet')}
          body={t('Invite the new owner as a manager. Once they have signed in, choose them here.')}
          action={{ label: t('Invite'), icon: 'person-add-outline', onPress: openInvite }}
        />
      }
    />
  );
}

import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { canDecline } from '#domain/records/members.js';
import { ChoiceSheet } from '@/components/modals';
import SyncNotice from '@/components/sync/SyncNotice';
import { ROLES } from '@/components/team/labels';
import { Avatar, Header, Pill, Row, RowGroup, Screen, Text } from '@/components/ui';
import { useServer } from '@/contexts/WorkspaceContext';
import { useAttempt } from '@/hooks/useAttempt';
import { useBack } from '@/hooks/useOpen';
import { useMe, useWorkspace } from '@/hooks/useRecords';
import { useSwitchWorkspace } from '@/hooks/useSwitchWorkspace';
import { t } from '@/locales';
import { selectOtherMemberships } from '@/store/selectors/team';

function StatusPill({ membership }) {
  if (membership.workspaceStatus !== 'active') return <Pill tone="red" label={t('Suspended')} />;
  return canDecline(membership) ? <Pill tone="amber" icon="mail-outline" label={t('Invited')} /> : null;
}

function InviteSheet({ invite, onAccept, onClose }) {
  const { request, refreshMemberships } = useServer();
  const attempt = useAttempt();
  const declineInvite = () =>
    attempt(
      request({ method: 'post', url: `/memberships/${invite.id}/decline`, data: {} }).then(
        refreshMemberships,
      ),
      t('Invite declined'),
    );

  return (
    <ChoiceSheet
      open
      onClose={onClose}
      title={invite.workspaceName}
      subtitle={t('You are invited to join this team')}
      options={[
        {
          value: 'accept',
          label: t('Join'),
          detail: t('You can switch back at any time'),
          icon: 'enter-outline',
        },
        { value: 'decline', label: t('Decline'), icon: 'close', tone: 'red' },
      ]}
      onChange={(choice) => (choice === 'accept' ? onAccept(invite) : declineInvite())}
    />
  );
}

function MembershipRow({ name, role, ...rowProps }) {
  return <Row leading={<Avatar name={name} />} title={name} detail={t(ROLES[role].label)} {...rowProps} />;
}

export default function WorkspacesScreen() {
  const memberships = useSelector(selectOtherMemberships);
  const me = useMe();
  const workspace = useWorkspace();
  const back = useBack();
  const { refreshMemberships } = useServer();
  const switchWorkspace = useSwitchWorkspace();
  const [selectedInvite, setSelectedInvite] = useState(null);
  useEffect(() => void refreshMemberships(), [refreshMemberships]);

  const header = (
    <Header title={t('Switch workspace')} subtitle={me.email} onBack={back}>
      <SyncNotice />
    </Header>
  );
  return (
    <Screen header={header}>
      <RowGroup>
        <MembershipRow
          name={workspace.name}
          role={me.role}
          trailing={<Pill tone="emerald" icon="checkmark" label={t('Open now')} />}
        />
        {memberships.map((membership) => (
          <MembershipRow
            key={membership.id}
            name={membership.workspaceName}
            role={membership.role}
            trailing={<StatusPill membership={membership} />}
            onPress={() =>
              canDecline(membership) ? setSelectedInvite(membership) : switchWorkspace(membership)
            }
          />
        ))}
      </RowGroup>
      <Text variant="caption" align="center">
        {t(
          'When another host invites your email address, their workspace appears here. Switching needs a connection.',
        )}
      </Text>
      {selectedInvite && (
        <InviteSheet
          invite={selectedInvite}
          onAccept={switchWorkspace}
          onClose={() => setSelectedInvite(null)}
        />
      )}
    </Screen>
  );
}

import { useState } from 'react';
import Missing from '@/components/navigation/Missing';
import SyncNotice from '@/components/sync/SyncNotice';
import AccessSummary from '@/components/team/AccessSummary';
import InviteStatus from '@/components/team/InviteStatus';
import KnownDoorCodes from '@/components/team/KnownDoorCodes';
import MemberCard from '@/components/team/MemberCard';
import RevokeSheet from '@/components/team/RevokeSheet';
import { Button, Header, Screen, Stack } from '@/components/ui';
import { useCall } from '@/hooks/useCall';
import { useBack, useOpen } from '@/hooks/useOpen';
import { useMe, useRecord } from '@/hooks/useRecords';
import { t } from '@/locales';

export default function MemberScreen({ route }) {
  const { id } = route.params;
  const member = useRecord('members', id);
  const isSelf = useMe().id === id;
  const back = useBack();
  const open = useOpen();
  const startCall = useCall();
  const [isRevoking, setIsRevoking] = useState(false);
  if (!member) return <Missing title={t('Team member')} />;

  const header = (
    <Header title={t('Team member')} onBack={back}>
      <SyncNotice />
    </Header>
  );
  if (member.status === 'revoked') {
    return (
      <Screen header={header}>
        <MemberCard member={member} avatarTone="grey" />
        <KnownDoorCodes member={member} />
        <Button
          variant="secondary"
          icon="person-add-outline"
          label={t('Invite again')}
          onPress={() => open('invite', { id })}
        />
      </Screen>
    );
  }

  const canCall = Boolean(member.phone) && !isSelf;
  const canManage = member.role !== 'owner' && !isSelf;
  const actions = [
    canCall && {
      icon: 'call-outline',
      label: t('Call'),
      onPress: () => startCall({ number: member.phone, calleeId: id }),
    },
    canManage && { icon: 'create-outline', label: t('Edit'), onPress: () => open('member-form', { id }) },
    isSelf && { icon: 'create-outline', label: t('Edit profile'), onPress: () => open('profile') },
  ].filter(Boolean);

  return (
    <Screen header={header}>
      <MemberCard member={member} />
      {member.status === 'invited' && <InviteStatus member={member} />}
      {actions.length > 0 && (
        <Stack row>
          {actions.map((action) => (
            <Button key={action.label} grow variant="secondary" {...action} />
          ))}
        </Stack>
      )}
      <AccessSummary member={member} />
      <KnownDoorCodes member={member} />
      {canManage && (
        <Button
          variant="danger"
          icon="person-remove-outline"
          label={member.status === 'invited' ? t('Withdraw invite') : t('Revoke access')}
          onPress={() => setIsRevoking(true)}
        />
      )}
      {isRevoking && <RevokeSheet member={member} onClose={() => setIsRevoking(false)} />}
    </Screen>
  );
}

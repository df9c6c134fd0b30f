import { isHost } from '#domain/records/members.js';
import { Avatar, IconButton, Pill, Row, Stack } from '@/components/ui';
import { useCall } from '@/hooks/useCall';
import { useOpen, useSelectedId } from '@/hooks/useOpen';
import { useMe } from '@/hooks/useRecords';
import { t } from '@/locales';
import { PERMISSIONS } from '../labels';
import MemberPills from '../MemberPills';
import { useApartmentsByIds } from '../useApartmentsByIds';
import styles from './styles';

function describeApartments(member, apartments) {
  if (member.status === 'revoked') return member.email;
  if (isHost(member)) return t('All apartments');
  return apartments.map(({ name }) => name).join(', ') || t('No apartments yet');
}

export default function MemberRow({ member }) {
  const { id, displayName: name, phone, status } = member;
  const apartments = useApartmentsByIds(member.apartmentIds);
  const isSelf = useMe().id === id;
  const isSelected = useSelectedId() === id;
  const open = useOpen();
  const startCall = useCall();
  const canCall = Boolean(phone) && !isSelf && status !== 'revoked';
  const permissions =
    isHost(member) || status === 'revoked' ? [] : PERMISSIONS.filter(({ field }) => member[field]);

  return (
    <Row
      lines={1}
      leading={<Avatar name={name} tone={status === 'revoked' ? 'grey' : undefined} />}
      title={isSelf ? t('{{name}} (you)', { name }) : name}
      detail={describeApartments(member, apartments)}
      selected={isSelected}
      chevron={false}
      onPress={() => open('member', { id })}
      action={
        canCall && (
          <IconButton
            icon="call-outline"
            label={t('Call {{name}}', { name })}
            onPress={() => startCall({ number: phone, calleeId: id })}
          />
        )
      }
    >
      <Stack row wrap gap="xs" style={styles.pills}>
        <MemberPills member={member} />
        {permissions.map(({ field, icon, label }) => (
          <Pill key={field} icon={icon} label={t(label)} />
        ))}
        {member.knownCodeApartmentIds?.length > 0 && (
          <Pill tone="amber" icon="keypad-outline" label={t('Change codes')} />
        )}
      </Stack>
    </Row>
  );
}

import { isHost } from '#domain/records/members.js';
import { ascending } from '#domain/rules/order.js';
import { formatPhone } from '#domain/rules/phone.js';
import { Row, RowGroup } from '@/components/ui';
import { useCall } from '@/hooks/useCall';
import { useRecords } from '@/hooks/useRecords';
import { t } from '@/locales';

/** For a provider who cannot get in: one row for each active host with a phone number. */
export default function CallHostRows() {
  const startCall = useCall();
  const hosts = useRecords('members')
    .filter((member) => isHost(member) && member.status === 'active' && member.phone)
    .sort(ascending('invitedAt'));
  return (
    <RowGroup>
      {hosts.map(({ id, displayName, phone }) => (
        <Row
          key={id}
          icon="call-outline"
          title={t('Call {{name}}', { name: displayName })}
          detail={formatPhone(phone)}
          chevron={false}
          onPress={() => startCall({ number: phone, calleeId: id })}
        />
      ))}
    </RowGroup>
  );
}

import { Pill } from '@/components/ui';
import { t } from '@/locales';
import { ROLES } from '../labels';

/** A member's role and status. */
export default function MemberPills({ member: { role, status } }) {
  if (status === 'revoked') return <Pill icon="lock-closed-outline" label={t('No access')} />;
  return (
    <>
      <Pill tone={ROLES[role].tone} label={t(ROLES[role].label)} />
      {status === 'invited' && <Pill tone="amber" icon="mail-outline" label={t('Invited')} />}
    </>
  );
}

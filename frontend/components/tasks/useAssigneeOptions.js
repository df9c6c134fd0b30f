import { isHost } from '#domain/records/members.js';
import { ascending } from '#domain/rules/order.js';
import { canBeAssigned } from '#domain/rules/tasks.js';
import { Avatar } from '@/components/ui';
import { useRecords } from '@/hooks/useRecords';
import { t } from '@/locales';

/** The team as ChoiceSheet options, providers first. Members who cannot see all `apartmentIds` are disabled. */
export function useMemberOptions(apartmentIds = []) {
  const team = useRecords('members')
    .filter((member) => member.status !== 'revoked')
    .sort(ascending('displayName'));
  const options = [...team.filter((member) => !isHost(member)), ...team.filter(isHost)].map((member) => {
    const disabled = !apartmentIds.every((apartmentId) => canBeAssigned(member, apartmentId));
    const noAccess = t('Has no access to some of these apartments', {
      count: apartmentIds.length,
      defaultValue_one: 'Has no access to this apartment',
    });
    return {
      value: member.id,
      label: member.displayName,
      detail: disabled ? noAccess : undefined,
      leading: <Avatar name={member.displayName} size={40} />,
      disabled,
    };
  });
  return [...options.filter(({ disabled }) => !disabled), ...options.filter(({ disabled }) => disabled)];
}

/** `useMemberOptions`, after an option whose value is null. */
export function useAssigneeOptions(apartmentIds) {
  const nobody = { value: null, label: t('Nobody'), leading: <Avatar tone="grey" size={40} /> };
  return [nobody, ...useMemberOptions(apartmentIds)];
}

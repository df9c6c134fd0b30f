import { useMe, useRecord } from '@/hooks/useRecords';
import { t } from '@/locales';

/** Who called whom in `callLog`, as a sentence. */
export function useCallSummary({ memberId, calleeId }) {
  const caller = useRecord('members', memberId)?.displayName;
  const callee = useRecord('members', calleeId)?.displayName;
  const isOwnCall = useMe().id === memberId;
  if (isOwnCall) return callee ? t('You called {{callee}}', { callee }) : t('You called the guest');
  return callee
    ? t('{{caller}} called {{callee}}', { caller, callee })
    : t('{{caller}} called the guest', { caller });
}

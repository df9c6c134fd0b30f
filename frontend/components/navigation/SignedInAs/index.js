import { Avatar, Row } from '@/components/ui';
import { useMe, useWorkspace } from '@/hooks/useRecords';

export default function SignedInAs() {
  const { displayName } = useMe();
  const { name } = useWorkspace();
  return (
    <Row lines={1} leading={<Avatar name={displayName} size={36} />} title={displayName} detail={name} />
  );
}

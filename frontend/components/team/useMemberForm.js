import { members } from '#domain/records/members.js';
import { useWrites } from '@/contexts/WorkspaceContext';
import { useServerForm } from '@/hooks/useServerForm';

/** A form that starts from `initial` and sends only the changed fields of member `id`. */
export function useMemberForm({ id, ...initial }) {
  const writes = useWrites();
  return useServerForm({
    schema: members.editSchema,
    initial,
    onSubmit: (_, changed) => writes.edit('members', id, changed),
  });
}

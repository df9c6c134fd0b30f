import { useOpen } from '@/hooks/useOpen';
import { useRights } from '@/hooks/useRecords';

/** Gives `edit(part, language?)` to hosts, and nothing to those who may only read. */
export function useEditPart({ id }) {
  const open = useOpen();
  const { host } = useRights();
  if (!host) return undefined;
  return (part, language) => open('apartment-form', { id, part, ...(language && { language }) });
}

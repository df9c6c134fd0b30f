import { getStatusStamps } from '#domain/rules/tasks.js';
import { useNow, useWrites } from '@/contexts/WorkspaceContext';
import { useMe } from '@/hooks/useRecords';

/** Returns `queueEdit(task, values, options)`. A pending `status` shows with the stamps that the server will add. */
export function useEditTask() {
  const writes = useWrites();
  const me = useMe();
  const now = useNow();

  return function queueEdit(task, values, options) {
    const shown = values.status && getStatusStamps(task, values.status, me.id, new Date(now).toISOString());
    return writes.edit('tasks', task.id, values, { shown, ...options });
  };
}

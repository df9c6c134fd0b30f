import { Button } from '@/components/ui';
import { useToast } from '@/contexts/FeedbackContext';
import { useWrites } from '@/contexts/WorkspaceContext';
import { t } from '@/locales';

/** Cancels an open task, or restores a cancelled one, then calls the optional `onChanged`. */
export default function CancelTaskButton({ task, onChanged }) {
  const writes = useWrites();
  const toast = useToast();

  function changeStatus(status, message) {
    const undoChange = () => writes.edit('tasks', task.id, { status: task.status });
    writes.edit('tasks', task.id, { status });
    toast(message, { action: { label: t('Undo'), onPress: undoChange } });
    onChanged?.();
  }

  if (task.status === 'cancelled') {
    return (
      <Button
        variant="secondary"
        icon="arrow-undo-outline"
        label={t('Restore task')}
        onPress={() => changeStatus('todo', t('Task restored'))}
      />
    );
  }
  return (
    <Button
      variant="danger"
      label={t('Cancel task')}
      onPress={() => changeStatus('cancelled', t('Task cancelled'))}
    />
  );
}

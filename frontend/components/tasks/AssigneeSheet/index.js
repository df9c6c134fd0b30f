import { ChoiceSheet } from '@/components/modals';
import { useWrites } from '@/contexts/WorkspaceContext';
import { useRecord } from '@/hooks/useRecords';
import { t } from '@/locales';
import { useAssigneeOptions } from '../useAssigneeOptions';

const getDistinctValues = (tasks, field) => [...new Set(tasks.map((task) => task[field]))];

/** Assigns one or many `tasks`, then calls the optional `onAssigned`. */
export default function AssigneeSheet({ tasks, open, onClose, onAssigned }) {
  const writes = useWrites();
  const apartmentIds = getDistinctValues(tasks, 'apartmentId');
  const assigneeIds = getDistinctValues(tasks, 'assigneeId');
  const apartment = useRecord('apartments', apartmentIds.length === 1 ? apartmentIds[0] : null);
  const options = useAssigneeOptions(apartmentIds);

  function assignTasks(assigneeId) {
    for (const task of tasks) {
      if (task.assigneeId !== assigneeId) writes.edit('tasks', task.id, { assigneeId });
    }
    onAssigned?.();
  }

  return (
    <ChoiceSheet
      open={open}
      onClose={onClose}
      icon="person-add-outline"
      title={t('Assign {{count}} tasks', { count: tasks.length, defaultValue_one: 'Assign task' })}
      subtitle={apartment?.name}
      options={options}
      value={assigneeIds.length === 1 ? assigneeIds[0] : undefined}
      onChange={assignTasks}
    />
  );
}

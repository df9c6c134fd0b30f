import { isActiveClean } from '#domain/rules/calendar.js';
import { ascending } from '#domain/rules/order.js';
import { getDueDate } from '#domain/rules/tasks.js';
import { Sheet } from '@/components/modals';
import TaskRow from '@/components/tasks/TaskRow';
import { RowGroup } from '@/components/ui';
import { useOpen } from '@/hooks/useOpen';
import { useRecordsBy } from '@/hooks/useRecords';
import { t } from '@/locales';
import { dotted, formatDate } from '@/locales/format';

/** The cleans of `apartment` on `date`. Each opens its task. */
export default function CleansSheet({ apartment, date, onClose }) {
  const open = useOpen();
  const cleans = useRecordsBy('tasks', 'apartmentId', apartment.id)
    .filter((task) => isActiveClean(task) && getDueDate(task, apartment) === date)
    .sort(ascending('dueAt'));

  function openTask({ id }) {
    onClose();
    open('task', { id });
  }

  return (
    <Sheet
      open
      onClose={onClose}
      icon="sparkles-outline"
      tone="amber"
      title={t('Cleans')}
      subtitle={dotted(apartment.name, formatDate(date))}
    >
      <RowGroup>
        {cleans.map((task) => (
          <TaskRow key={task.id} task={task} omitsApartment onPress={() => openTask(task)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}

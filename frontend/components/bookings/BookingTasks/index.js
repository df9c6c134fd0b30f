import { ascending } from '#domain/rules/order.js';
import TaskRow from '@/components/tasks/TaskRow';
import { RowGroup, Section } from '@/components/ui';
import { useOpen } from '@/hooks/useOpen';
import { useRecordsBy, useRights } from '@/hooks/useRecords';
import { t } from '@/locales';

/** A booking's check-out clean and its other tasks. Renders nothing when there are none. */
export default function BookingTasks({ booking: { id, apartmentId, checkOut } }) {
  const tasks = useRecordsBy('tasks', 'bookingId', id);
  const { host } = useRights();
  const open = useOpen();
  if (tasks.length === 0) return null;

  const addAction = {
    label: t('Add'),
    'aria-label': t('Add task'),
    onPress: () => open('task-form', { apartmentId, bookingId: id, date: checkOut }),
  };
  return (
    <Section title={t('Tasks')} action={host ? addAction : undefined}>
      <RowGroup>
        {[...tasks].sort(ascending('dueAt')).map((task) => (
          <TaskRow key={task.id} task={task} showsDate omitsApartment />
        ))}
      </RowGroup>
    </Section>
  );
}

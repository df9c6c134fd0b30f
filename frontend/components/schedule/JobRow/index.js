import { isTaskOpen } from '#domain/rules/tasks.js';
import { useTaskWrites } from '@/components/task-detail/useTaskWrites';
import TaskRow from '@/components/tasks/TaskRow';
import { Button } from '@/components/ui';
import { useRecord } from '@/hooks/useRecords';
import { t } from '@/locales';
import { dotted } from '@/locales/format';
import { formatJobSummary, formatPartySize } from '../labels';

function TakeButton({ task, apartment }) {
  const { takeTask } = useTaskWrites(task);
  return (
    <Button
      variant="text"
      small
      label={t('Take it')}
      aria-label={t('Take it: {{name}}', { name: apartment.name })}
      onPress={takeTask}
    />
  );
}

export default function JobRow({ task, date, today }) {
  const apartment = useRecord('apartments', task.apartmentId);
  if (!apartment) return null;
  return (
    <TaskRow
      task={task}
      detail={dotted(
        formatJobSummary(task, apartment, { date, today }),
        isTaskOpen(task) && formatPartySize(task),
      )}
      chevron={Boolean(task.assigneeId)}
      action={!task.assigneeId && <TakeButton task={task} apartment={apartment} />}
    />
  );
}

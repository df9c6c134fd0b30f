import { getDateInZone } from '#domain/rules/stays.js';
import { getChecklistProgress, getDueDate, isSameDayTurnover, isTaskOverdue } from '#domain/rules/tasks.js';
import PendingPill from '@/components/sync/PendingPill';
import { Pill, Row, Stack } from '@/components/ui';
import { useNow } from '@/contexts/WorkspaceContext';
import { useOpen, useSelectedId } from '@/hooks/useOpen';
import { useRecord, useRights } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { t } from '@/locales';
import { dotted } from '@/locales/format';
import { formatApartmentTime, formatRelativeDate, getTaskTitle } from '../labels';
import TaskStatusPill from '../TaskStatusPill';
import TaskTypeIcon from '../TaskTypeIcon';
import AssigneeButton from './AssigneeButton';
import styles from './styles';

function formatProgress(task) {
  const { tickedCount, itemCount } = getChecklistProgress(task);
  return task.status === 'in_progress' && itemCount > 0 ? `${tickedCount}/${itemCount}` : undefined;
}

/** Only what sets a task apart: a plain to-do has no pills. */
function TaskPills({ task, apartment }) {
  const now = useNow();
  const showsStatus = task.status !== 'todo' || isTaskOverdue(task, apartment, now);
  // On a task of an earlier day, a bare arrival time would read as today's.
  const isPastDay = getDueDate(task, apartment) < getDateInZone(apartment.timeZone, now);
  const showsArrival = isSameDayTurnover(task, apartment) && !isPastDay;
  if (!showsStatus && !showsArrival && !task.waiting && !task.refusal) return null;
  return (
    <Stack row wrap gap="xs" style={styles.pills}>
      {showsStatus && <TaskStatusPill task={task} apartment={apartment} />}
      {showsArrival && (
        <Pill
          tone="amber"
          label={t('Guests {{time}}', { time: formatApartmentTime(task.nextArrivalAt, apartment) })}
        />
      )}
      <PendingPill record={task} />
    </Stack>
  );
}

/**
 * A task that opens its detail screen. `showsDate` is for lists not grouped by day, and `omitsApartment` for
 * lists of one apartment. Other props go to Row.
 */
export default function TaskRow({ task, showsDate, omitsApartment, ...rest }) {
  const apartment = useRecord('apartments', task.apartmentId);
  const open = useOpen();
  const today = useToday();
  const selectedId = useSelectedId();
  const { host } = useRights();
  if (!apartment) return null;

  const date = showsDate && formatRelativeDate(getDueDate(task, apartment), today);
  return (
    <Row
      chevron={false}
      leading={<TaskTypeIcon type={task.type} />}
      title={omitsApartment ? getTaskTitle(task) : apartment.name}
      detail={dotted(
        date,
        formatApartmentTime(task.dueAt, apartment),
        !omitsApartment && getTaskTitle(task),
        formatProgress(task),
      )}
      struck={task.status === 'cancelled'}
      selected={task.id === selectedId}
      // Keyed, or closing the sheet would return focus to a recycled row and scroll the list there.
      action={host && <AssigneeButton key={task.id} task={task} />}
      onPress={() => open('task', { id: task.id })}
      {...rest}
    >
      <TaskPills task={task} apartment={apartment} />
    </Row>
  );
}

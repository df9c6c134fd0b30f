import { getDateInZone } from '#domain/rules/stays.js';
import { isTaskStarted } from '#domain/rules/day-plan.js';
import StuckWrite from '@/components/sync/StuckWrite';
import { formatApartmentTime, formatRelativeDate, getTaskTitle } from '@/components/tasks/labels';
import TaskStatusPill from '@/components/tasks/TaskStatusPill';
import TaskTypeIcon from '@/components/tasks/TaskTypeIcon';
import { Card, Divider, Stack, Text } from '@/components/ui';
import { useNow } from '@/contexts/WorkspaceContext';
import { useRecord } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { t } from '@/locales';
import { dotted, formatSpan } from '@/locales/format';
import TaskCover from '../TaskCover';
import TaskFacts from '../TaskFacts';

/** "Started 20 min ago" or "Inês Costa · Today · 13:10", and null before the work starts. */
function useProgressText(task, apartment) {
  const finisher = useRecord('members', task.finishedBy);
  const today = useToday();
  const now = useNow();
  if (isTaskStarted(task))
    return t('Started {{span}} ago', { span: formatSpan(now - Date.parse(task.startedAt)) });
  if (task.status !== 'done') return null;
  return dotted(
    finisher?.displayName,
    formatRelativeDate(getDateInZone(apartment.timeZone, task.finishedAt), today),
    formatApartmentTime(task.finishedAt, apartment),
  );
}

export default function TaskSummary({ task, apartment }) {
  const progressText = useProgressText(task, apartment);
  return (
    <Card flush>
      <TaskCover task={task} apartment={apartment} />
      <Stack pad="lg">
        <Stack row>
          <TaskTypeIcon type={task.type} />
          <Stack grow gap="none">
            <Text variant="subheading" struck={task.status === 'cancelled'}>
              {getTaskTitle(task)}
            </Text>
            {progressText && <Text variant="detail">{progressText}</Text>}
          </Stack>
          <TaskStatusPill task={task} apartment={apartment} />
        </Stack>
        <StuckWrite record={task} />
        <Divider />
        <TaskFacts task={task} apartment={apartment} />
      </Stack>
    </Card>
  );
}

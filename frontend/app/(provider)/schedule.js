import { useState } from 'react';
import { useSelector } from 'react-redux';
import { buildDayPlan } from '#domain/rules/day-plan.js';
import { getFirstName } from '#domain/rules/first-name.js';
import { isTaskOpen } from '#domain/rules/tasks.js';
import SectionHeader from '@/components/navigation/SectionHeader';
import DayList from '@/components/schedule/DayList';
import { usePrefetchCovers } from '@/components/schedule/usePrefetchCovers';
import WeekStrip from '@/components/schedule/WeekStrip';
import { EmptyState, Screen } from '@/components/ui';
import { useNow } from '@/contexts/WorkspaceContext';
import { useMe } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { t } from '@/locales';
import { dotted, formatDate } from '@/locales/format';
import { selectTasksByDate } from '@/store/selectors/tasks';
import { selectApartmentsById } from '@/store/selectors/where';

const hasDoneTask = (plan) => plan.closed.some((task) => task.status === 'done');

function formatWorkload(plan) {
  const { planned, overdue } = plan;
  if (planned.length + overdue.length === 0)
    return hasDoneTask(plan) ? t('All done today') : t('No jobs today');
  return dotted(
    planned.length > 0 &&
      t('{{count}} jobs today', { count: planned.length, defaultValue_one: '1 job today' }),
    overdue.length > 0 && t('{{count}} overdue', { count: overdue.length }),
  );
}

/** The first date after `date` on which the provider has an open task, if there is one. */
function findNextWorkDate(tasksByDate, date) {
  const hasOwnTask = (otherDate) =>
    tasksByDate.get(otherDate).some((task) => task.assigneeId && isTaskOpen(task));
  return [...tasksByDate.keys()].sort().find((otherDate) => otherDate > date && hasOwnTask(otherDate));
}

function NoOpenJobs({ isFinished, nextDate, onSelectDate }) {
  return (
    <EmptyState
      icon={isFinished ? 'checkmark-done' : 'cafe-outline'}
      title={isFinished ? t('All done') : t('No jobs on this day')}
      body={
        nextDate
          ? t('Your next job is on {{date}}.', { date: formatDate(nextDate) })
          : t('New jobs appear here as soon as they are yours.')
      }
      action={nextDate && { label: t('Show that day'), onPress: () => onSelectDate(nextDate) }}
    />
  );
}

export default function ScheduleScreen() {
  const me = useMe();
  const now = useNow();
  const today = useToday();
  const tasksByDate = useSelector(selectTasksByDate);
  const apartmentsById = useSelector(selectApartmentsById);
  // Null stands for today, so that a schedule left open overnight moves to the new day.
  const [selectedDate, setSelectedDate] = useState(null);
  const date = selectedDate ?? today;
  const selectDate = (nextDate) => setSelectedDate(nextDate === today ? null : nextDate);
  usePrefetchCovers([...tasksByDate].flatMap(([dueDate, tasks]) => (dueDate >= today ? tasks : [])));

  const todayPlan = buildDayPlan({ tasksByDate, apartmentsById, date: today, today, now });
  const plan = date === today ? todayPlan : buildDayPlan({ tasksByDate, apartmentsById, date, today, now });

  const header = (
    <SectionHeader
      title={t('Hello, {{name}}', { name: getFirstName(me.displayName) })}
      subtitle={formatWorkload(todayPlan)}
    >
      <WeekStrip date={date} today={today} tasksByDate={tasksByDate} onChange={selectDate} />
    </SectionHeader>
  );
  const placeholder = plan.overdue.length + plan.unassigned.length === 0 && (
    <NoOpenJobs
      isFinished={hasDoneTask(plan)}
      nextDate={findNextWorkDate(tasksByDate, date)}
      onSelectDate={selectDate}
    />
  );
  return (
    <Screen scroll={false} header={header}>
      <DayList plan={plan} date={date} today={today} placeholder={placeholder} />
    </Screen>
  );
}

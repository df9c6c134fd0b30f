import { START_LEAD_MS, isTaskStarted } from '#domain/rules/day-plan.js';
import { List, Section } from '@/components/ui';
import { useNow } from '@/contexts/WorkspaceContext';
import { useRefresh } from '@/hooks/useRefresh';
import { t } from '@/locales';
import JobCard from '../JobCard';
import JobRow from '../JobRow';

const isHeading = (item) => Boolean(item.heading);

const buildGroup = (id, heading, tasks) => (tasks.length > 0 ? [{ id, heading }, ...tasks] : []);

function getFirstHeading(task, isToday, now) {
  if (!isToday) return t('First job');
  return isTaskStarted(task) || Date.parse(task.dueAt) <= now + START_LEAD_MS ? t('Now') : t('Up next');
}

/** A `plan` from `buildDayPlan`: its most urgent job as a card, or else `placeholder`, then the other groups. */
export default function DayList({ plan, date, today, placeholder }) {
  const now = useNow();
  const refresh = useRefresh();
  const isToday = date === today;
  const [firstTask, ...laterTasks] = plan.planned;
  const items = [
    ...buildGroup('overdue', t('Overdue|plural'), plan.overdue),
    ...buildGroup('later', isToday ? t('Later today') : t('Later that day'), laterTasks),
    ...buildGroup('unassigned', t('Unassigned'), plan.unassigned),
    ...buildGroup(
      'done',
      t('Done|plural'),
      plan.closed.filter((task) => task.status === 'done'),
    ),
    ...buildGroup(
      'cancelled',
      t('Cancelled|plural'),
      plan.closed.filter((task) => task.status === 'cancelled'),
    ),
  ];
  const header = firstTask ? (
    <Section title={getFirstHeading(firstTask, isToday, now)}>
      <JobCard key={firstTask.id} task={firstTask} date={date} today={today} />
    </Section>
  ) : (
    placeholder
  );
  return (
    <List
      // A new day or a new first job starts at the top.
      key={`${date} ${firstTask?.id}`}
      inCard
      data={items}
      header={header}
      isHeading={isHeading}
      renderItem={({ item }) =>
        isHeading(item) ? <Section title={item.heading} /> : <JobRow task={item} date={date} today={today} />
      }
      {...refresh}
    />
  );
}

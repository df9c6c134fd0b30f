import { memo, useMemo } from 'react';
import { isActiveClean } from '#domain/rules/calendar.js';
import { ascending } from '#domain/rules/order.js';
import { getDueDate, isTaskOverdue } from '#domain/rules/tasks.js';
import { getTaskTitle } from '@/components/tasks/labels';
import { Icon, Tappable } from '@/components/ui';
import { useNow } from '@/contexts/WorkspaceContext';
import { useOpen } from '@/hooks/useOpen';
import { useRecordsBy } from '@/hooks/useRecords';
import { t } from '@/locales';
import { dotted, formatDate } from '@/locales/format';
import { CLEAN_MARKERS } from '../cleanMarkers';
import { measureDay } from '../geometry';
import styles from './styles';

function groupCleansByDate(tasks, apartment) {
  const cleansByDate = {};
  for (const task of tasks.filter(isActiveClean).sort(ascending('dueAt')))
    (cleansByDate[getDueDate(task, apartment)] ??= []).push(task);
  // Sorted, because the render order is also the focus order.
  return Object.entries(cleansByDate).sort(([a], [b]) => (a < b ? -1 : 1));
}

function getMarker(task, apartment, now) {
  const isOverdue = task.status !== 'issue' && isTaskOverdue(task, apartment, now);
  return CLEAN_MARKERS[isOverdue ? 'overdue' : task.status];
}

/** One target for all `cleans` of a day. It opens a single clean, and passes several to `onChooseClean`. */
const DayCleans = memo(function DayCleans({ cleans, apartment, date, top, axis, onChooseClean }) {
  const open = useOpen();
  const now = useNow();
  const markers = cleans.map((task) => ({ id: task.id, ...getMarker(task, apartment, now) }));
  const isSingle = cleans.length === 1;
  const title = isSingle ? getTaskTitle(cleans[0]) : t('Cleans');
  const column = measureDay(date, axis);
  const maxSize = column.width / cleans.length;
  return (
    <Tappable
      label={dotted(title, apartment.name, formatDate(date), ...markers.map(({ label }) => t(label)))}
      onPress={() => (isSingle ? open('task', { id: cleans[0].id }) : onChooseClean({ apartment, date }))}
      style={[styles.dots, column, { top }]}
    >
      {markers.map(({ id, icon, tone, size }) => (
        <Icon key={id} name={icon} tone={tone} size={Math.min(size, maxSize)} />
      ))}
    </Tappable>
  );
});

/** The apartment's cleans from `firstDate` through `lastDate`. Other props go to DayCleans. */
export default function CleanDots({ apartment, firstDate, lastDate, ...rest }) {
  const tasks = useRecordsBy('tasks', 'apartmentId', apartment.id);
  const cleanDays = useMemo(() => groupCleansByDate(tasks, apartment), [tasks, apartment]);
  return cleanDays
    .filter(([date]) => date >= firstDate && date <= lastDate)
    .map(([date, cleans]) => (
      <DayCleans key={date} cleans={cleans} apartment={apartment} date={date} {...rest} />
    ));
}

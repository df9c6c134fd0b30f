import { memo, useMemo } from 'react';
import { isActiveClean } from '#domain/rules/calendar.js';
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
  for (const task of tasks.filter(isActiveClean))
    (cleansByDate[getDueDate(task, apartment)] ??= []).push(task);
  // Sorted, because the render order is also the focus order.
  return Object.entries(cleansByDate).sort(([a], [b]) => (a < b ? -1 : 1));
}

const CleanDot = memo(function CleanDot({ task, apartment, date, top, left, width }) {
  const open = useOpen();
  const now = useNow();
  const isOverdue = task.status !== 'issue' && isTaskOverdue(task, apartment, now);
  const { label, icon, tone, size } = CLEAN_MARKERS[isOverdue ? 'overdue' : task.status];
  return (
    <Tappable
      label={dotted(getTaskTitle(task), apartment.name, formatDate(date), t(label))}
      onPress={() => open('task', { id: task.id })}
      style={[styles.dot, { top, left, width }]}
    >
      <Icon name={icon} tone={tone} size={size} />
    </Tappable>
  );
});

/** The apartment's cleans from `firstDate` through `lastDate`. Those of one day share its column. */
export default function CleanDots({ apartment, firstDate, lastDate, top, axis }) {
  const tasks = useRecordsBy('tasks', 'apartmentId', apartment.id);
  const cleanDays = useMemo(() => groupCleansByDate(tasks, apartment), [tasks, apartment]);
  return cleanDays
    .filter(([date]) => date >= firstDate && date <= lastDate)
    .flatMap(([date, cleans]) => {
      const column = measureDay(date, axis);
      const width = column.width / cleans.length;
      return cleans.map((task, index) => (
        <CleanDot
          key={task.id}
          task={task}
          apartment={apartment}
          date={date}
          top={top}
          left={column.left + index * width}
          width={width}
        />
      ));
    });
}

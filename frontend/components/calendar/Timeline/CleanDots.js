import { memo, useMemo } from 'react';
import { View } from 'react-native';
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
  return Object.entries(cleansByDate);
}

const CleanDot = memo(function CleanDot({ task, apartment, date }) {
  const open = useOpen();
  const now = useNow();
  const isOverdue = task.status !== 'issue' && isTaskOverdue(task, apartment, now);
  const { label, icon, tone, size } = CLEAN_MARKERS[isOverdue ? 'overdue' : task.status];
  return (
    <Tappable
      label={dotted(getTaskTitle(task), apartment.name, formatDate(date), t(label))}
      onPress={() => open('task', { id: task.id })}
      style={styles.dot}
    >
      <Icon name={icon} tone={tone} size={size} />
    </Tappable>
  );
});

const CleanDay = memo(function CleanDay({ date, cleans, apartment, top, axis }) {
  return (
    <View style={[styles.dots, { top }, measureDay(date, axis)]}>
      {cleans.map((task) => (
        <CleanDot key={task.id} task={task} apartment={apartment} date={date} />
      ))}
    </View>
  );
});

/** The apartment's cleans from `firstDate` through `lastDate`. Those of one day share its column. */
export default function CleanDots({ apartment, firstDate, lastDate, top, axis }) {
  const tasks = useRecordsBy('tasks', 'apartmentId', apartment.id);
  const cleanDays = useMemo(() => groupCleansByDate(tasks, apartment), [tasks, apartment]);
  return cleanDays
    .filter(([date]) => date >= firstDate && date <= lastDate)
    .map(([date, cleans]) => <CleanDay key={date} {...{ date, cleans, apartment, top, axis }} />);
}

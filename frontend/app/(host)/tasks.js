import { useDeferredValue, useState } from 'react';
import { useSelector } from 'react-redux';
import SectionHeader from '@/components/navigation/SectionHeader';
import SelectionBar from '@/components/tasks/SelectionBar';
import TaskFilters from '@/components/tasks/TaskFilters';
import TaskList from '@/components/tasks/TaskList';
import { useTaskSelection } from '@/components/tasks/useTaskSelection';
import { IconButton, Screen } from '@/components/ui';
import { useNow } from '@/contexts/WorkspaceContext';
import { useOpen } from '@/hooks/useOpen';
import { useToday } from '@/hooks/useToday';
import { t } from '@/locales';
import { dotted } from '@/locales/format';
import { DEFAULT_TASK_FILTERS, selectTaskList } from '@/store/selectors/task-list';
import { selectTasksByDate } from '@/store/selectors/tasks';

function formatDaySummary(dayTasks = []) {
  const taskCount = dayTasks.filter(({ status }) => status !== 'cancelled').length;
  const doneCount = dayTasks.filter(({ status }) => status === 'done').length;
  if (taskCount === 0) return t('Nothing due today');
  return dotted(
    t('{{count}} today', { count: taskCount }),
    doneCount && t('{{count}} done', { count: doneCount }),
  );
}

export default function TasksScreen() {
  const open = useOpen();
  const now = useNow();
  const today = useToday();
  const [filters, setFilters] = useState(DEFAULT_TASK_FILTERS);
  // The chips respond to a tap at once, and the list follows.
  const appliedFilters = useDeferredValue(filters);
  const { rows, ...counts } = useSelector((state) => selectTaskList(state, appliedFilters, today, now));
  const todayTasks = useSelector((state) => selectTasksByDate(state).get(today));
  const selection = useTaskSelection(rows);
  const addTask = () =>
    open('task-form', filters.apartmentId ? { apartmentId: filters.apartmentId } : undefined);

  const header = (
    <SectionHeader
      title={t('Tasks')}
      subtitle={formatDaySummary(todayTasks)}
      actions={<IconButton icon="add" label={t('Add task')} onPress={addTask} />}
    >
      <TaskFilters value={filters} onChange={setFilters} {...counts} />
    </SectionHeader>
  );

  return (
    <Screen
      scroll={false}
      header={header}
      footer={selection.isActive && <SelectionBar selection={selection} />}
    >
      <TaskList
        rows={rows}
        filters={appliedFilters}
        selection={selection}
        onFiltersChange={setFilters}
        onAdd={addTask}
      />
    </Screen>
  );
}

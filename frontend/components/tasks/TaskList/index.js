import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { isTaskOpen } from '#domain/rules/tasks.js';
import { List, Section } from '@/components/ui';
import Tick from '@/components/ui/Tick';
import { useRefresh } from '@/hooks/useRefresh';
import { useToday } from '@/hooks/useToday';
import { t } from '@/locales';
import { dotted, formatDate } from '@/locales/format';
import { getRelativeDayName } from '../labels';
import TaskRow from '../TaskRow';
import EmptyTaskList from './EmptyTaskList';
import styles from './styles';

const isSection = (row) => Boolean(row.tasks);

function getSelectAction(section, selection) {
  const openTasks = section.tasks.filter(isTaskOpen);
  if (openTasks.length === 0) return undefined;
  const isFullySelected = openTasks.every(selection.isSelected);
  return {
    label: isFullySelected ? t('Select none') : t('Select all'),
    onPress: () => selection.setSelected(openTasks, !isFullySelected),
  };
}

// Takes no `selection` object, which changes with every task edit and would render every row again.
function SelectableTaskRow({ task, showsDate, isSelecting, isSelected, onSelect }) {
  const toggleSelection = () => onSelect([task], !isSelected);
  if (!isTaskOpen(task)) return <TaskRow task={task} showsDate={showsDate} disabled={isSelecting} />;
  if (!isSelecting) return <TaskRow task={task} showsDate={showsDate} onLongPress={toggleSelection} />;
  return (
    <TaskRow
      task={task}
      showsDate={showsDate}
      role="checkbox"
      aria-checked={isSelected}
      selected={false}
      leading={
        <View style={styles.tick}>
          <Tick checked={isSelected} />
        </View>
      }
      onPress={toggleSelection}
    />
  );
}

/** Draws the `rows` of `selectTaskList`. */
export default function TaskList({ rows, filters, selection, onFiltersChange, onAdd }) {
  const today = useToday();
  const refresh = useRefresh();
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  const overduePreviewTasks = rows.length > 0 && !rows[0].date ? rows[0].tasks : [];
  const firstDay = rows.find((row) => row.date && row.tasks.some(isTaskOpen));

  function getSectionAction(section) {
    if (selection.isActive) return getSelectAction(section, selection);
    if (section.hasMore)
      return { label: t('Show all'), onPress: () => onFiltersChange({ ...filters, view: 'overdue' }) };
    return section === firstDay ? { label: t('Select'), onPress: selection.startSelection } : undefined;
  }

  function renderRow({ item }) {
    if (!isSection(item))
      return (
        <SelectableTaskRow
          task={item}
          showsDate={overduePreviewTasks.includes(item)}
          isSelecting={selection.isActive}
          isSelected={selection.isSelected(item)}
          onSelect={selection.setSelected}
        />
      );
    const title = item.date
      ? dotted(getRelativeDayName(item.date, today), formatDate(item.date))
      : t('Overdue|plural');
    return <Section title={title} action={getSectionAction(item)} />;
  }

  return (
    <List
      ref={listRef}
      inCard
      data={rows}
      isHeading={isSection}
      renderItem={renderRow}
      empty={<EmptyTaskList filters={filters} onFiltersChange={onFiltersChange} onAdd={onAdd} />}
      {...refresh}
    />
  );
}

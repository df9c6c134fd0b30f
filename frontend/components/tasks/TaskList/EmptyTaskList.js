import { EmptyState } from '@/components/ui';
import { defineText, t } from '@/locales';
import { DEFAULT_TASK_FILTERS } from '@/store/selectors/task-list';

const EMPTY_STATES = {
  upcoming: {
    icon: 'sparkles-outline',
    title: defineText('No tasks coming up'),
    body: defineText(
      'Every check-out gets its clean here by itself. Add repairs and check-ins as you need them.',
    ),
  },
  unassigned: {
    icon: 'people-outline',
    title: defineText('Everything is assigned'),
    body: defineText('Give an apartment a default cleaner, and its cleans are assigned as they come in.'),
  },
  overdue: {
    icon: 'checkmark-done-outline',
    title: defineText('Nothing is overdue'),
    body: defineText('A task shows here when its day is over, or the next guests are due.'),
  },
  past: {
    icon: 'time-outline',
    title: defineText('No past tasks'),
    body: defineText('The last two months of tasks show here.'),
  },
};

export default function EmptyTaskList({ filters, onFiltersChange, onAdd }) {
  const { view, assigneeId, apartmentId, status } = filters;
  if (assigneeId || apartmentId || status) {
    return (
      <EmptyState
        icon="funnel-outline"
        tone="grey"
        title={t('No task matches')}
        action={{
          label: t('Clear filters'),
          onPress: () => onFiltersChange({ ...DEFAULT_TASK_FILTERS, view }),
        }}
      />
    );
  }
  const { icon, title, body } = EMPTY_STATES[view];
  const action = view === 'upcoming' ? { label: t('Add task'), icon: 'add', onPress: onAdd } : undefined;
  return <EmptyState icon={icon} title={t(title)} body={t(body)} action={action} />;
}

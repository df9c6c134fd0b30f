import { useSelector } from 'react-redux';
import FilterChip from '@/components/forms/FilterChip';
import { Chip, ChipRow } from '@/components/ui';
import { t } from '@/locales';
import { selectApartmentsByName } from '@/store/selectors/apartments';
import { TASK_STATUS_STYLES } from '../labels';
import { useMemberOptions } from '../useAssigneeOptions';

function useFilterMenus() {
  const memberOptions = useMemberOptions();
  const apartments = useSelector(selectApartmentsByName);
  return [
    {
      field: 'assigneeId',
      label: t('Person'),
      icon: 'person-outline',
      allLabel: t('Everyone'),
      options: memberOptions,
    },
    {
      field: 'apartmentId',
      label: t('Apartment'),
      icon: 'home-outline',
      allLabel: t('All apartments'),
      options: apartments.map(({ id, name }) => ({ value: id, label: name })),
    },
    {
      field: 'status',
      label: t('Status'),
      icon: 'flag-outline',
      allLabel: t('Any status'),
      options: Object.entries(TASK_STATUS_STYLES).map(([value, { label }]) => ({ value, label: t(label) })),
    },
  ];
}

/** The chips above the task list. `value` has the shape of DEFAULT_TASK_FILTERS. */
export default function TaskFilters({ value, onChange, unassignedCount, overdueCount }) {
  const menus = useFilterMenus();

  const getViewProps = (view) => ({
    selected: value.view === view,
    onPress: () => onChange({ ...value, view: value.view === view ? 'upcoming' : view }),
  });

  function changeFilter(field, choice) {
    // Done tasks are nearly all in the past.
    const view = field === 'status' && choice === 'done' ? 'past' : value.view;
    onChange({ ...value, view, [field]: choice });
  }

  return (
    <>
      <ChipRow>
        <Chip {...getViewProps('unassigned')} label={t('Unassigned')} tone="amber" count={unassignedCount} />
        <Chip {...getViewProps('overdue')} label={t('Overdue|plural')} tone="red" count={overdueCount} />
        <Chip {...getViewProps('past')} label={t('Past')} />
      </ChipRow>
      <ChipRow>
        {menus.map(({ field, ...menu }) => (
          <FilterChip
            key={field}
            {...menu}
            value={value[field]}
            onChange={(choice) => changeFilter(field, choice)}
          />
        ))}
      </ChipRow>
    </>
  );
}

import { useSelector } from 'react-redux';
import FilterChip from '@/components/forms/FilterChip';
import { Chip, ChipRow } from '@/components/ui';
import { t } from '@/locales';
import { selectApartmentsByName } from '@/store/selectors/apartments';
import { SOURCES, STAY_PHASES, STAY_STATUSES } from '../labels';

export const NO_FILTERS = { phase: null, apartmentId: null, source: null, status: null, q: '' };

const toOptions = (definitions) =>
  Object.entries(definitions).map(([value, { label }]) => ({ value, label: t(label) }));

/** The chips above the bookings list. `value` has the shape of NO_FILTERS. */
export default function BookingFilters({ value, onChange }) {
  const apartments = useSelector(selectApartmentsByName);
  const phases = [{ value: null, label: t('All') }, ...toOptions(STAY_PHASES)];
  const bindFilter = (name) => ({
    value: value[name],
    onChange: (choice) => onChange({ ...value, [name]: choice }),
  });

  return (
    <>
      <ChipRow>
        {phases.map((phase) => (
          <Chip
            key={phase.value}
            label={phase.label}
            selected={phase.value === value.phase}
            onPress={() => onChange({ ...value, phase: phase.value })}
          />
        ))}
      </ChipRow>
      <ChipRow wrap>
        {apartments.length > 1 && (
          <FilterChip
            label={t('Apartment')}
            icon="home-outline"
            allLabel={t('All apartments')}
            options={apartments.map(({ id, name }) => ({ value: id, label: name }))}
            {...bindFilter('apartmentId')}
          />
        )}
        <FilterChip
          label={t('Source')}
          icon="globe-outline"
          allLabel={t('All sources')}
          options={toOptions(SOURCES)}
          {...bindFilter('source')}
        />
        <FilterChip
          label={t('Status')}
          icon="flag-outline"
          allLabel={t('All statuses')}
          options={toOptions(STAY_STATUSES)}
          {...bindFilter('status')}
        />
      </ChipRow>
    </>
  );
}

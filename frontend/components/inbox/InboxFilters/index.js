import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ChoiceSheet } from '@/components/modals';
import { Chip, ChipRow } from '@/components/ui';
import { useOpen } from '@/hooks/useOpen';
import { useRecord, useRights } from '@/hooks/useRecords';
import { t } from '@/locales';
import { selectApartmentsByName } from '@/store/selectors/apartments';

/** The chips above the inbox. `value` is `{ view, apartmentId }`. */
export default function InboxFilters({ views, value, onChange }) {
  const apartments = useSelector(selectApartmentsByName);
  const chosen = useRecord('apartments', value.apartmentId);
  const { host } = useRights();
  const open = useOpen();
  const [picking, setPicking] = useState(false);

  const chipOf = (view) => ({
    count: views[view].length,
    selected: value.view === view,
    onPress: () => onChange({ ...value, view }),
  });
  const options = apartments.map(({ id, name }) => ({ value: id, label: name }));
  const apartmentChip = (
    <Chip
      menu
      selected={Boolean(chosen)}
      icon="home-outline"
      label={chosen?.name ?? t('Apartment')}
      onPress={() => setPicking(true)}
    />
  );

  // A chosen apartment leads the row, so that it never narrows the list from out of sight.
  return (
    <>
      <ChipRow key={chosen?.id}>
        {chosen && apartmentChip}
        <Chip {...chipOf('all')} count={0} label={t('All')} />
        <Chip {...chipOf('waiting')} tone="amber" label={t('Needs reply')} />
        <Chip {...chipOf('failed')} tone="red" label={t('Failed|plural')} />
        {host && <Chip label={t('Scheduled')} onPress={() => open('scheduled')} />}
        {host && <Chip {...chipOf('unmatched')} tone="blue" label={t('Unmatched')} />}
        {!chosen && apartments.length > 1 && apartmentChip}
      </ChipRow>
      <ChoiceSheet
        open={picking}
        onClose={() => setPicking(false)}
        title={t('Apartment')}
        icon="home-outline"
        options={[{ value: null, label: t('All apartments') }, ...options]}
        value={value.apartmentId}
        onChange={(apartmentId) => onChange({ ...value, apartmentId })}
      />
    </>
  );
}

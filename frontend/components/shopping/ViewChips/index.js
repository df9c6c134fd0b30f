import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ChoiceSheet } from '@/components/modals';
import { Chip, ChipRow } from '@/components/ui';
import { t } from '@/locales';
import { selectActiveApartments } from '@/store/selectors/apartments';
import BuyAgainSheet from '../BuyAgainSheet';
import ShareSheet from '../ShareSheet';
import { getApartmentOptions } from '../labels';

/** The list's grouping and apartment filter, then Share and Buy again. */
export default function ViewChips({ byApartment, onGroupingChange, filterIds, onFilterChange, sections }) {
  const apartments = useSelector(selectActiveApartments);
  const [sheet, setSheet] = useState(null);
  const getSheetProps = (name) => ({ open: sheet === name, onClose: () => setSheet(null) });
  return (
    <>
      <ChipRow>
        <Chip label={t('By item')} selected={!byApartment} onPress={() => onGroupingChange(false)} />
        <Chip label={t('By apartment')} selected={byApartment} onPress={() => onGroupingChange(true)} />
        {(apartments.length > 1 || filterIds.length > 0) && (
          <Chip
            menu
            label={t('This run')}
            count={filterIds.length}
            selected={filterIds.length > 0}
            onPress={() => setSheet('run')}
          />
        )}
        {sections.length > 0 && (
          <Chip icon="share-outline" label={t('Share')} onPress={() => setSheet('share')} />
        )}
        <Chip icon="repeat-outline" label={t('Buy again')} onPress={() => setSheet('again')} />
      </ChipRow>
      <ChoiceSheet
        multiple
        title={t('Apartments on this run')}
        subtitle={t('Choose none to see them all.')}
        icon="home-outline"
        options={getApartmentOptions(apartments)}
        value={filterIds}
        onChange={onFilterChange}
        {...getSheetProps('run')}
      />
      <ShareSheet sections={sections} {...getSheetProps('share')} />
      <BuyAgainSheet {...getSheetProps('again')} />
    </>
  );
}

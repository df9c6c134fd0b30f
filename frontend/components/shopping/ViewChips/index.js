import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ChoiceSheet } from '@/components/modals';
import { Chip, ChipRow } from '@/components/ui';
import { t } from '@/locales';
import { selectActiveApartments } from '@/store/selectors/supplies';
import BuyAgainSheet from '../BuyAgainSheet';
import ShareSheet from '../ShareSheet';
import { getApartmentOptions } from '../labels';

/** How the list is grouped, which apartments this `run` is for, and what else can be done with it. */
export default function ViewChips({ byApartment, onByApartment, run, onRun, sections }) {
  const apartments = useSelector(selectActiveApartments);
  const [sheet, setSheet] = useState(null);
  const sheetProps = (name) => ({ open: sheet === name, onClose: () => setSheet(null) });
  return (
    <>
      <ChipRow>
        <Chip label={t('By item')} selected={!byApartment} onPress={() => onByApartment(false)} />
        <Chip label={t('By apartment')} selected={byApartment} onPress={() => onByApartment(true)} />
        {(apartments.length > 1 || run.length > 0) && (
          <Chip
            menu
            label={t('This run')}
            count={run.length}
            selected={run.length > 0}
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
        value={run}
        onChange={onRun}
        {...sheetProps('run')}
      />
      <ShareSheet sections={sections} {...sheetProps('share')} />
      <BuyAgainSheet {...sheetProps('again')} />
    </>
  );
}

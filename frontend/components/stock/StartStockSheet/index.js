import { useSelector, useStore } from 'react-redux';
import { getNameKey, getStandardKit } from '#domain/rules/supplies/catalogue.js';
import { ChoiceSheet } from '@/components/modals';
import { useToast } from '@/contexts/FeedbackContext';
import { useStock } from '@/hooks/useSupplies';
import { currentLanguage, t } from '@/locales';
import { selectActiveApartments } from '@/store/selectors/apartments';
import { selectRecordsBy } from '@/store/selectors/records';

/** Adds what an apartment's `stock` lacks of the standard kit, or of another apartment's. */
export default function StartStockSheet({ apartmentId, stock, onClose }) {
  const { startWith } = useStock();
  const toast = useToast();
  const store = useStore();
  const apartments = useSelector(selectActiveApartments);
  const stockedKeys = new Set(stock.map(({ name }) => getNameKey(name)));

  function buildOption(source, items) {
    const missingItems = items.filter(({ name }) => !stockedKeys.has(getNameKey(name)));
    const count = missingItems.length;
    const detail =
      count > 0 ? t('Adds {{count}} items', { count, defaultValue_one: 'Adds 1 item' }) : t('Nothing new');
    return items.length > 0 ? [{ ...source, missingItems, detail, disabled: count === 0 }] : [];
  }
  const options = [
    ...buildOption(
      { value: 'kit', label: t('Standard kit'), icon: 'cube-outline' },
      getStandardKit(currentLanguage()),
    ),
    ...apartments
      .filter(({ id }) => id !== apartmentId)
      .flatMap(({ id, name }) =>
        buildOption(
          { value: id, label: t('Copy {{name}}', { name }), icon: 'copy-outline', tone: 'blue' },
          selectRecordsBy(store.getState(), 'stockItems', 'apartmentId', id),
        ),
      ),
  ];

  function addKit(source) {
    startWith(apartmentId, options.find(({ value }) => value === source).missingItems);
    toast(t('Added as full shelves. Now count what is there.'));
  }
  return (
    <ChoiceSheet
      open
      onClose={onClose}
      title={t('Start from a kit')}
      icon="cube-outline"
      options={options}
      onChange={addKit}
    />
  );
}

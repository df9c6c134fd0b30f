import { useRef, useState } from 'react';
import { Platform } from 'react-native';
import { useSelector } from 'react-redux';
import { parseShoppingList } from '#domain/rules/supplies/parse-list.js';
import { ChoiceSheet } from '@/components/modals';
import Completions from '@/components/stock/Completions';
import { formatAmount, getSupplyName } from '@/components/stock/labels';
import { Chip, ChipRow, Field, IconButton } from '@/components/ui';
import { useToast } from '@/contexts/FeedbackContext';
import { useShopping } from '@/hooks/useSupplies';
import { t } from '@/locales';
import { selectActiveApartments } from '@/store/selectors/supplies';
import { getDestinationOptions } from '../labels';
import styles from './styles';

const faultText = ({ fault, line }, typed) =>
  line && line !== typed.trim() ? t('“{{line}}”: {{fault}}', { line, fault: t(fault) }) : t(fault);

const addedText = (items) =>
  items.length === 1
    ? t('Added {{name}} · {{amount}}', { name: getSupplyName(items[0]), amount: formatAmount(items[0]) })
    : t('Added {{count}} items', { count: items.length });

/** The one field that adds to the list. While it holds text, its completions take the place of the children. */
export default function AddItem({ apartmentId, onApartment, children }) {
  const shopping = useShopping();
  const toast = useToast();
  const apartments = useSelector(selectActiveApartments);
  const input = useRef(null);
  const [typed, setTyped] = useState('');
  const [error, setError] = useState(null);
  const [choosing, setChoosing] = useState(false);
  const apartment = apartments.find(({ id }) => id === apartmentId);
  const reading = parseShoppingList(typed);

  function change(text) {
    setTyped(text);
    setError(null);
    // The previous item's toast covers this field.
    toast(null);
  }
  async function add(items) {
    change('');
    input.current.focus();
    const added = await Promise.all(
      items.map(async (item) => ({
        ...item,
        ...(await shopping.add({ ...item, apartmentId: apartment?.id })),
      })),
    );
    toast(addedText(items), {
      action: { label: t('Undo'), onPress: () => added.reverse().forEach(shopping.remove) },
    });
  }
  const submit = () => (reading.items ? add(reading.items) : setError(faultText(reading, typed)));
  // The field has several lines so that a pasted list keeps them, and there a browser's Enter would add one.
  function submitOnEnter(event) {
    if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
    event.preventDefault();
    submit();
  }

  return (
    <>
      <Field
        ref={input}
        compact
        multiline
        icon="add"
        label={t('Add an item')}
        placeholder={
          apartment ? t('Add for {{name}}', { name: apartment.name }) : t('Add an item, like “6 sponges”')
        }
        value={typed}
        onChange={change}
        error={error}
        hint={reading.items?.length > 1 ? t('{{count}} items', { count: reading.items.length }) : undefined}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={submit}
        onKeyPress={Platform.OS === 'web' ? submitOnEnter : undefined}
        style={styles.input}
        trailing={
          !!typed && (
            <IconButton
              variant="plain"
              tone="emerald"
              icon="arrow-up-circle"
              label={t('Add')}
              onPress={submit}
            />
          )
        }
      />
      {typed ? (
        <ChipRow wrap>
          <Chip
            menu
            selected
            icon={apartment ? 'home-outline' : 'people-outline'}
            label={apartment?.name ?? t('For the team')}
            onPress={() => setChoosing(true)}
          />
          {reading.items?.length === 1 && (
            <Completions
              typed={reading.items[0].name}
              onPick={(name) => add([{ ...reading.items[0], name }])}
            />
          )}
        </ChipRow>
      ) : (
        children
      )}
      <ChoiceSheet
        open={choosing}
        onClose={() => setChoosing(false)}
        title={t('Who is it for?')}
        icon="home-outline"
        options={getDestinationOptions(apartments)}
        value={apartment?.id ?? ''}
        onChange={onApartment}
      />
    </>
  );
}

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
import { selectActiveApartments } from '@/store/selectors/apartments';
import { getDestinationOptions } from '../labels';
import styles from './styles';

const formatFault = ({ fault, line }, inputText) =>
  line && line !== inputText.trim() ? t('“{{line}}”: {{fault}}', { line, fault: t(fault) }) : t(fault);

const formatAdded = (items) =>
  items.length === 1
    ? t('Added {{name}} · {{amount}}', { name: getSupplyName(items[0]), amount: formatAmount(items[0]) })
    : t('Added {{count}} items', { count: items.length });

/** The one field that adds to the list. While it holds text, its completions take the place of the children. */
export default function AddItem({ apartmentId, onApartmentChange, children }) {
  const shopping = useShopping();
  const toast = useToast();
  const apartments = useSelector(selectActiveApartments);
  const inputRef = useRef(null);
  const [inputText, setInputText] = useState('');
  const [error, setError] = useState(null);
  const [isChoosing, setIsChoosing] = useState(false);
  const apartment = apartments.find(({ id }) => id === apartmentId);
  const parsed = parseShoppingList(inputText);

  function changeInput(text) {
    setInputText(text);
    setError(null);
    // The previous item's toast covers this field.
    toast(null);
  }
  async function addItems(items) {
    changeInput('');
    inputRef.current.focus();
    const added = await Promise.all(
      items.map(async (item) => ({
        ...item,
        ...(await shopping.add({ ...item, apartmentId: apartment?.id })),
      })),
    );
    toast(formatAdded(items), {
      action: { label: t('Undo'), onPress: () => added.reverse().forEach(shopping.remove) },
    });
  }
  const submit = () => (parsed.items ? addItems(parsed.items) : setError(formatFault(parsed, inputText)));
  // The field has several lines so that a pasted list keeps them, and there a browser's Enter would add one.
  function submitOnEnter(event) {
    if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
    event.preventDefault();
    submit();
  }

  return (
    <>
      <Field
        ref={inputRef}
        compact
        multiline
        icon="add"
        label={t('Add an item')}
        placeholder={
          apartment ? t('Add for {{name}}', { name: apartment.name }) : t('Add an item, like “6 sponges”')
        }
        value={inputText}
        onChange={changeInput}
        error={error}
        hint={parsed.items?.length > 1 ? t('{{count}} items', { count: parsed.items.length }) : undefined}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={submit}
        onKeyPress={Platform.OS === 'web' ? submitOnEnter : undefined}
        style={styles.input}
        trailing={
          !!inputText && (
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
      {inputText ? (
        <ChipRow wrap>
          <Chip
            menu
            selected
            icon={apartment ? 'home-outline' : 'people-outline'}
            label={apartment?.name ?? t('For the team')}
            onPress={() => setIsChoosing(true)}
          />
          {parsed.items?.length === 1 && (
            <Completions
              typed={parsed.items[0].name}
              onPick={(name) => addItems([{ ...parsed.items[0], name }])}
            />
          )}
        </ChipRow>
      ) : (
        children
      )}
      <ChoiceSheet
        open={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t('Who is it for?')}
        icon="home-outline"
        options={getDestinationOptions(apartments)}
        value={apartment?.id ?? ''}
        onChange={onApartmentChange}
      />
    </>
  );
}

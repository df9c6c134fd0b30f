import { Fragment } from 'react';
import { View } from 'react-native';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import { t } from '@/locales';
import Sheet from '../Sheet';
import Choice from './Choice';
import SearchableChoices from './SearchableChoices';
import styles from './styles';

const MAX_OPTIONS_WITHOUT_SEARCH = 10;

/**
 * A Sheet of `options`: { value, label, detail, icon, tone, disabled, keywords }. One choice closes it;
 * with `multiple` the value is an array. Given no `value`, it is a menu of actions. `onDismiss` runs before
 * `onClose` when the sheet is closed without a choice.
 */
export default function ChoiceSheet({
  options,
  value,
  onChange,
  multiple,
  onClose,
  onDismiss,
  empty,
  ...rest
}) {
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const selectedValues = multiple ? (value ?? []) : [value];
  const singleRole = value === undefined ? 'button' : 'radio';

  const selectValue = (optionValue) => {
    if (multiple) {
      onChange(
        selectedValues.includes(optionValue)
          ? selectedValues.filter((other) => other !== optionValue)
          : [...selectedValues, optionValue],
      );
      return;
    }
    // Closing comes first, so that a choice can open the next sheet.
    onClose();
    onChange(optionValue);
  };
  const dismissSheet = () => {
    onDismiss?.();
    return onClose();
  };
  const renderChoice = (option) => (
    <Choice
      option={option}
      role={multiple ? 'checkbox' : singleRole}
      checked={selectedValues.includes(option.value)}
      onPress={() => selectValue(option.value)}
    />
  );

  return (
    <Sheet
      onClose={dismissSheet}
      scroll={!isSearchable}
      footer={multiple && <Button label={t('Done')} onPress={() => onClose()} />}
      {...rest}
    >
      {isSearchable ? (
        <SearchableChoices options={options} selectedValues={selectedValues} renderChoice={renderChoice} />
      ) : (
        <View style={styles.shortList}>
          {options.map((option) => (
            <Fragment key={option.value}>{renderChoice(option)}</Fragment>
          ))}
          {options.length === 0 &&
            (empty ?? <EmptyState icon="list" tone="grey" title={t('Nothing to choose from yet')} />)}
        </View>
      )}
    </Sheet>
  );
}

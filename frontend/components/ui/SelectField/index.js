import { useState } from 'react';
import ChoiceSheet from '@/components/modals/ChoiceSheet';
import { t } from '@/locales';
import PickerField from '../PickerField';

/** A field that opens its `options` in a ChoiceSheet. With `multiple` the value is an array. */
export default function SelectField({
  label,
  value,
  onChange,
  options,
  multiple,
  icon,
  placeholder,
  ...rest
}) {
  const [open, setOpen] = useState(false);
  const chosen = options.filter((option) =>
    multiple ? value?.includes(option.value) : option.value === value,
  );
  return (
    <>
      <PickerField
        label={label}
        icon={icon}
        text={chosen.map((option) => option.label).join(', ')}
        placeholder={placeholder ?? t('Choose')}
        onPress={() => setOpen(true)}
        {...rest}
      />
      <ChoiceSheet
        open={open}
        onClose={() => setOpen(false)}
        title={label}
        icon={icon}
        options={options}
        multiple={multiple}
        value={value ?? null}
        onChange={onChange}
      />
    </>
  );
}

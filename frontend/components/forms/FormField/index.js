import { useController } from 'react-hook-form';
import { Field } from '@/components/ui';
import { t } from '@/locales';

/** Ties an input (a Field, unless `as` names another) to one value of a form from `useServerForm`. */
export default function FormField({ form, name, as: Input = Field, onChange, ...rest }) {
  const {
    field: { ref, value, onChange: setValue },
    fieldState: { error },
  } = useController({ control: form.control, name });
  return (
    <Input
      ref={ref}
      value={value}
      error={error?.message && t(error.message)}
      onChange={(next) => {
        setValue(next);
        onChange?.(next, value);
      }}
      {...rest}
    />
  );
}

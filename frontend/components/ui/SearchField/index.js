import { t } from '@/locales';
import Field from '../Field';
import IconButton from '../IconButton';

/** A search box that shows its `label` as the placeholder, with a button that clears it. */
export default function SearchField({ label, value, onChange, ...rest }) {
  return (
    <Field
      compact
      role="searchbox"
      icon="search"
      label={label}
      placeholder={label}
      value={value}
      onChange={onChange}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        !!value && (
          <IconButton
            variant="plain"
            tone="muted"
            icon="close-circle"
            label={t('Clear')}
            onPress={() => onChange('')}
          />
        )
      }
      {...rest}
    />
  );
}

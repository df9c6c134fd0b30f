import { useState } from 'react';
import { t } from '@/locales';
import IconButton from '../IconButton';
import Labelled from '../Labelled';
import Stack from '../Stack';
import Text from '../Text';
import TextBox from '../TextBox';
import styles from './styles';

/** − n + for a whole number, which can also be typed. `compact` leaves the label to screen readers. */
export default function Stepper({
  ref,
  label,
  value,
  onChange,
  min = 0,
  max = 9999,
  error,
  hint,
  compact,
  disabled,
}) {
  // What is being typed may be empty or out of range for a moment, which the value never is.
  const [draft, setDraft] = useState(null);
  const number = value ?? min;
  const report = (next) => onChange(Math.min(max, Math.max(min, next)));

  const step = (by) => {
    setDraft(null);
    report(number + by);
  };
  const type = (text) => {
    const typed = text.normalize('NFKC').trim();
    setDraft(typed);
    if (/^\d+$/.test(typed)) report(Number(typed));
  };

  return (
    <Labelled error={error} hint={hint}>
      <Stack row gap="none">
        {!compact && (
          <Text variant="strong" grow style={styles.label}>
            {label}
          </Text>
        )}
        <IconButton
          icon="remove"
          label={t('Fewer: {{label}}', { label })}
          disabled={disabled || number <= min}
          onPress={() => step(-1)}
        />
        <Stack row style={number > 999 ? styles.wideFigure : styles.figure}>
          <TextBox
            ref={ref}
            label={label}
            value={draft ?? number}
            onChange={type}
            onBlur={() => setDraft(null)}
            readOnly={disabled}
            inputMode="numeric"
            selectTextOnFocus
            style={styles.digits}
          />
        </Stack>
        <IconButton
          icon="add"
          label={t('More: {{label}}', { label })}
          disabled={disabled || number >= max}
          onPress={() => step(1)}
        />
      </Stack>
    </Labelled>
  );
}

import { useState } from 'react';
import Labelled from '../Labelled';
import Stack from '../Stack';
import Text from '../Text';
import Well from '../Well';
import styles, { browserInput } from './styles';

/** The browser's own input lies unseen over the worded value, and shows itself to someone who types. */
export default function BrowserPicker({
  ref,
  mode,
  label,
  value,
  onChange,
  onBlur,
  min,
  text,
  placeholder,
  icon,
  error,
  hint,
  grow,
  disabled,
}) {
  const [focused, setFocused] = useState(false);
  const [typing, setTyping] = useState(false);
  return (
    <Labelled label={label} error={error} hint={hint} grow={grow}>
      <Well icon={icon} focused={focused} invalid={!!error} style={disabled && styles.disabled}>
        <Stack row grow style={styles.slot}>
          {!typing && (
            <Text aria-hidden lines={1} tone={text ? 'text' : 'muted'} style={styles.value}>
              {text || placeholder}
            </Text>
          )}
          <input
            ref={ref}
            type={mode}
            aria-label={label}
            aria-invalid={!!error}
            value={value ?? ''}
            min={min}
            // Without a limit, a year takes six digits.
            max={mode === 'date' ? '9999-12-31' : undefined}
            disabled={disabled}
            onChange={(event) => onChange(event.target.value)}
            onClick={(event) => event.target.showPicker?.()}
            onKeyUp={() => setTyping(true)}
            onFocus={() => setFocused(true)}
            onBlur={() => {
              setFocused(false);
              setTyping(false);
              onBlur?.();
            }}
            style={{ ...browserInput, opacity: typing ? 1 : 0 }}
          />
        </Stack>
      </Well>
    </Labelled>
  );
}

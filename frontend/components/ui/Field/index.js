import { useState } from 'react';
import { t } from '@/locales';
import IconButton from '../IconButton';
import Labelled from '../Labelled';
import TextBox from '../TextBox';
import Well from '../Well';
import styles from './styles';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' };

/**
 * A text field; other props go to TextInput. `multiline` grows, `secret` hides its text until revealed,
 * `compact` leaves the label to screen readers, and `trailing` sits inside the box.
 */
export default function Field({
  label,
  error,
  hint,
  icon,
  secret,
  compact,
  grow,
  trailing,
  multiline,
  onFocus,
  onBlur,
  style,
  ...rest
}) {
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <Labelled label={!compact && label} error={error} hint={hint} grow={grow}>
      <Well icon={icon} focused={focused} invalid={!!error}>
        <TextBox
          label={label}
          aria-invalid={!!error}
          accessibilityHint={error || hint}
          multiline={multiline}
          secureTextEntry={secret && !revealed}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[multiline && !compact && styles.paragraph, style]}
          {...(secret && VERBATIM)}
          {...rest}
        />
        {secret && (
          <IconButton
            variant="plain"
            tone="muted"
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? t('Hide') : t('Show')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {trailing}
      </Well>
    </Labelled>
  );
}

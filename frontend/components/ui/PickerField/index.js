import Icon from '../Icon';
import Labelled from '../Labelled';
import Tappable from '../Tappable';
import Text from '../Text';
import Well from '../Well';
import styles from './styles';

/** Looks like a field, shows `text`, and opens a picker when pressed. */
export default function PickerField({
  label,
  text,
  placeholder,
  icon,
  caret = true,
  error,
  hint,
  grow,
  ...rest
}) {
  return (
    <Labelled label={label} error={error} hint={hint} grow={grow}>
      <Tappable
        label={text ? `${label}: ${text}` : label}
        accessibilityHint={error || hint}
        style={styles.target}
        {...rest}
      >
        <Well icon={icon} invalid={!!error}>
          <Text grow lines={1} tone={text ? 'text' : 'muted'} style={styles.value}>
            {text || placeholder}
          </Text>
          {caret && <Icon name="chevron-down" tone="muted" size={16} style={styles.caret} />}
        </Well>
      </Tappable>
    </Labelled>
  );
}

import { ActivityIndicator } from 'react-native';
import { inkOf } from '@/styles/theme';
import Icon from '../Icon';
import Tappable from '../Tappable';
import Text from '../Text';
import styles from './styles';

const INKS = { primary: 'onAccent', secondary: 'text', danger: 'red', text: 'emerald' };

/**
 * `variant` is primary, secondary, danger or text. While `busy` it spins, keeps its size and takes no
 * presses. `grow` shares a row with its neighbours.
 */
export default function Button({
  label,
  variant = 'primary',
  icon,
  tone,
  small,
  grow,
  busy,
  disabled,
  style,
  ...rest
}) {
  const ink = tone ?? INKS[variant];
  return (
    <Tappable
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        small && styles.small,
        styles[variant],
        grow && styles.grow,
        busy && styles.busy,
        style,
      ]}
      {...rest}
    >
      {icon && <Icon name={icon} tone={ink} size={small ? 16 : 18} style={busy && styles.hidden} />}
      <Text
        variant="strong"
        tone={ink}
        align="center"
        style={[styles.label, small && styles.smallLabel, busy && styles.hidden]}
      >
        {label}
      </Text>
      {busy && <ActivityIndicator aria-hidden color={inkOf(ink)} style={styles.spinner} />}
    </Tappable>
  );
}

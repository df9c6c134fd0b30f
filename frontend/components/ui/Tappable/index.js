import { Pressable } from 'react-native';
import styles from './styles';

// Browsers press only real buttons with the space bar.
const NEEDS_SPACE_BAR = ['checkbox', 'radio', 'switch', 'tab'];

/** Whatever can be pressed. It dims under a finger; `highlight` also lights a ground that is clear. */
export default function Tappable({ label, role = 'button', onPress, disabled, highlight, style, ...rest }) {
  const pressOnSpace = (event) => {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      onKeyDown={NEEDS_SPACE_BAR.includes(role) ? pressOnSpace : undefined}
      style={({ pressed, hovered, focused }) => [
        highlight && focused && styles.ringed,
        highlight && (pressed || hovered) && styles.lit,
        hovered && styles.hovered,
        disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
      {...rest}
    />
  );
}

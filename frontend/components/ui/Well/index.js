import { View } from 'react-native';
import Icon from '../Icon';
import styles from './styles';

/** The inset box that every input sits in. Its rim is emerald while `focused` and red when `invalid`. */
export default function Well({ icon, focused, invalid, style, children }) {
  const validTone = focused ? 'emerald' : 'muted';
  return (
    <View style={[styles.well, focused && styles.focused, invalid && styles.invalid, style]}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={19} tone={invalid ? 'red' : validTone} />
        </View>
      )}
      {children}
    </View>
  );
}

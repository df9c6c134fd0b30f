import { View } from 'react-native';
import Icon from '../Icon';
import styles from './styles';

/** A ring that fills with a tick. It only draws: Checkbox is the control. */
export default function Tick({ checked }) {
  return (
    <View style={[styles.ring, checked && styles.checked]}>
      {checked && <Icon name="checkmark-sharp" tone="onAccent" size={17} />}
    </View>
  );
}

import { View } from 'react-native';
import styles from './styles';

/** A hairline. `inset` keeps it off the edges of a card of rows. */
export default function Divider({ inset }) {
  return <View style={[styles.line, inset && styles.inset]} />;
}

import { View } from 'react-native';
import StuckWrite from '@/components/sync/StuckWrite';
import styles from './styles';

/** Under a row: why the server refused its record's change, if it did. */
export default function Refusal({ record }) {
  if (!record?.refusal) return null;
  return (
    <View style={styles.refusal}>
      <StuckWrite record={record} />
    </View>
  );
}

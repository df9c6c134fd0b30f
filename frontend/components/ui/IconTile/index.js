import { View } from 'react-native';
import { TONES } from '@/styles/theme';
import Icon from '../Icon';
import styles from './styles';

/** An icon on a tile tinted with its own colour. It leads rows, sheets and dialogs. */
export default function IconTile({ icon, tone = 'emerald', size = 40 }) {
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: TONES[tone].fill }]}>
      <Icon name={icon} tone={tone} size={size / 2} />
    </View>
  );
}

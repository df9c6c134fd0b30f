import { View } from 'react-native';
import { COLORS, TONES } from '@/styles/theme';
import Icon from '../Icon';
import Text from '../Text';
import styles from './styles';

/** A status or fact, led by an `icon` or a `dot`. `onPhoto` darkens it enough to lie on a picture. */
export default function Pill({ label, tone = 'grey', icon, dot, onPhoto, style }) {
  const ink = onPhoto && tone === 'grey' ? 'text' : tone;
  return (
    <View style={[styles.holder, style]}>
      <View style={[styles.pill, { backgroundColor: onPhoto ? COLORS.onPhoto : TONES[tone].fill }]}>
        {dot && <Icon name="ellipse" tone={ink} size={7} />}
        {icon && <Icon name={icon} tone={ink} size={13} />}
        <Text variant="tag" tone={ink} lines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

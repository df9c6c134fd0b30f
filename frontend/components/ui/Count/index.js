import { View } from 'react-native';
import { t } from '@/locales';
import { TONES } from '@/styles/theme';
import Text from '../Text';
import styles from './styles';

/** What a screen reader says for a control that wears a count. */
export const labelWithCount = (label, count) =>
  count ? t('{{label}}, {{number}}', { label, number: count }) : label;

/** A number on a solid dot, capped at 99+. Draws nothing for zero. */
export default function Count({ value, tone = 'emerald', style }) {
  if (!value) return null;
  return (
    <View style={[styles.dot, { backgroundColor: TONES[tone].ink }, style]}>
      <Text variant="tag" tone="onAccent" maxFontSizeMultiplier={1.3} style={styles.figure}>
        {value > 99 ? '99+' : value}
      </Text>
    </View>
  );
}

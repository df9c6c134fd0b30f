import { View } from 'react-native';
import { TONES } from '@/styles/theme';
import styles from './styles';

/** A bar filled to `value`, from 0 to 1. `label` is only spoken. */
export default function ProgressBar({ value, tone = 'emerald', label }) {
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.filled, { width: `${percent}%`, backgroundColor: TONES[tone].ink }]} />
    </View>
  );
}

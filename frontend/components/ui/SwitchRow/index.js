import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MOTION } from '@/styles/theme';
import Row from '../Row';
import styles from './styles';

const KNOB_TRAVEL = 20;

/** A row, for a RowGroup, that is one large on-off switch. */
export default function SwitchRow({ label, value, onChange, error, hint, ...rest }) {
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? KNOB_TRAVEL : 0, { duration: MOTION.quick }) }],
  }));
  return (
    <Row
      role="switch"
      aria-checked={!!value}
      accessibilityHint={error || hint}
      label={label}
      title={label}
      detail={error || hint}
      detailTone={error ? 'red' : 'muted'}
      lines={5}
      chevron={false}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.on]}>
          <Animated.View style={[styles.knob, slide]} />
        </View>
      }
      {...rest}
    />
  );
}

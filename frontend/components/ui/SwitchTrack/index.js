import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MOTION } from '@/styles/theme';
import styles from './styles';

const KNOB_TRAVEL = 20;

/** How a switch looks. Whatever holds it takes the press and has the role. */
export default function SwitchTrack({ value }) {
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? KNOB_TRAVEL : 0, { duration: MOTION.quick }) }],
  }));
  return (
    <View style={[styles.track, value && styles.on]}>
      <Animated.View style={[styles.knob, slide]} />
    </View>
  );
}

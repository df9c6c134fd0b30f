import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION } from '@/styles/theme';
import styles from './styles';

/** Fades its content in while it travels `rise` points upward. Reduced motion shows it at once. */
export default function Appear({ rise = 10, initialProgress = 0, style, ...rest }) {
  const progress = useSharedValue(initialProgress);
  useEffect(() => {
    progress.set(withTiming(1, { duration: MOTION.quick }));
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * rise }],
  }));
  return <Animated.View style={[styles.fading, style, animatedStyle]} {...rest} />;
}

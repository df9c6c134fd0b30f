import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION } from '@/styles/theme';

/** Fades its content in while it travels `rise` points upward. Reduced motion shows it at once. */
export default function Appear({ rise = 10, initialProgress = 0, style, ...rest }) {
  const shown = useSharedValue(initialProgress);
  useEffect(() => {
    shown.set(withTiming(1, { duration: MOTION.quick }));
  }, [shown]);
  const entrance = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: (1 - shown.get()) * rise }],
  }));
  return <Animated.View style={[style, entrance]} {...rest} />;
}

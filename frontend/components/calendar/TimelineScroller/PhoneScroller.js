import { createContext, use, useImperativeHandle, useRef, useState } from 'react';
import { Animated, ScrollView, View } from 'react-native';
import { pullToRefresh } from '@/components/ui/Screen/pullToRefresh';
import styles from './styles';

const ScrollXContext = createContext(null);

/**
 * Android has no scroll view for two axes, so a horizontal one is nested in a vertical one, beside the names.
 * The dates follow it on the native driver, as React Native's own sticky headers do.
 */
export function PhoneScroller({
  ref,
  nameWidth,
  bodyWidth,
  bodyHeight,
  initialX,
  corner,
  dates,
  names,
  footer,
  onScrollX,
  onScrollY,
  onRefresh,
  refreshing,
  children,
}) {
  const horizontalScroller = useRef(null);
  const [scrollX] = useState(() => new Animated.Value(initialX));
  useImperativeHandle(ref, () => ({
    scrollToX: (x) => horizontalScroller.current.scrollTo({ x, animated: false }),
  }));

  const handleHorizontalScroll = Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
    useNativeDriver: true,
    listener: (event) => onScrollX(event.nativeEvent.contentOffset.x),
  });
  const datesPosition = { width: bodyWidth, transform: [{ translateX: Animated.multiply(scrollX, -1) }] };

  return (
    <ScrollXContext value={scrollX}>
      <View style={styles.header}>
        <View style={{ width: nameWidth }}>{corner}</View>
        <View style={styles.datesClip}>
          <Animated.View style={[styles.fill, datesPosition]}>{dates}</Animated.View>
        </View>
      </View>
      <ScrollView
        testID="timeline-rows"
        refreshControl={pullToRefresh(onRefresh, refreshing)}
        onScroll={(event) => onScrollY(event.nativeEvent.contentOffset.y)}
      >
        <View style={[styles.body, { height: bodyHeight }]}>
          <View style={[styles.names, { width: nameWidth }]}>{names}</View>
          <Animated.ScrollView
            ref={horizontalScroller}
            testID="timeline-days"
            horizontal
            contentOffset={{ x: initialX, y: 0 }}
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={1}
            onScroll={handleHorizontalScroll}
          >
            <View style={{ width: bodyWidth, height: bodyHeight }}>{children}</View>
          </Animated.ScrollView>
        </View>
        {footer}
      </ScrollView>
    </ScrollXContext>
  );
}

export function PhonePinnedLabel({ left, width, isPinned, style, children }) {
  const scrollX = use(ScrollXContext);
  const translateX = isPinned
    ? scrollX.interpolate({ inputRange: [left, left + width], outputRange: [0, width], extrapolate: 'clamp' })
    : 0;
  return (
    <View style={styles.labelClip}>
      {/* The key drops the last offset that the native driver set on the view. */}
      <Animated.View key={isPinned} style={[styles.label, { transform: [{ translateX }] }, style]}>
        {children}
      </Animated.View>
    </View>
  );
}

import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { t } from '@/locales';
import styles from './styles';

/** One element scrolls on both axes, by touch, wheel and keyboard, and `position: sticky` pins the headers. */
export function BrowserScroller({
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
  children,
}) {
  const scroller = useRef(null);
  const offset = useRef({ x: initialX, y: 0 });
  useImperativeHandle(ref, () => ({
    scrollToX: (x) => scroller.current.scrollTo({ x, y: offset.current.y, animated: false }),
  }));
  useLayoutEffect(() => {
    scroller.current.scrollTo({ ...offset.current, animated: false });
  }, []);

  function handleScroll({ nativeEvent: { contentOffset } }) {
    offset.current = { x: contentOffset.x, y: contentOffset.y };
    onScrollX(offset.current.x);
    onScrollY(offset.current.y);
  }

  return (
    <ScrollView
      ref={scroller}
      role="region"
      aria-label={t('Timeline')}
      tabIndex={0}
      scrollEventThrottle={1}
      onScroll={handleScroll}
      style={styles.bothAxes}
      contentContainerStyle={{ width: nameWidth + bodyWidth }}
    >
      <View style={[styles.header, styles.stickyTop]}>
        <View style={[styles.stickyLeft, { width: nameWidth }]}>{corner}</View>
        <View style={styles.fill}>{dates}</View>
      </View>
      <View style={[styles.body, { height: bodyHeight }]}>
        <View style={[styles.names, styles.stickyLeft, { width: nameWidth }]}>{names}</View>
        <View style={styles.fill}>{children}</View>
      </View>
      <View style={[styles.stickyLeft, styles.browserFooter]}>{footer}</View>
    </ScrollView>
  );
}

export function BrowserPinnedLabel({ nameWidth, isPinned, style, children }) {
  const pinnedStyle = isPinned && [styles.stickyLabel, { left: nameWidth }];
  return (
    <View style={[styles.labelClip, styles.stickyClip]}>
      <View style={[styles.label, pinnedStyle, style]}>{children}</View>
    </View>
  );
}

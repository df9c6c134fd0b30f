import { useEffect, useRef, useState } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Pill, Stack } from '@/components/ui';
import { t } from '@/locales';
import Arrows from '../Arrows';
import { useArrows } from '../Arrows/useArrows';
import styles from './styles';
import { useGestures } from './useGestures';

const STEPS = { ArrowLeft: -1, ArrowRight: 1, decrement: -1, increment: 1 };
const SCREEN_READER_STEPS = [{ name: 'increment' }, { name: 'decrement' }];

function Page({ left, width, zoom, isShown, children }) {
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = isShown ? zoom.get() : { scale: 1, x: 0, y: 0 };
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return (
    <View aria-hidden={!isShown} style={[styles.page, { left, width }]}>
      <Animated.View style={[styles.fill, zoomStyle]}>{children}</Animated.View>
    </View>
  );
}

export default function Stage({ items, index, onShow, onClose, renderImage, actions, footer }) {
  const insets = useSafeAreaInsets();
  const [frame, setFrame] = useState(useWindowDimensions());
  const { needsArrows, onPointerMove } = useArrows();
  const count = items.length;
  const { gesture, stripStyle, zoom, zoomed, toggleZoom } = useGestures({
    frame,
    picture: items[index],
    index,
    count,
    onShow,
    onClose,
  });

  // For the arrow keys.
  const stageRef = useRef(null);
  useEffect(() => {
    if (Platform.OS === 'web') stageRef.current.focus();
  }, [index]);
  const turnPage = (name) => items[index + STEPS[name]] && onShow(index + STEPS[name]);

  return (
    <View
      ref={stageRef}
      tabIndex={-1}
      onKeyDown={({ key }) => turnPage(key)}
      onPointerMove={onPointerMove}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      style={styles.stage}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.strip, stripStyle]}>
            {items.map(
              (item, pageIndex) =>
                Math.abs(pageIndex - index) <= 1 && (
                  <Page
                    key={item.id}
                    left={pageIndex * frame.width}
                    width={frame.width}
                    zoom={zoom}
                    isShown={pageIndex === index}
                  >
                    {renderImage(item, pageIndex === index)}
                  </Page>
                ),
            )}
          </Animated.View>
        </View>
      </GestureDetector>
      {needsArrows && <Arrows index={index} count={count} onShow={onShow} />}
      <Stack row gap="sm" pad="md" style={[styles.bar, { top: insets.top }]}>
        <IconButton icon="close" label={t('Close')} onPress={() => onClose()} />
        {count > 1 && (
          <View
            accessible
            accessibilityRole={Platform.select({ native: 'adjustable' })}
            accessibilityActions={SCREEN_READER_STEPS}
            onAccessibilityAction={({ nativeEvent }) => turnPage(nativeEvent.actionName)}
          >
            <Pill onPhoto label={t('{{number}} of {{total}}', { number: index + 1, total: count })} />
          </View>
        )}
        <IconButton
          icon={zoomed ? 'contract-outline' : 'expand-outline'}
          label={zoomed ? t('Zoom out') : t('Zoom in')}
          onPress={toggleZoom}
          style={styles.afterGap}
        />
        {actions}
      </Stack>
      {!zoomed && footer && <View style={[styles.footer, { paddingBottom: insets.bottom }]}>{footer}</View>}
    </View>
  );
}

import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION } from '@/styles/theme';

const NO_ZOOM = { scale: 1, x: 0, y: 0 };
const TAP_SCALE = 2.5;
const MAX_SCALE = 5;
const DISMISS_DISTANCE = 120;
// A fling's velocity is projected this far ahead.
const FLING_PROJECTION_SECONDS = 0.2;
const TIMING = { duration: MOTION.calm };

/** Swiping turns the page, a pinch or double tap zooms, and a pull downwards closes. */
export function useGestures({ frame: { width, height }, picture, index, count, onShow, onClose }) {
  const page = useSharedValue(index);
  const dismissOffset = useSharedValue(0);
  const zoom = useSharedValue({ ...NO_ZOOM });
  const dragMode = useSharedValue('page');
  const touchedAt = useSharedValue({ x: 0, y: 0 });
  const [zoomed, setZoomed] = useState(false);
  const fitScale = Math.min(width / picture.width, height / picture.height);
  const fittedSize = { width: picture.width * fitScale, height: picture.height * fitScale };

  useEffect(() => {
    page.set(withTiming(index, TIMING));
    zoom.set({ ...NO_ZOOM });
  }, [page, zoom, index, picture.id]);

  useAnimatedReaction(
    () => zoom.get().scale > 1,
    (now, before) => now !== before && scheduleOnRN(setZoomed, now),
  );

  const clampZoom = ({ scale, x, y }) => {
    'worklet';
    const spareX = Math.max(0, (fittedSize.width * scale - width) / 2);
    const spareY = Math.max(0, (fittedSize.height * scale - height) / 2);
    return { scale, x: clamp(x, -spareX, spareX), y: clamp(y, -spareY, spareY) };
  };

  /** The zoom at `targetScale` that keeps the focal point fixed. */
  const getZoomAt = (pointX, pointY, targetScale) => {
    'worklet';
    const { scale: before, x, y } = zoom.get();
    const scale = clamp(targetScale, 1, MAX_SCALE);
    const growth = scale / before - 1;
    return clampZoom({
      scale,
      x: x - (pointX - width / 2 - x) * growth,
      y: y - (pointY - height / 2 - y) * growth,
    });
  };

  const toggleZoomAt = (x, y) => {
    'worklet';
    zoom.set(withTiming(zoom.get().scale > 1 ? { ...NO_ZOOM } : getZoomAt(x, y, TAP_SCALE), TIMING));
  };

  const pinch = Gesture.Pinch().onChange(({ focalX, focalY, scaleChange }) => {
    'worklet';
    dragMode.set('picture');
    zoom.set(getZoomAt(focalX, focalY, zoom.get().scale * scaleChange));
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onBegin(({ x, y }) => {
      'worklet';
      touchedAt.set({ x, y });
    })
    .onStart(({ x, y }) => {
      'worklet';
      const from = touchedAt.get();
      if (zoom.get().scale > 1) dragMode.set('picture');
      else dragMode.set(Math.abs(y - from.y) > Math.abs(x - from.x) ? 'away' : 'page');
    })
    .onChange(({ changeX, changeY, translationX, translationY }) => {
      'worklet';
      const { scale, x, y } = zoom.get();
      if (dragMode.get() === 'picture') zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }));
      else if (dragMode.get() === 'away') dismissOffset.set(Math.max(0, translationY));
      else page.set(clamp(index - translationX / width, -0.15, count - 0.85));
    })
    .onEnd(({ translationX, velocityX }) => {
      'worklet';
      const projectedX = dragMode.get() === 'page' ? translationX + velocityX * FLING_PROJECTION_SECONDS : 0;
      const next = clamp(
        Math.abs(projectedX) > Math.min(width / 3, 200) ? index - Math.sign(projectedX) : index,
        0,
        count - 1,
      );
      if (dismissOffset.get() > DISMISS_DISTANCE) scheduleOnRN(onClose);
      else if (next !== index) scheduleOnRN(onShow, next);
      page.set(withTiming(next, TIMING));
      dismissOffset.set(withTiming(0, TIMING));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({ x, y }) => {
      'worklet';
      toggleZoomAt(x, y);
    });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    zoomed,
    toggleZoom: () => toggleZoomAt(width / 2, height / 2),
    stripStyle: useAnimatedStyle(() => ({
      transform: [{ translateX: -page.get() * width }, { translateY: dismissOffset.get() }],
    })),
    zoom,
  };
}

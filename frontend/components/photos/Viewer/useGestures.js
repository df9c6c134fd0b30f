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

const WHOLE = { scale: 1, x: 0, y: 0 };
const TAP_SCALE = 2.5;
const MAX_SCALE = 5;
const CLOSING_PULL = 120;
// How far ahead a flick is followed.
const COAST_SECONDS = 0.2;
const GLIDE = { duration: MOTION.calm };

/** Swiping turns the page, a pinch or double tap zooms, and a pull downwards closes. */
export function useGestures({ frame: { width, height }, picture, index, count, onShow, onClose }) {
  const page = useSharedValue(index);
  const pull = useSharedValue(0);
  const zoom = useSharedValue({ ...WHOLE });
  const drag = useSharedValue('page');
  const touchedAt = useSharedValue({ x: 0, y: 0 });
  const [zoomed, setZoomed] = useState(false);
  const fit = Math.min(width / picture.width, height / picture.height);
  const drawn = { width: picture.width * fit, height: picture.height * fit };

  useEffect(() => {
    page.set(withTiming(index, GLIDE));
    zoom.set({ ...WHOLE });
  }, [page, zoom, index, picture.id]);

  useAnimatedReaction(
    () => zoom.get().scale > 1,
    (now, before) => now !== before && scheduleOnRN(setZoomed, now),
  );

  const inBounds = ({ scale, x, y }) => {
    'worklet';
    const spareX = Math.max(0, (drawn.width * scale - width) / 2);
    const spareY = Math.max(0, (drawn.height * scale - height) / 2);
    return { scale, x: clamp(x, -spareX, spareX), y: clamp(y, -spareY, spareY) };
  };

  /** The zoom that keeps what is under a point there. */
  const zoomedAt = (pointX, pointY, wanted) => {
    'worklet';
    const { scale: before, x, y } = zoom.get();
    const scale = clamp(wanted, 1, MAX_SCALE);
    const growth = scale / before - 1;
    return inBounds({
      scale,
      x: x - (pointX - width / 2 - x) * growth,
      y: y - (pointY - height / 2 - y) * growth,
    });
  };

  const toggleZoomAt = (x, y) => {
    'worklet';
    zoom.set(withTiming(zoom.get().scale > 1 ? { ...WHOLE } : zoomedAt(x, y, TAP_SCALE), GLIDE));
  };

  const pinch = Gesture.Pinch().onChange(({ focalX, focalY, scaleChange }) => {
    'worklet';
    drag.set('picture');
    zoom.set(zoomedAt(focalX, focalY, zoom.get().scale * scaleChange));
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
      if (zoom.get().scale > 1) drag.set('picture');
      else drag.set(Math.abs(y - from.y) > Math.abs(x - from.x) ? 'away' : 'page');
    })
    .onChange(({ changeX, changeY, translationX, translationY }) => {
      'worklet';
      const { scale, x, y } = zoom.get();
      if (drag.get() === 'picture') zoom.set(inBounds({ scale, x: x + changeX, y: y + changeY }));
      else if (drag.get() === 'away') pull.set(Math.max(0, translationY));
      else page.set(clamp(index - translationX / width, -0.15, count - 0.85));
    })
    .onEnd(({ translationX, velocityX }) => {
      'worklet';
      const reach = drag.get() === 'page' ? translationX + velocityX * COAST_SECONDS : 0;
      const next = clamp(
        Math.abs(reach) > Math.min(width / 3, 200) ? index - Math.sign(reach) : index,
        0,
        count - 1,
      );
      if (pull.get() > CLOSING_PULL) scheduleOnRN(onClose);
      else if (next !== index) scheduleOnRN(onShow, next);
      page.set(withTiming(next, GLIDE));
      pull.set(withTiming(0, GLIDE));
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
      transform: [{ translateX: -page.get() * width }, { translateY: pull.get() }],
    })),
    zoom,
  };
}

import { useEffect, useRef } from 'react';

const STICK_TO_END = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 };
const END_THRESHOLD = 80;

/**
 * The list's `scrollingProps`, which keep the right part of a thread in view. `foundIndex` is a row to open on, or -1.
 * `revealAfterResize(index)` scrolls to a row that is about to grow, once it has.
 */
export function useScrolling(messages, foundIndex) {
  const list = useRef(null);
  const isAtEnd = useRef(foundIndex < 0);
  const height = useRef(0);
  const indexToReveal = useRef(null);

  // A message that the member has just sent comes into view, from any scroll offset.
  const unsentId = messages.findLast(({ version }) => !version)?.id;
  useEffect(() => {
    if (unsentId) list.current?.scrollToEnd();
  }, [unsentId]);

  const scrollingProps = {
    ref: list,
    initialScrollIndex: foundIndex < 0 ? undefined : foundIndex,
    maintainVisibleContentPosition: STICK_TO_END,
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      isAtEnd.current = contentSize.height - contentOffset.y - layoutMeasurement.height < END_THRESHOLD;
    },
    // A keyboard or a growing composer must not cover the message that is being answered.
    onLayout({ nativeEvent: { layout } }) {
      if (isAtEnd.current && layout.height < height.current) list.current?.scrollToEnd({ animated: false });
      height.current = layout.height;
    },
    onContentSizeChange() {
      if (indexToReveal.current === null) return;
      list.current?.scrollToIndex({ index: indexToReveal.current, animated: true });
      indexToReveal.current = null;
    },
  };
  function revealAfterResize(index) {
    indexToReveal.current = index;
  }
  return { scrollingProps, revealAfterResize };
}

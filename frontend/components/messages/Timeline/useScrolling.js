import { useEffect, useRef } from 'react';

const FOLLOW_THE_END = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 };
const NEAR_THE_END = 80;

/** The list props that keep the right part of a thread in view. `foundIndex` is a message to open on, or -1. */
export function useScrolling(messages, foundIndex) {
  const list = useRef(null);
  const atEnd = useRef(foundIndex < 0);
  const height = useRef(0);

  // What one has just written comes into view, however far up one had scrolled.
  const justWritten = messages.findLast(({ version }) => !version)?.id;
  useEffect(() => {
    if (justWritten) list.current?.scrollToEnd();
  }, [justWritten]);

  return {
    ref: list,
    initialScrollIndex: foundIndex < 0 ? undefined : foundIndex,
    maintainVisibleContentPosition: FOLLOW_THE_END,
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      atEnd.current = contentSize.height - contentOffset.y - layoutMeasurement.height < NEAR_THE_END;
    },
    // A keyboard or a growing composer must not cover the words that are being answered.
    onLayout({ nativeEvent: { layout } }) {
      if (atEnd.current && layout.height < height.current) list.current?.scrollToEnd({ animated: false });
      height.current = layout.height;
    },
  };
}

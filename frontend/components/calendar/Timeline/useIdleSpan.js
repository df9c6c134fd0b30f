import { createContext, useEffect, useRef, useState } from 'react';

/** The visible `{ left, right }` of the time axis in points, or null while it scrolls. */
export const IdleSpanContext = createContext(null);

/** Returns `[idleSpan, reportScrollX]`. `idleSpan` is null until `delayMs` after the last report. */
export function useIdleSpan(initialX, viewportWidth, delayMs) {
  const [idleScrollX, setIdleScrollX] = useState(initialX);
  const lastX = useRef(initialX);
  const timer = useRef(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  function reportScrollX(x) {
    // A browser also reports the unchanged `x` during a vertical scroll.
    if (x === lastX.current) return;
    lastX.current = x;
    setIdleScrollX(null);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setIdleScrollX(x), delayMs);
  }

  const idleSpan = idleScrollX === null ? null : { left: idleScrollX, right: idleScrollX + viewportWidth };
  return [idleSpan, reportScrollX];
}

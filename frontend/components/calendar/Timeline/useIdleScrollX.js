import { createContext, useEffect, useRef, useState } from 'react';

/** The timeline's horizontal scroll offset, or null while it scrolls. */
export const IdleScrollXContext = createContext(null);

/** Returns `[idleScrollX, reportScrollX]`. `idleScrollX` is null until `delayMs` after the last report. */
export function useIdleScrollX(initialX, delayMs) {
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

  return [idleScrollX, reportScrollX];
}

import { startTransition, useEffect, useRef, useState } from 'react';

/**
 * Like `useState`, but each value renders in a transition, and only one transition runs at a time: the latest value
 * waits for it to commit. A transition for every scroll event could restart a slow render until the scroll ends.
 */
export function useTransitionState(initialValue) {
  const [value, setValue] = useState(initialValue);
  const committedValue = useRef(initialValue);
  const latestValue = useRef(initialValue);

  useEffect(() => {
    committedValue.current = value;
    if (latestValue.current !== value) startTransition(() => setValue(latestValue.current));
  }, [value]);

  function requestValue(nextValue) {
    const isIdle = latestValue.current === committedValue.current;
    latestValue.current = nextValue;
    if (isIdle) startTransition(() => setValue(nextValue));
  }

  return [value, requestValue];
}

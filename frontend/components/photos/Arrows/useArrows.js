import { useState } from 'react';
import { useWide } from '@/hooks/useWide';

/** Whether a view needs arrows: on a wide layout, or once the `onPointerMove` given to it has seen a mouse. */
export function useArrows() {
  const wide = useWide();
  const [mouse, setMouse] = useState(false);
  return {
    needsArrows: wide || mouse,
    onPointerMove: ({ nativeEvent }) => setMouse(nativeEvent.pointerType === 'mouse'),
  };
}

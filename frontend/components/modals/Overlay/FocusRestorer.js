import { useEffect, useState } from 'react';
import { focusElement, getFocusedElement } from '@/services/device/focus';

/**
 * Returns focus to the control that opened an overlay, in a browser. Render it before Modal, which records that
 * control too late for an `autoFocus` field, and scrolls to it even when a virtualised list has recycled its row.
 */
export default function FocusRestorer() {
  const [trigger] = useState(getFocusedElement);
  useEffect(() => {
    // Leaves Modal no element to restore.
    if (!trigger?.closest('[aria-modal]')) trigger?.blur();
    return () => {
      if (!getFocusedElement()) focusElement(trigger);
    };
  }, [trigger]);
  return null;
}

import { useEffect, useState } from 'react';
import { focusElement, getFocusedElement } from '@/services/device/focus';

/**
 * Returns focus to the control that opened an overlay. Modal records that control only after mounting,
 * by when an `autoFocus` field inside it has already taken focus.
 */
export function useFocusReturn() {
  const [trigger] = useState(getFocusedElement);
  useEffect(
    () => () => {
      if (!getFocusedElement()) focusElement(trigger);
    },
    [trigger],
  );
}

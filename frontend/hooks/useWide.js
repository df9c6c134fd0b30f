import { useSyncExternalStore } from 'react';
import { getLayoutWidth, subscribeToLayoutWidth } from '@/services/layout-width';
import { LAYOUT } from '@/styles/theme';

/** Whether the window has room for the sidebar, or is at least `minWidth` wide. Constant while a sheet is open. */
export function useWide(minWidth = LAYOUT.wideFrom) {
  return useSyncExternalStore(subscribeToLayoutWidth, () => getLayoutWidth() >= minWidth);
}

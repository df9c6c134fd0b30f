import { useWindowDimensions } from 'react-native';
import { LAYOUT } from '@/styles/theme';

/** Whether the window has room for the sidebar, or is at least `from` wide. */
export function useWide(from = LAYOUT.wideFrom) {
  return useWindowDimensions().width >= from;
}

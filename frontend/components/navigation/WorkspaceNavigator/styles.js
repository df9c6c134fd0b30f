import { Platform, StyleSheet } from 'react-native';
import { COLORS, LAYOUT } from '@/styles/theme';

export default StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row', backgroundColor: COLORS.page },
  list: { width: LAYOUT.listPane, maxWidth: '36%', borderRightWidth: 1, borderRightColor: COLORS.line },
  main: { flex: 1 },
  screen: { flex: 1, ...Platform.select({ web: { backgroundColor: COLORS.page, contain: 'strict' } }) },
  // Skips painting, and keeps the layout for the way back.
  coveredScreen: { ...Platform.select({ web: { contentVisibility: 'hidden' } }) },
});

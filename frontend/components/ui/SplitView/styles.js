import { StyleSheet } from 'react-native';
import { COLORS, LAYOUT } from '@/styles/theme';

export default StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: COLORS.page },
  main: { flex: 1 },
  aside: { width: LAYOUT.asidePane, borderLeftWidth: 1, borderLeftColor: COLORS.line },
});

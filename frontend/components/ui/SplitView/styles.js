import { StyleSheet } from 'react-native';
import { COLORS, LAYOUT } from '@/styles/theme';

export default StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: COLORS.page },
  list: { width: LAYOUT.listPane, maxWidth: '46%', borderRightWidth: 1, borderRightColor: COLORS.line },
  main: { flex: 1 },
  aside: { width: LAYOUT.asidePane, borderLeftWidth: 1, borderLeftColor: COLORS.line },
});

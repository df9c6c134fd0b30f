import { StyleSheet } from 'react-native';
import { COLORS, LAYOUT } from '@/styles/theme';

export default StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row', backgroundColor: COLORS.page },
  list: { width: LAYOUT.listPane, maxWidth: '36%', borderRightWidth: 1, borderRightColor: COLORS.line },
  main: { flex: 1 },
});

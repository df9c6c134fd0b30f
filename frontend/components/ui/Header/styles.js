import { StyleSheet } from 'react-native';
import { LAYOUT, SPACE } from '@/styles/theme';

export default StyleSheet.create({
  header: { paddingHorizontal: LAYOUT.gutter, paddingTop: SPACE.lg, paddingBottom: 10 },
  titleButton: { flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: LAYOUT.touch },
  bar: { minHeight: LAYOUT.touch },
});

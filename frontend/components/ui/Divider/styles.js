import { StyleSheet } from 'react-native';
import { COLORS, LAYOUT } from '@/styles/theme';

export default StyleSheet.create({
  line: { height: 1, alignSelf: 'stretch', backgroundColor: COLORS.line },
  inset: { marginHorizontal: LAYOUT.gutter },
});

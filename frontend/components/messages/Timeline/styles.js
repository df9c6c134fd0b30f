import { StyleSheet } from 'react-native';
import { LAYOUT, SPACE } from '@/styles/theme';

export default StyleSheet.create({
  content: { paddingHorizontal: LAYOUT.gutter },
  empty: { flexGrow: 1, paddingHorizontal: LAYOUT.gutter },
  entry: { paddingTop: SPACE.xxs, paddingBottom: SPACE.md - SPACE.xxs },
  waiting: { marginTop: -SPACE.sm, paddingLeft: SPACE.xs },
  day: { paddingTop: SPACE.xs },
});

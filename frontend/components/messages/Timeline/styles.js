import { StyleSheet } from 'react-native';
import { LAYOUT, SPACE } from '@/styles/theme';

export default StyleSheet.create({
  content: { paddingHorizontal: LAYOUT.gutter },
  entry: { paddingBottom: SPACE.md },
  day: { paddingTop: SPACE.xs },
});

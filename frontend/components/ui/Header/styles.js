import { StyleSheet } from 'react-native';
import { LAYOUT, SPACE, TYPE } from '@/styles/theme';

export default StyleSheet.create({
  header: { paddingHorizontal: LAYOUT.gutter, paddingTop: SPACE.lg, paddingBottom: 10 },
  titleButton: { flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: LAYOUT.touch },
  bar: { minHeight: LAYOUT.touch },
  // Reserves the subtitle's line, so that the buttons stay in position from tab to tab.
  largeBar: { minHeight: TYPE.title.lineHeight + SPACE.xxs + TYPE.overline.lineHeight },
});

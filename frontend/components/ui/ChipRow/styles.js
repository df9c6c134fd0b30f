import { StyleSheet } from 'react-native';
import { LAYOUT, SPACE } from '@/styles/theme';

export default StyleSheet.create({
  // A chip's touch target is taller than the chip, and the negative margins give that room back.
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm, marginVertical: -SPACE.xs },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -LAYOUT.gutter, marginVertical: -SPACE.xs },
  line: { gap: SPACE.sm, paddingHorizontal: LAYOUT.gutter },
});

import { StyleSheet } from 'react-native';
import { LAYOUT, SPACE } from '@/styles/theme';

export default StyleSheet.create({
  // A chip's touch target is taller than the chip, and the negative margins give that room back.
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm, marginVertical: -SPACE.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  cell: { paddingHorizontal: SPACE.xs },
  scroller: { marginHorizontal: -LAYOUT.gutter, marginVertical: -SPACE.xs },
  line: { gap: SPACE.sm, paddingHorizontal: LAYOUT.gutter },
  overflowCue: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 0,
    width: 32,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACE.xxs,
    pointerEvents: 'none',
  },
});

import { StyleSheet } from 'react-native';
import { COLORS, LAYOUT, RADII, SPACE } from '@/styles/theme';

export const BAR_HEIGHT = LAYOUT.touch + 2 * SPACE.md;

export default StyleSheet.create({
  column: { width: '100%', maxWidth: LAYOUT.readable, alignSelf: 'center' },
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  solid: {
    backgroundColor: COLORS.page,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.line,
    pointerEvents: 'auto',
  },
  buttons: { height: BAR_HEIGHT, paddingHorizontal: LAYOUT.gutter, pointerEvents: 'box-none' },
  insideFrame: { marginTop: SPACE.lg, paddingHorizontal: LAYOUT.gutter + SPACE.md },
  barTitle: { pointerEvents: 'none' },
  frame: {
    marginTop: SPACE.lg,
    marginHorizontal: LAYOUT.gutter,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  cover: { width: '100%', aspectRatio: 1.4 },
  wideCover: { width: '100%', aspectRatio: 2.3 },
  body: { paddingBottom: SPACE.xl },
});

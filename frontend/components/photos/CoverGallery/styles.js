import { StyleSheet } from 'react-native';
import { COLORS, SPACE } from '@/styles/theme';

export default StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: COLORS.inset },
  shape: { width: '100%', aspectRatio: 1.4 },
  pages: { position: 'absolute', inset: 0 },
  page: { height: '100%' },
  foot: {
    position: 'absolute',
    left: SPACE.huge,
    right: SPACE.md,
    bottom: SPACE.md,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: SPACE.xs,
    pointerEvents: 'none',
  },
  caption: { flexShrink: 1 },
});

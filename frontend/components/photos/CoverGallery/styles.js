import { StyleSheet } from 'react-native';
import { COLORS, SPACE } from '@/styles/theme';

export default StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: COLORS.inset },
  pages: { position: 'absolute', inset: 0 },
  page: { height: '100%' },
  footer: {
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

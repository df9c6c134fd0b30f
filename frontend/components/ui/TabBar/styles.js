import { StyleSheet } from 'react-native';
import { COLORS, RADII, SHADOWS, SPACE } from '@/styles/theme';

export default StyleSheet.create({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingHorizontal: SPACE.md,
    pointerEvents: 'box-none',
  },
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 520,
    height: 65,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.lineStrong,
    backgroundColor: COLORS.bar,
    boxShadow: SHADOWS.floating,
  },
});

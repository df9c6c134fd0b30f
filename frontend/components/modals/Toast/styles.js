import { StyleSheet } from 'react-native';
import { COLORS, LAYOUT, RADII, SHADOWS, SPACE } from '@/styles/theme';

export default StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    paddingHorizontal: LAYOUT.gutter,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    width: '100%',
    maxWidth: LAYOUT.narrow,
    paddingHorizontal: 14,
    pointerEvents: 'box-none',
  },
  background: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADII.row,
    borderWidth: 1,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.floating,
    pointerEvents: 'none',
  },
  message: { flex: 1, paddingVertical: 15, pointerEvents: 'none' },
  text: { flex: 1, fontSize: 14 },
});

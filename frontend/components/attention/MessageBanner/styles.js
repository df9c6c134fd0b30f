import { StyleSheet } from 'react-native';
import { COLORS, LAYOUT, RADII, SHADOWS, SPACE } from '@/styles/theme';

export default StyleSheet.create({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    padding: SPACE.sm,
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: LAYOUT.narrow,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.lineStrong,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.floating,
  },
});

import { StyleSheet } from 'react-native';
import { COLORS, RADII, SPACE } from '@/styles/theme';

export default StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: -SPACE.xs,
    borderRadius: RADII.row,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: COLORS.accent,
    backgroundColor: COLORS.onPhoto,
    pointerEvents: 'none',
  },
});

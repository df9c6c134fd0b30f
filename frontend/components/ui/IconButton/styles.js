import { StyleSheet } from 'react-native';
import { COLORS, LAYOUT, RADII, SHADOWS } from '@/styles/theme';

export default StyleSheet.create({
  button: { width: LAYOUT.touch, height: LAYOUT.touch, borderRadius: RADII.pill },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
  glass: { backgroundColor: COLORS.surface, borderWidth: 1, borderColor: COLORS.line },
  primary: { boxShadow: SHADOWS.glow },
  onPhoto: { backgroundColor: COLORS.onPhoto },
  count: { position: 'absolute', top: -3, right: -3 },
});

import { StyleSheet } from 'react-native';
import { COLORS, LAYOUT, RADII, SURFACES } from '@/styles/theme';

export default StyleSheet.create({
  button: {
    width: LAYOUT.touch,
    height: LAYOUT.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  glass: { backgroundColor: COLORS.surface, borderWidth: 1, borderColor: COLORS.line },
  primary: SURFACES.accent,
  onPhoto: { backgroundColor: COLORS.onPhoto },
  count: { position: 'absolute', top: -4, right: -4 },
});

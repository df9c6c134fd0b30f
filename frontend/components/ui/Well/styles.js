import { StyleSheet } from 'react-native';
import { COLORS, LAYOUT, RADII, SHADOWS, SURFACES, TONES } from '@/styles/theme';

export default StyleSheet.create({
  well: {
    ...SURFACES.inset,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: LAYOUT.control,
    paddingLeft: 14,
    borderRadius: RADII.control,
  },
  focused: { borderColor: COLORS.accent, boxShadow: SHADOWS.focus },
  invalid: { borderColor: TONES.red.ink, boxShadow: `0 0 0 3px ${TONES.red.fill}` },
  icon: { alignSelf: 'flex-start', justifyContent: 'center', height: LAYOUT.control - 2, marginRight: 10 },
});

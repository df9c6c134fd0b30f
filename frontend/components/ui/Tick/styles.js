import { StyleSheet } from 'react-native';
import { COLORS, RADII } from '@/styles/theme';

export default StyleSheet.create({
  ring: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: COLORS.faint,
  },
  checked: { backgroundColor: COLORS.accent, borderColor: COLORS.accent },
});

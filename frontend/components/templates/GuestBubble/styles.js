import { StyleSheet } from 'react-native';
import { COLORS, RADII, SPACE } from '@/styles/theme';

export default StyleSheet.create({
  bubble: {
    padding: SPACE.md,
    borderRadius: RADII.row,
    borderBottomRightRadius: 6,
    backgroundColor: COLORS.accentDeep,
  },
});

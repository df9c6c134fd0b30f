import { StyleSheet } from 'react-native';
import { LAYOUT, RADII, SPACE } from '@/styles/theme';

export default StyleSheet.create({
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    minWidth: LAYOUT.touch,
    minHeight: LAYOUT.touch,
    borderRadius: RADII.control,
  },
});

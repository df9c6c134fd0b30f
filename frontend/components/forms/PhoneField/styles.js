import { StyleSheet } from 'react-native';
import { RADII, SPACE } from '@/styles/theme';

export default StyleSheet.create({
  country: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderRadius: RADII.control,
  },
});

import { StyleSheet } from 'react-native';
import { RADII, SPACE, SURFACES } from '@/styles/theme';

export default StyleSheet.create({
  tile: {
    ...SURFACES.glass,
    flex: 1,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADII.row,
  },
  pills: { marginTop: SPACE.xs },
});

import { StyleSheet } from 'react-native';
import { COLORS, LAYOUT, SPACE, SURFACES } from '@/styles/theme';

export default StyleSheet.create({
  composer: { marginTop: -SPACE.xs },
  box: {
    ...SURFACES.inset,
    minHeight: LAYOUT.touch,
    maxHeight: 160,
    borderRadius: LAYOUT.touch / 2,
    backgroundColor: COLORS.page,
    paddingLeft: SPACE.lg,
    paddingTop: 10,
    paddingBottom: 10,
  },
});

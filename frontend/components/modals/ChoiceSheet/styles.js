import { StyleSheet } from 'react-native';
import { LAYOUT, RADII, SPACE, SURFACES } from '@/styles/theme';

export default StyleSheet.create({
  // A choice that is switched off is not dimmed, since its detail says why.
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: LAYOUT.control,
    padding: 10,
    borderRadius: RADII.row,
    opacity: 1,
  },
  chosen: { backgroundColor: SURFACES.selected.backgroundColor },
  shortList: { gap: SPACE.xxs, marginHorizontal: -10 },
  longList: { paddingHorizontal: LAYOUT.gutter - 10, paddingBottom: SPACE.lg },
  search: { paddingHorizontal: LAYOUT.gutter, paddingTop: SPACE.xs, paddingBottom: SPACE.md },
});

import { StyleSheet } from 'react-native';
import { COLORS, RADII, SPACE } from '@/styles/theme';

const TILE = { borderRadius: RADII.control, overflow: 'hidden', backgroundColor: COLORS.inset };

export default StyleSheet.create({
  // Files reach nearer to the bubble's edge than its text does.
  list: { gap: SPACE.xs, marginHorizontal: -SPACE.sm, marginBottom: SPACE.xxs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  fullTile: { ...TILE, width: '100%' },
  halfTile: { ...TILE, flexBasis: '40%', flexGrow: 1, height: 136 },
  uploadTile: { ...TILE, height: 180 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.sm,
    borderRadius: RADII.control,
    backgroundColor: COLORS.inset,
  },
});

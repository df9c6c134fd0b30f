import { StyleSheet } from 'react-native';
import { COLORS, RADII, SPACE } from '@/styles/theme';

export default StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  cell: { padding: SPACE.xs },
  third: { width: '33.33%' },
  quarter: { width: '25%' },
  tile: {
    width: '100%',
    aspectRatio: 1.27,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    overflow: 'hidden',
    backgroundColor: COLORS.inset,
  },
  add: { borderWidth: 1, borderStyle: 'dashed', borderColor: COLORS.accent, backgroundColor: COLORS.clear },
  dimmed: { position: 'absolute', inset: 0, opacity: 0.35 },
  cover: { position: 'absolute', top: 6, left: 6 },
  refusal: { position: 'absolute', bottom: 6, left: 6 },
});

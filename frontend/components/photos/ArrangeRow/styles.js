import { StyleSheet } from 'react-native';
import { COLORS, LAYOUT, RADII, SPACE } from '@/styles/theme';

export default StyleSheet.create({
  slot: { paddingHorizontal: LAYOUT.gutter, paddingVertical: SPACE.xs },
  card: { borderRadius: RADII.row, userSelect: 'none' },
  handle: { width: LAYOUT.touch, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  browserHandle: { touchAction: 'none', cursor: 'grab' },
  thumb: {
    width: 92,
    height: 68,
    marginVertical: SPACE.sm,
    borderRadius: RADII.tile,
    overflow: 'hidden',
    backgroundColor: COLORS.inset,
  },
  textColumn: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: SPACE.xxs,
    paddingLeft: SPACE.md,
  },
  refusal: { paddingHorizontal: SPACE.lg },
});

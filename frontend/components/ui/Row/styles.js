import { StyleSheet } from 'react-native';
import { LAYOUT, RADII, SPACE, SURFACES } from '@/styles/theme';

export default StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  selected: SURFACES.selected,
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 56,
    paddingHorizontal: LAYOUT.gutter,
    paddingVertical: SPACE.md,
  },
  // The radius shapes the focus ring, which a card's corners would otherwise clip.
  afterControl: {
    paddingLeft: SPACE.xs,
    borderTopRightRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  beforeAction: { paddingRight: SPACE.md, borderRadius: RADII.card },
  value: { maxWidth: '50%' },
  control: { paddingLeft: 7 },
  action: { paddingRight: SPACE.md },
});

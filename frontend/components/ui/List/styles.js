import { StyleSheet } from 'react-native';
import { COLORS, RADII, SPACE } from '@/styles/theme';

export default StyleSheet.create({
  // Each cell carries half a gap on either side, so that columns space themselves.
  apart: { gap: SPACE.md, paddingHorizontal: SPACE.md / 2, paddingBottom: SPACE.md },
  joined: {
    // FlashList places rows to within a point, so each reaches under the next to hide the seam.
    paddingBottom: 1,
    marginBottom: -1,
    marginHorizontal: SPACE.md / 2,
    backgroundColor: COLORS.card,
    borderColor: COLORS.line,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    marginBottom: SPACE.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});

import { StyleSheet } from 'react-native';
import { COLORS, RADII, SPACE, TONES } from '@/styles/theme';
import { BAR_MARGIN } from '../geometry';

export default StyleSheet.create({
  target: { position: 'absolute', borderRadius: RADII.row },
  bar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: BAR_MARGIN,
    marginHorizontal: SPACE.xxs,
    borderRadius: RADII.row,
  },
  hiddenLabel: { opacity: 0 },
  name: { flexShrink: 1 },
  compact: { marginVertical: SPACE.xxs },
  cancelled: { borderWidth: 1, borderStyle: 'dashed', borderColor: COLORS.faint },
  blocked: { backgroundColor: COLORS.raised },
  // The gap keeps the red outline distinct from a pink bar.
  clashing: {
    outlineWidth: 2,
    outlineStyle: 'solid',
    outlineColor: TONES.red.ink,
    outlineOffset: 1.5,
    marginHorizontal: 5,
  },
});

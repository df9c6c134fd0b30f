import { StyleSheet } from 'react-native';
import { COLORS, RADII, SPACE, TONES } from '@/styles/theme';

export default StyleSheet.create({
  target: { position: 'absolute', borderRadius: RADII.row },
  bar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: 10,
    marginBottom: SPACE.xxs,
    marginHorizontal: SPACE.xxs,
    borderRadius: RADII.row,
  },
  label: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: SPACE.xs },
  hiddenLabel: { opacity: 0 },
  name: { flexShrink: 1 },
  compact: { marginTop: 1, marginBottom: 3 },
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

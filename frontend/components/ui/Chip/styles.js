import { StyleSheet } from 'react-native';
import { LAYOUT, RADII, SURFACES } from '@/styles/theme';

export default StyleSheet.create({
  target: { minHeight: LAYOUT.touch, maxWidth: 280, justifyContent: 'center', borderRadius: RADII.pill },
  chip: {
    ...SURFACES.inset,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    minWidth: LAYOUT.touch,
    paddingHorizontal: 13,
    borderRadius: RADII.pill,
  },
  // Glyphs carry their own side bearings, so they need less padding than text.
  withIcon: { paddingLeft: 10 },
  withCaret: { paddingRight: 9 },
  caret: { marginLeft: -2, marginTop: 2 },
  label: { flexShrink: 1 },
});

import { StyleSheet } from 'react-native';
import { LAYOUT, RADII, SPACE, SURFACES, TONES } from '@/styles/theme';

export default StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
    minHeight: LAYOUT.control,
    minWidth: LAYOUT.touch,
    paddingHorizontal: SPACE.lg + SPACE.xs,
    paddingVertical: SPACE.xs,
    borderRadius: RADII.control,
  },
  small: { minHeight: LAYOUT.touch, paddingHorizontal: SPACE.lg },
  primary: SURFACES.accent,
  secondary: SURFACES.inset,
  danger: { backgroundColor: TONES.red.fill, borderWidth: 1, borderColor: TONES.red.rim },
  text: { minHeight: LAYOUT.touch, paddingHorizontal: SPACE.xs },
  grow: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACE.md },
  busy: { opacity: 1 },
  label: { flexShrink: 1 },
  smallLabel: { fontSize: 14 },
  hidden: { opacity: 0 },
  spinner: { position: 'absolute', inset: 0 },
});

import { StyleSheet } from 'react-native';
import { COLORS, LAYOUT, RADII, SPACE, SURFACES } from '@/styles/theme';

export default StyleSheet.create({
  background: {
    backgroundColor: COLORS.card,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    boxShadow: `inset 0 1px 0 ${COLORS.lineStrong}`,
  },
  grip: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACE.sm,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.lineStrong,
  },
  header: { paddingHorizontal: LAYOUT.gutter, paddingTop: SPACE.sm, paddingBottom: SPACE.md },
  content: { gap: SPACE.lg, padding: LAYOUT.gutter, paddingTop: SPACE.xs },
  fill: { flex: 1 },
  footer: { borderTopWidth: 1, borderTopColor: COLORS.line },
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.huge,
    paddingHorizontal: LAYOUT.gutter,
    pointerEvents: 'box-none',
  },
  panel: {
    ...SURFACES.glass,
    width: 500,
    maxWidth: '100%',
    maxHeight: '100%',
    paddingTop: SPACE.sm,
    borderRadius: RADII.sheet,
    overflow: 'hidden',
  },
  tallPanel: { height: 640 },
});

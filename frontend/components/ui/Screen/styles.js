import { StyleSheet } from 'react-native';
import { COLORS, LAYOUT, SPACE } from '@/styles/theme';

export default StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.page, overflow: 'hidden' },
  column: { width: '100%', maxWidth: LAYOUT.readable, alignSelf: 'center' },
  narrow: { maxWidth: LAYOUT.narrow },
  content: { flexGrow: 1, gap: SPACE.lg, paddingHorizontal: LAYOUT.gutter, paddingTop: SPACE.xs },
  centred: { justifyContent: 'center', paddingTop: SPACE.xl },
  bare: { flex: 1 },
  footer: { backgroundColor: COLORS.inset, borderTopWidth: 1, borderTopColor: COLORS.line },
  footerContent: { gap: SPACE.md, paddingHorizontal: LAYOUT.gutter, paddingVertical: SPACE.md },
  glow: {
    position: 'absolute',
    top: '-28%',
    left: '-50%',
    right: '-50%',
    height: '100%',
    pointerEvents: 'none',
  },
});

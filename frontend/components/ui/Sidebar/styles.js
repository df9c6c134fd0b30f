import { StyleSheet } from 'react-native';
import { COLORS, LAYOUT, SPACE } from '@/styles/theme';

export default StyleSheet.create({
  sidebar: {
    width: LAYOUT.sidebar,
    backgroundColor: COLORS.inset,
    borderRightWidth: 1,
    borderRightColor: COLORS.line,
  },
  brand: { paddingHorizontal: 22, paddingTop: 22, paddingBottom: SPACE.md },
  footer: { borderTopWidth: 1, borderTopColor: COLORS.line },
});

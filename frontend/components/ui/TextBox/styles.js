import { StyleSheet } from 'react-native';
import { COLORS, FONTS, LAYOUT, SPACE } from '@/styles/theme';

export default StyleSheet.create({
  // Safari zooms in on an input whose text is under 16 points.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: LAYOUT.control - 2,
    paddingLeft: 0,
    paddingRight: SPACE.md,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: COLORS.text,
  },
  multiline: { maxHeight: 246, paddingTop: 13, paddingBottom: 13, lineHeight: 22, textAlignVertical: 'top' },
});

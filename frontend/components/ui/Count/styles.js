import { StyleSheet } from 'react-native';
import { FONTS, RADII } from '@/styles/theme';

export default StyleSheet.create({
  dot: {
    minWidth: 19,
    minHeight: 19,
    paddingHorizontal: 5,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  figure: { fontFamily: FONTS.bold, fontSize: 11 },
});

import { StyleSheet } from 'react-native';
import { FONTS, LAYOUT, SPACE } from '@/styles/theme';

export default StyleSheet.create({
  label: { paddingHorizontal: SPACE.xs },
  figure: { width: LAYOUT.touch },
  wideFigure: { width: 72 },
  digits: { paddingRight: 0, fontFamily: FONTS.bold, fontSize: 18, textAlign: 'center' },
});

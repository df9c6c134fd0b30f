import { StyleSheet } from 'react-native';
import { COLORS, FONTS, SPACE } from '@/styles/theme';

export const browserInput = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  padding: `0 ${SPACE.md}px 0 0`,
  border: 0,
  background: 'none',
  color: COLORS.text,
  font: `16px ${FONTS.regular}`,
  cursor: 'pointer',
};

export default StyleSheet.create({
  slot: { alignSelf: 'stretch' },
  value: { fontSize: 16 },
  disabled: { opacity: 0.45 },
  picker: { alignSelf: 'center' },
});

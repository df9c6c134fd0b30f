import { StyleSheet } from 'react-native';
import { COLORS } from '@/styles/theme';

export default StyleSheet.create({
  lit: { backgroundColor: COLORS.wash },
  hovered: { filter: 'brightness(1.12)' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});

import { StyleSheet } from 'react-native';
import { COLORS } from '@/styles/theme';

export default StyleSheet.create({
  text: { color: COLORS.text, textAlign: 'left' },
  fromRight: { writingDirection: 'rtl', textAlign: 'right' },
  grow: { flex: 1 },
  struck: { textDecorationLine: 'line-through', color: COLORS.muted },
});

import { StyleSheet } from 'react-native';
import { COLORS } from '@/styles/theme';

export default StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: COLORS.inset },
  shape: { width: '100%', aspectRatio: 2.2 },
  fill: { position: 'absolute', inset: 0 },
});

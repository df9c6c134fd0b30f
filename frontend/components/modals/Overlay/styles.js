import { StyleSheet } from 'react-native';
import { COLORS } from '@/styles/theme';

export default StyleSheet.create({
  fill: { flex: 1, cursor: 'auto' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: COLORS.scrim },
});

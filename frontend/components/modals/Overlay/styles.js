import { Platform, StyleSheet } from 'react-native';
import { COLORS } from '@/styles/theme';

export default StyleSheet.create({
  fill: { flex: 1, cursor: 'auto' },
  layer: { flex: 1, overflow: Platform.OS === 'web' ? 'clip' : 'hidden' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: COLORS.scrim },
});

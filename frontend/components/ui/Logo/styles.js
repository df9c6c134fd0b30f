import { StyleSheet } from 'react-native';
import { COLORS, SHADOWS } from '@/styles/theme';

export default StyleSheet.create({
  tile: { backgroundColor: COLORS.accent },
  glow: { boxShadow: SHADOWS.halo },
});

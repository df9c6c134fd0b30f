import { StyleSheet } from 'react-native';
import { COLORS, RADII, SPACE } from '@/styles/theme';

export default StyleSheet.create({
  bone: { backgroundColor: COLORS.line, borderRadius: RADII.tile },
  tile: { width: 40, height: 40 },
  line: { width: '84%', height: 11, marginVertical: SPACE.xs },
});

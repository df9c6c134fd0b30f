import { StyleSheet } from 'react-native';
import { COLORS, RADII, SPACE } from '@/styles/theme';

export default StyleSheet.create({
  track: { height: 6, marginVertical: SPACE.xs, borderRadius: RADII.pill, backgroundColor: COLORS.line },
  filled: { height: '100%', borderRadius: RADII.pill },
});

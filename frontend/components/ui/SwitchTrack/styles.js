import { StyleSheet } from 'react-native';
import { COLORS, RADII } from '@/styles/theme';

export default StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: RADII.pill, backgroundColor: COLORS.raised },
  on: { backgroundColor: COLORS.accent },
  knob: { width: 24, height: 24, borderRadius: RADII.pill, backgroundColor: COLORS.text },
});

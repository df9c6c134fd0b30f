import { StyleSheet } from 'react-native';
import { LAYOUT, RADII } from '@/styles/theme';

export default StyleSheet.create({
  thumb: { width: LAYOUT.control * 1.3, height: LAYOUT.control, borderRadius: RADII.tile },
});

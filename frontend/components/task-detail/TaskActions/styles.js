import { StyleSheet } from 'react-native';
import { LAYOUT, SPACE } from '@/styles/theme';

export default StyleSheet.create({
  camera: { width: LAYOUT.control, height: LAYOUT.control },
  issue: { paddingHorizontal: SPACE.md },
});

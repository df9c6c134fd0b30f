import { StyleSheet } from 'react-native';
import { RADII, SPACE } from '@/styles/theme';

export default StyleSheet.create({
  target: { borderRadius: RADII.control },
  value: { fontSize: 16 },
  caret: { marginLeft: SPACE.xs, marginRight: SPACE.md },
});

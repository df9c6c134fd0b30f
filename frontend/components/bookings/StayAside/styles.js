import { StyleSheet } from 'react-native';
import { SPACE } from '@/styles/theme';

export default StyleSheet.create({
  top: { paddingTop: SPACE.md },
  caption: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});

import { StyleSheet } from 'react-native';
import { SPACE } from '@/styles/theme';

export default StyleSheet.create({
  cover: { width: '100%', aspectRatio: 2.15 },
  state: { position: 'absolute', top: SPACE.md, left: SPACE.md, right: SPACE.md },
  textColumn: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});

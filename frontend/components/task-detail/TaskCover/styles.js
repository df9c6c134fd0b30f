import { StyleSheet } from 'react-native';
import { SPACE } from '@/styles/theme';

export default StyleSheet.create({
  cover: { width: '100%', aspectRatio: 3.8 },
  turnover: { position: 'absolute', top: SPACE.md, left: SPACE.md },
  pending: { position: 'absolute', top: SPACE.md, right: SPACE.md },
});

import { StyleSheet } from 'react-native';
import { SPACE } from '@/styles/theme';

export default StyleSheet.create({
  group: { gap: 6 },
  inRow: { alignSelf: 'flex-start' },
  words: { paddingHorizontal: SPACE.xs },
});

import { StyleSheet } from 'react-native';
import { LAYOUT, SPACE } from '@/styles/theme';

export default StyleSheet.create({
  empty: { flexGrow: 1, paddingVertical: SPACE.huge, paddingHorizontal: LAYOUT.gutter },
  words: { width: '100%', maxWidth: 320, marginBottom: SPACE.xs },
});

import { StyleSheet } from 'react-native';
import { RADII, SPACE } from '@/styles/theme';

export default StyleSheet.create({
  notice: { paddingHorizontal: SPACE.md, borderRadius: RADII.row },
  words: { paddingVertical: SPACE.md },
  action: { maxWidth: '40%' },
});

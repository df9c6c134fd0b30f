import { StyleSheet } from 'react-native';
import { LAYOUT } from '@/styles/theme';

export default StyleSheet.create({
  refusal: { paddingHorizontal: LAYOUT.gutter },
});

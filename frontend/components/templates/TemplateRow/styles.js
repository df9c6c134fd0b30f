import { StyleSheet } from 'react-native';
import { LAYOUT, SPACE } from '@/styles/theme';

export default StyleSheet.create({
  switch: { minHeight: LAYOUT.control, justifyContent: 'center', paddingHorizontal: SPACE.sm },
});

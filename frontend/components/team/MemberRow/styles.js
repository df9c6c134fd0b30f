import { StyleSheet } from 'react-native';
import { SPACE } from '@/styles/theme';

export default StyleSheet.create({
  pills: { marginTop: SPACE.xs },
});

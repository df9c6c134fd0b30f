import { StyleSheet } from 'react-native';
import { SPACE } from '@/styles/theme';

export default StyleSheet.create({
  content: { flexShrink: 1 },
  action: { alignSelf: 'flex-start', marginTop: -SPACE.sm, marginLeft: -SPACE.xs },
});

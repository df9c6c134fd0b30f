import { StyleSheet } from 'react-native';
import { SPACE } from '@/styles/theme';

export default StyleSheet.create({
  foot: { paddingBottom: SPACE.md },
  heading: { paddingTop: SPACE.xs },
  fold: { alignSelf: 'flex-end', marginVertical: -SPACE.sm },
});

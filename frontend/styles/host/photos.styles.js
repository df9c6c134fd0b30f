import { StyleSheet } from 'react-native';
import { SPACE } from '../theme';

export default StyleSheet.create({
  fill: { flex: 1 },
  notices: { paddingTop: 0, paddingBottom: SPACE.sm },
});

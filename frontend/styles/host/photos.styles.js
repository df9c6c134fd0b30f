import { StyleSheet } from 'react-native';
import { SPACE } from '../theme';

export default StyleSheet.create({
  fill: { flex: 1 },
  noticeArea: { flexGrow: 0, flexShrink: 0, maxHeight: '45%' },
  notices: { paddingTop: 0, paddingBottom: SPACE.sm },
});

import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  summary: { flexShrink: 1 },
});

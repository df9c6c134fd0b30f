import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  text: { flexShrink: 1 },
});

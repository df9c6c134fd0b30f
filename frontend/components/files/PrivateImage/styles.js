import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  fill: { position: 'absolute', inset: 0 },
});

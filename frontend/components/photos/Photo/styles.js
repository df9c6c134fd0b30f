import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  fill: { position: 'absolute', inset: 0 },
});

import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  fill: { position: 'absolute', inset: 0 },
  picture: { flex: 1, opacity: 0.25 },
  cancel: { position: 'absolute', top: 0, right: 0 },
});

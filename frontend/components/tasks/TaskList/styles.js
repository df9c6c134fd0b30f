import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  // As wide as the icon tile that it replaces, so that the text does not shift.
  tick: { width: 40, alignItems: 'center' },
});

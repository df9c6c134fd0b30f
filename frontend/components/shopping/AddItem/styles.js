import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  // A long pasted list scrolls, and leaves room for the keyboard.
  input: { maxHeight: 136 },
});

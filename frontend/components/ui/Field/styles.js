import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  paragraph: { minHeight: 92 },
});

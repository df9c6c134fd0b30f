import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  port: { width: 100 },
});

import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

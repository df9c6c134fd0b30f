import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  half: { width: '50%' },
  third: { width: '33.3%' },
});

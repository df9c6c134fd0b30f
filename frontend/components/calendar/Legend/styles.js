import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  sources: { maxWidth: '100%' },
});

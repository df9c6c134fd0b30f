import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  // A long unit wraps instead of taking the item name's width.
  trailing: { maxWidth: '50%' },
  amount: { flexShrink: 1 },
});

import { StyleSheet } from 'react-native';
import { COLORS } from '@/styles/theme';

export default StyleSheet.create({
  box: { flex: 1, minHeight: 56, paddingLeft: 0, justifyContent: 'center' },
  // iOS sends no touches to a view that is fully transparent.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: COLORS.clear,
    fontSize: 16,
  },
});

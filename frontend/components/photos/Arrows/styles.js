import { StyleSheet } from 'react-native';
import { SPACE } from '@/styles/theme';

export default StyleSheet.create({
  arrows: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACE.md,
    pointerEvents: 'box-none',
  },
  next: { marginLeft: 'auto' },
});

import { StyleSheet } from 'react-native';
import { COLORS, RADII } from '@/styles/theme';

export default StyleSheet.create({
  code: {
    alignSelf: 'center',
    width: 264,
    height: 264,
    borderRadius: RADII.card,
    backgroundColor: COLORS.text,
  },
});

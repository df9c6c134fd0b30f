import { StyleSheet } from 'react-native';
import { COLORS, RADII } from '@/styles/theme';

export default StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  corner: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    width: 22,
    height: 22,
    borderWidth: 2,
    borderColor: COLORS.card,
  },
});

import { StyleSheet } from 'react-native';
import { RADII, TONES } from '@/styles/theme';

export default StyleSheet.create({
  disc: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: TONES.emerald.rim,
    backgroundColor: TONES.emerald.fill,
  },
  how: { fontSize: 14, lineHeight: 21 },
});

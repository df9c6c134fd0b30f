import { StyleSheet } from 'react-native';
import { SPACE, TONES } from '@/styles/theme';

export default StyleSheet.create({
  source: {
    marginLeft: SPACE.xs,
    paddingLeft: SPACE.md,
    borderLeftWidth: 2,
    borderLeftColor: TONES.emerald.rim,
  },
  paragraph: { minHeight: 132 },
});

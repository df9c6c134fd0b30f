import { StyleSheet } from 'react-native';
import { COLORS, RADII } from '@/styles/theme';

export default StyleSheet.create({
  lit: { backgroundColor: COLORS.wash },
  // A card's corners would cut a square focus ring.
  ringed: { borderRadius: RADII.card },
  hovered: { filter: 'brightness(1.12)' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});

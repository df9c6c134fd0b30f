import { StyleSheet } from 'react-native';
import { LAYOUT, RADII, SPACE } from '@/styles/theme';

export default StyleSheet.create({
  // Seven touch targets fit on one line at 360 points.
  swatches: { marginLeft: -SPACE.xs, marginRight: -SPACE.md },
  target: { width: LAYOUT.touch, height: LAYOUT.touch, padding: SPACE.xs, borderRadius: RADII.pill },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});

import { StyleSheet } from 'react-native';
import { LAYOUT, RADII, SPACE, SURFACES, TONES } from '@/styles/theme';

export default StyleSheet.create({
  card: { alignSelf: 'flex-end', width: '100%', maxWidth: LAYOUT.narrow, borderColor: TONES.amber.rim },
  update: { ...SURFACES.inset, padding: SPACE.md, borderRadius: RADII.tile },
});

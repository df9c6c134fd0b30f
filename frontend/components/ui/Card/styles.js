import { StyleSheet } from 'react-native';
import { RADII, SURFACES } from '@/styles/theme';

export default StyleSheet.create({
  card: { ...SURFACES.glass, borderRadius: RADII.card, overflow: 'hidden' },
  grow: { flex: 1 },
});

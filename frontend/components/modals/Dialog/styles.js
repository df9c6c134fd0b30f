import { StyleSheet } from 'react-native';
import { RADII, SPACE, SURFACES } from '@/styles/theme';

export default StyleSheet.create({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    ...SURFACES.glass,
    width: '100%',
    maxWidth: 360,
    maxHeight: '90%',
    gap: SPACE.xl,
    padding: SPACE.xl,
    borderRadius: RADII.sheet,
  },
  content: { alignItems: 'center', gap: SPACE.md, paddingTop: SPACE.xs },
  text: { alignSelf: 'stretch' },
});

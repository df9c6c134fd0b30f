import { StyleSheet } from 'react-native';
import { SPACE } from '@/styles/theme';

export default StyleSheet.create({
  // The height of a pill, so that the card keeps its size when the pending pill disappears.
  footer: { minHeight: SPACE.xl },
});

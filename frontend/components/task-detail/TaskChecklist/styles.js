import { StyleSheet } from 'react-native';
import { LAYOUT, SPACE } from '@/styles/theme';

export default StyleSheet.create({
  // Has the same height with and without its button.
  collapsibleHeader: { minHeight: LAYOUT.touch, marginTop: -SPACE.xs, marginBottom: -SPACE.sm },
});

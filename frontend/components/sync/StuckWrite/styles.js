import { StyleSheet } from 'react-native';
import { SPACE } from '@/styles/theme';

export default StyleSheet.create({
  // Offsets the first button's padding, so that its label lines up with the message.
  actions: { marginLeft: -SPACE.xs },
});

import { StyleSheet } from 'react-native';
import { LAYOUT, SPACE, TYPE } from '@/styles/theme';

export default StyleSheet.create({
  section: { paddingTop: SPACE.sm },
  title: { paddingLeft: SPACE.xs },
  // The action keeps a full touch target without pushing the title away from its card.
  withAction: { marginVertical: (TYPE.overline.lineHeight - LAYOUT.touch) / 2 },
});

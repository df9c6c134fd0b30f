import { StyleSheet } from 'react-native';
import { LAYOUT, SPACE, TYPE } from '@/styles/theme';

export default StyleSheet.create({
  section: { paddingTop: SPACE.sm },
  title: { paddingLeft: SPACE.xs },
  // A short label would otherwise be centred in its touch target, out of line with longer ones.
  action: { justifyContent: 'flex-end' },
  // The action keeps a full touch target without pushing the title away from its card.
  withAction: { marginVertical: (TYPE.overline.lineHeight - LAYOUT.touch) / 2 },
});

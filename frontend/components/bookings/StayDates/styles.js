import { StyleSheet } from 'react-native';
import { SPACE, TYPE } from '@/styles/theme';

export default StyleSheet.create({
  // A date with a year wraps inside its column on a narrow phone.
  column: { flexShrink: 1 },
  // Level with the dates, below their labels.
  between: { marginTop: TYPE.caption.lineHeight + SPACE.xxs },
  endDate: { textAlign: 'right' },
});

import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  // A date with a year wraps inside its column on a narrow phone.
  column: { flexShrink: 1 },
  endDate: { textAlign: 'right' },
});

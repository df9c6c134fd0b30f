import { Platform, StyleSheet } from 'react-native';

export default StyleSheet.create({
  // Without the hint, a browser rebuilds all of the page's layers on every frame of the fade.
  fading: { ...Platform.select({ web: { willChange: 'opacity' } }) },
});

import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  // The margins keep a page clear of the viewer's top bar and footer.
  page: {
    position: 'absolute',
    left: 0,
    right: 0,
    marginTop: 68,
    marginBottom: 96,
    justifyContent: 'center',
  },
});

import { useIsFocused } from '@react-navigation/native';
import { Activity, Fragment } from 'react';
import { Platform } from 'react-native';

/**
 * Rests a list while another screen covers its own. A browser takes a covered screen out of the layout, where
 * every row measures as no height, and a virtualised list would draw them all to fill its window.
 */
function WhileInView({ children }) {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}

export default Platform.OS === 'web' ? WhileInView : Fragment;

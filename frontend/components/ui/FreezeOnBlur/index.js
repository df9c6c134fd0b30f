import { useIsFocused } from '@react-navigation/native';
import { Fragment } from 'react';
import { Freeze } from 'react-freeze';
import { Platform } from 'react-native';

/**
 * Suspends a list's rendering while its screen is not focused. On the web such a screen has `display: none`, so
 * every row measures 0 px and FlashList renders all rows. React's `Activity` is no substitute: it runs FlashList's
 * effect cleanup and still renders it, which throws when `data` shrinks.
 */
function FreezeOnBlur({ children }) {
  return <Freeze freeze={!useIsFocused()}>{children}</Freeze>;
}

export default Platform.OS === 'web' ? FreezeOnBlur : Fragment;

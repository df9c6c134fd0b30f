import { Linking, Platform, Share } from 'react-native';
import { defineText } from '@/locales';

const hasShareSheet = Platform.OS !== 'web' || Boolean(navigator.share);

/** Hands text to the platform's share sheet. Undefined in browsers that have none. */
export const shareText = hasShareSheet
  ? (message) =>
      Share.share({ message }).catch((cause) => {
        // A browser rejects when the person closes the sheet.
        if (cause.name !== 'AbortError')
          throw new Error(defineText('Sharing didn’t work. Copy it instead.'), { cause });
      })
  : undefined;

/** Opens a web page in the phone's browser, or in a new tab. */
export const openPage = (url) =>
  Linking.openURL(url).catch((cause) => {
    throw new Error(defineText('This device has no browser to open the page in.'), { cause });
  });

import { Linking, Platform } from 'react-native';

/**
 * Opens the dialer with `number`. Resolves to 'opened', 'cancelled' or 'unavailable'. In a browser it resolves to
 * 'unconfirmed', because a page is never told whether anything handled the link.
 */
export async function openDialer(number) {
  const url = `tel:${number}`;
  try {
    // Not canOpenURL first: on Android it can be false although dialling works.
    await Linking.openURL(url);
    return Platform.OS === 'web' ? 'unconfirmed' : 'opened';
  } catch {
    // iOS also rejects when the user cancels its call prompt.
    const isCancelled = Platform.OS === 'ios' && (await Linking.canOpenURL(url).catch(() => false));
    return isCancelled ? 'cancelled' : 'unavailable';
  }
}

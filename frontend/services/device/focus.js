import { Platform } from 'react-native';

// Keyboard focus in a browser. iOS and Android manage focus themselves, so these do nothing there.
const IS_WEB = Platform.OS === 'web';

/** The focused element, or null when no control has focus. */
export const getFocusedElement = () =>
  IS_WEB && document.activeElement !== document.body ? document.activeElement : null;

export function focusElement(element) {
  if (IS_WEB) element?.focus({ preventScroll: true });
}

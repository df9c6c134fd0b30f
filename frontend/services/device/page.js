import { Platform } from 'react-native';

const inBrowser = Platform.OS === 'web';

/** Has a browser ask before its tab is closed. Gives the function that lifts this. */
export function warnOnClose() {
  if (!inBrowser) return undefined;
  const warn = (event) => event.preventDefault();
  window.addEventListener('beforeunload', warn);
  return () => window.removeEventListener('beforeunload', warn);
}

/** Gives, once, the address that a browser opened, so that a link survives signing in. A phone keeps its own. */
export function rememberOpeningPath() {
  const paths = inBrowser ? [window.location.pathname + window.location.search] : [];
  return () => paths.pop();
}

/** Sets `<html lang>`, which a browser's screen reader and hyphenation follow. */
export function setPageLanguage(language) {
  if (inBrowser) document.documentElement.lang = language;
}

import { useEffect } from 'react';

/**
 * Browser only. Modal returns focus to its opener and scrolls there, but a virtualised list may have recycled
 * that row to another position by then. Rendered before Modal, this takes over and restores focus without scrolling.
 */
export default function FocusRestorer() {
  useEffect(() => {
    const opener = document.activeElement;
    if (opener.closest('[aria-modal]')) return undefined;
    opener.blur();
    return () => opener.focus({ preventScroll: true });
  }, []);
  return null;
}

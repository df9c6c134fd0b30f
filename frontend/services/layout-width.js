import { Dimensions } from 'react-native';

const listeners = new Set();
let lockCount = 0;
let lockedWidth;

/** The width that selects the layout: the window's, or the one at which it was locked. */
export const getLayoutWidth = () => (lockCount > 0 ? lockedWidth : Dimensions.get('window').width);

/** Returns the unsubscribe function. */
export function subscribeToLayoutWidth(listener) {
  const subscription = Dimensions.addEventListener('change', listener);
  listeners.add(listener);
  return () => {
    subscription.remove();
    listeners.delete(listener);
  };
}

/** Keeps the current layout through a rotation or resize. Returns the unlock function. */
export function lockLayoutWidth() {
  lockedWidth = getLayoutWidth();
  lockCount += 1;
  return () => {
    lockCount -= 1;
    listeners.forEach((listener) => listener());
  };
}

import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// Only iOS sends the "will" events. A component that mounts during its animation gets just the "did" event.
const SHOW_EVENTS = ['keyboardWillShow', 'keyboardDidShow'];
const HIDE_EVENTS = ['keyboardWillHide', 'keyboardDidHide'];

/** The height of the window's bottom area that the keyboard covers. Always 0 in a browser, which resizes the page. */
export function useKeyboardInset() {
  const { bottom } = useSafeAreaInsets();
  // A keyboard that stays open from the previous screen sends no new event.
  const [height, setHeight] = useState(() => (Keyboard.isVisible() ? Keyboard.metrics().height : 0));

  useEffect(() => {
    const subscriptions = [
      ...SHOW_EVENTS.map((name) =>
        Keyboard.addListener(name, (event) => setHeight(event.endCoordinates.height)),
      ),
      ...HIDE_EVENTS.map((name) => Keyboard.addListener(name, () => setHeight(0))),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // Android measures its keyboard from the top of the navigation bar.
  return height > 0 && Platform.OS === 'android' ? height + bottom : height;
}

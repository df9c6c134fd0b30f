import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const [SHOWN, HIDDEN] =
  Platform.OS === 'ios' ? ['keyboardWillShow', 'keyboardWillHide'] : ['keyboardDidShow', 'keyboardDidHide'];

/** How much of the window's foot the keyboard covers. Always 0 in a browser, which resizes the page. */
export function useKeyboardInset() {
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    const listeners = [
      Keyboard.addListener(SHOWN, (event) => setHeight(event.endCoordinates.height)),
      Keyboard.addListener(HIDDEN, () => setHeight(0)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);

  // Android measures its keyboard from the top of the navigation bar.
  return height > 0 && Platform.OS === 'android' ? height + bottom : height;
}

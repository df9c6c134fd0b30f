import { useNavigationContainerRef } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { NavigationRestoreContext } from '@/contexts/NavigationRestoreContext';
import { currentLanguage, subscribeToLanguage } from '@/locales';

/**
 * Remounts `children` on the same screen when the language changes. A re-render would not be enough, because
 * the React Compiler memoises the result of every `t` call. `initialState` is a navigation state that overrides the
 * initial URL.
 */
export default function LanguageBoundary({ initialState, children }) {
  const navigationRef = useNavigationContainerRef();
  const [language, setLanguage] = useState(currentLanguage);
  const [restoredState, setRestoredState] = useState(initialState);

  useLayoutEffect(
    () =>
      subscribeToLanguage(() => {
        setRestoredState(navigationRef.current?.getRootState());
        setLanguage(currentLanguage());
      }),
    [navigationRef],
  );

  return (
    <NavigationRestoreContext key={language} value={{ navigationRef, restoredState }}>
      {children}
    </NavigationRestoreContext>
  );
}

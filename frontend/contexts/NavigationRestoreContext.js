import { createContext } from 'react';

/** `{ navigationRef, restoredState }`, which carry the open screens across a LanguageBoundary's remount. */
export const NavigationRestoreContext = createContext({});

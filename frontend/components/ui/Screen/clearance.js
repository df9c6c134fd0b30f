import { createContext } from 'react';

/** The room that scrolling content leaves under its last row, for the tab bar or the home bar. */
export const ClearanceContext = createContext(0);

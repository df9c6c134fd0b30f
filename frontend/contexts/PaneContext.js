import { createContext } from 'react';

/** In a wide layout's list pane: `{ selectedId, open }`. */
export const ListPaneContext = createContext(null);

/** The sections that are behind the avatar on a phone. */
export const PagesContext = createContext([]);

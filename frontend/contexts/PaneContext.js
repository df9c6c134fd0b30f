import { createContext } from 'react';

/** In a wide layout's list pane: `{ selectedId, open }`. */
export const ListPaneContext = createContext(null);

/** Whether a list pane is shown beside the screens. */
export const HasListPaneContext = createContext(false);

/** The sections that are behind the avatar on a phone. */
export const PagesContext = createContext([]);

import { createContext } from 'react';

/** The Pressable props through which a ListRow offers the actions of the SwipeRow around it. */
export const RowActionsContext = createContext(null);

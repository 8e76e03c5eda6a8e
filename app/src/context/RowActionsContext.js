import { createContext } from 'react';

/** From a SwipeRow to its ListRow: `isSwiped()`, and the Pressable props that offer the actions. */
export const RowActionsContext = createContext(null);

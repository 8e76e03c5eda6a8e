import { NavigationContext } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { useStore } from '../context/StoreContext';

/** Like `useIsFocused`, but also usable above the navigator, where it is always true. */
function useIsVisible() {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener) => {
      const unsubscribers = ['focus', 'blur'].map((name) =>
        navigation?.addListener(name, listener),
      );
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/**
 * Reads the store, again after each write and each time the screen comes back into view. A hidden
 * screen keeps its data and runs no query.
 * @param {unknown[]} queryKey Names the query and every value that `read` depends on.
 * @param {(db: import('../db/openStore').Db) => Promise<unknown>} read
 * @param {object} [options] Further `useQuery` options.
 */
export function useStoreQuery(queryKey, read, { enabled = true, ...options } = {}) {
  const store = useStore();
  const isVisible = useIsVisible();
  return useQuery({
    queryKey,
    queryFn: () => store.read(read),
    enabled: enabled && isVisible,
    ...options,
  });
}

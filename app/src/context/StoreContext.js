import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useMemo } from 'react';

const StoreContext = createContext(null);

function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // Queries read SQLite, so they run offline. Dropping an unused result at once means that a
      // form never opens on values older than the database's.
      queries: { networkMode: 'always', retry: false, gcTime: 0, structuralSharing: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Provides one account's store and its query cache, which every written record invalidates. */
export function StoreProvider({ store, children }) {
  const { queryClient } = useMemo(() => ({ store, queryClient: createQueryClient() }), [store]);

  useEffect(() => store.subscribe(() => queryClient.invalidateQueries()), [store, queryClient]);

  return (
    <StoreContext value={store}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </StoreContext>
  );
}

export function useStore() {
  return useContext(StoreContext);
}

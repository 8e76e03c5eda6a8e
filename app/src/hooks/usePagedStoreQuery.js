import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';

import { useStoreQuery } from './useStoreQuery';

export const PAGE_SIZE = 50;

/**
 * Reads the start of a long list. `read(db, limit)` resolves to an object with `hasMore`, and
 * `loadMore`, for a list's `onEndReached`, raises `limit` by one page.
 */
export function usePagedStoreQuery(queryKey, read) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useStoreQuery([...queryKey, limit], (db) => read(db, limit), {
    placeholderData: keepPreviousData,
  });

  function loadMore() {
    if (query.data?.hasMore && !query.isPlaceholderData) setLimit(limit + PAGE_SIZE);
  }

  return { query, loadMore };
}

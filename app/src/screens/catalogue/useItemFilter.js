import { useMemo, useState } from 'react';

import { filterBySearch } from '../../domain/searchText';
import { ALL_CATEGORIES, filterByCategory } from './CategoryChips';

/** Holds a search query and a category, and returns the `matches` among `items`. */
export function useItemFilter(items) {
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState(ALL_CATEGORIES);
  const matches = useMemo(
    () => filterBySearch(filterByCategory(items, category), query),
    [items, category, query],
  );
  return { query, setQuery, category, setCategory, matches };
}

import { useRef, useState } from 'react';

import { filterBySearch } from '../../domain/searchText';
import { ALL_CATEGORIES, filterByCategory } from '../catalogue/CategoryChips';

const NO_FILTER = { category: ALL_CATEGORIES, searchText: '' };

/** Filters `items`, and tracks the visible one that is being counted. */
export function useCountCursor(items) {
  const listRef = useRef(null);
  const inputRef = useRef(null);
  const [filter, setFilter] = useState(NO_FILTER);
  const [selectedId, setSelectedId] = useState(null);
  const visibleItems = filterBySearch(filterByCategory(items, filter.category), filter.searchText);
  const selectedIndex = visibleItems.findIndex((item) => item.id === selectedId);

  function selectIndex(index) {
    setSelectedId(visibleItems[index].id);
    listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
    inputRef.current?.focus();
  }

  /** Selects an item that the filter may be hiding. */
  function revealItem(itemId) {
    setFilter(NO_FILTER);
    setSelectedId(itemId);
  }

  const index = Math.max(0, selectedIndex);
  return { listRef, inputRef, filter, setFilter, visibleItems, index, selectIndex, revealItem };
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, CardList, EmptyState, NoResults, SearchField } from '../../components';
import { Spacing } from '../../constants/theme';
import { filterBySearch } from '../../domain/searchText';
import { isLowStock } from '../../domain/stock';
import { ALL_CATEGORIES, CategoryChips, filterByCategory } from '../catalogue/CategoryChips';
import { AdjustSheet } from './AdjustSheet';
import { DiscardSheet } from './DiscardSheet';
import { EmptyStock } from './EmptyStock';
import { StockRow } from './StockRow';
import { StockShortcuts } from './StockShortcuts';

const LOW_FILTER = 'low';

/** `searchText` is null while the search is closed. */
export function StockList({
  items,
  unsavedItemCount,
  filter,
  onFilterChange,
  searchText,
  onSearchTextChange,
}) {
  const { t } = useTranslation('stock');
  const navigation = useNavigation();
  const [sheet, setSheet] = useState(null);
  const isSearching = searchText !== null;
  const lowItems = items.filter(isLowStock);
  const filteredItems = filter === LOW_FILTER ? lowItems : filterByCategory(items, filter);
  const lowOption = { value: LOW_FILTER, label: t('lowFilter', { count: lowItems.length }) };

  function renderEmpty() {
    if (items.length === 0) return <EmptyStock />;
    const action =
      filter === ALL_CATEGORIES
        ? undefined
        : { label: t('empty.showAll'), onPress: () => onFilterChange(ALL_CATEGORIES) };
    if (filteredItems.length > 0) return <NoResults query={searchText} action={action} />;
    if (filter !== LOW_FILTER) return <EmptyState message={t('empty.category')} action={action} />;
    return <EmptyState icon="checkmark" tone="good" message={t('empty.low')} action={action} />;
  }

  const header = (
    <>
      {!isSearching && <StockShortcuts />}
      {unsavedItemCount > 0 && (
        <Banner
          tone="warning"
          message={t('count.unfinished', { count: unsavedItemCount })}
          action={{ label: t('count.resume'), onPress: () => navigation.navigate('StockCount') }}
        />
      )}
      {items.length > 0 && (
        <CategoryChips value={filter} onChange={onFilterChange} extraOptions={[lowOption]} />
      )}
    </>
  );

  return (
    <>
      {isSearching && (
        <SearchField
          value={searchText}
          onChangeText={onSearchTextChange}
          label={t('search')}
          autoFocus
          style={styles.search}
        />
      )}
      <CardList
        items={filterBySearch(filteredItems, searchText ?? '')}
        header={header}
        empty={renderEmpty()}
        renderItem={(item) => (
          <StockRow
            item={item}
            onDiscard={() => setSheet({ Component: DiscardSheet, item })}
            onAdjust={() => setSheet({ Component: AdjustSheet, item })}
          />
        )}
      />
      {sheet && <sheet.Component item={sheet.item} onClose={() => setSheet(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: Spacing.lg, marginBottom: Spacing.md },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, Screen } from '../../components';
import { loadStock } from '../../db/stock/loadStock';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { ALL_CATEGORIES } from '../catalogue/CategoryChips';
import { StockList } from './StockList';

/** The route's `filter` is `low` or a category. */
export function StockScreen({ navigation, route }) {
  const { t } = useTranslation('stock');
  const query = useStoreQuery(['stock'], loadStock);
  const [searchText, setSearchText] = useState(null);
  const searchAction =
    searchText === null
      ? { icon: 'search-outline', label: t('search'), onPress: () => setSearchText('') }
      : { icon: 'close', label: t('closeSearch'), onPress: () => setSearchText(null) };

  return (
    <Screen title={t('title')} isScrollable={false} action={{ ...searchAction, isIconOnly: true }}>
      <QueryView query={query}>
        {(stock) => (
          <StockList
            {...stock}
            filter={route.params?.filter ?? ALL_CATEGORIES}
            onFilterChange={(filter) => navigation.setParams({ filter })}
            searchText={searchText}
            onSearchTextChange={setSearchText}
          />
        )}
      </QueryView>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';

import { QueryView, Screen } from '../../components';
import { loadStockCount } from '../../db/stock/stockCount';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { CountForm } from './CountForm';
import { EmptyStock } from './EmptyStock';

export function StockCountScreen() {
  const { t } = useTranslation('stock');
  const query = useStoreQuery(['stockCount'], loadStockCount);
  return (
    <QueryView query={query} screenTitle={t('count.title')}>
      {({ items, draft }) =>
        items.length > 0 ? (
          <CountForm items={items} initialDraft={draft} />
        ) : (
          <Screen title={t('count.title')}>
            <EmptyStock />
          </Screen>
        )
      }
    </QueryView>
  );
}

import { useTranslation } from 'react-i18next';

import { EmptyPicture } from '../../artwork/EmptyPicture';
import { CardList, EmptyState, NotFoundScreen, QueryView, Screen } from '../../components';
import { loadStockHistory } from '../../db/stock/loadStockHistory';
import { usePagedStoreQuery } from '../../hooks/usePagedStoreQuery';
import { ItemStockCard } from './ItemStockCard';
import { MoveRow } from './MoveRow';

function getMoveKey(move) {
  return move.id ?? `${move.refId}/${move.lineIndex}`;
}

export function StockHistoryScreen({ route }) {
  const { t } = useTranslation('stock');
  const { itemId } = route.params;
  const { query, loadMore } = usePagedStoreQuery(['stockHistory', itemId], (db, limit) =>
    loadStockHistory(db, itemId, limit),
  );

  function renderHistory({ item, currentMoves, supersededMoves }) {
    if (!item) return <NotFoundScreen title={t('history.title')} />;
    const sections = [
      {
        title: t(item.countedAt === null ? 'history.all' : 'history.current'),
        items: currentMoves,
      },
      {
        title: t('history.superseded'),
        items: supersededMoves.map((move) => ({ ...move, isSuperseded: true })),
      },
    ];
    return (
      <Screen title={item.name} isScrollable={false}>
        <CardList
          sections={sections}
          getKey={getMoveKey}
          header={<ItemStockCard item={item} hasHistoryLink={false} />}
          empty={
            <EmptyState picture={<EmptyPicture name="stock" />} message={t('history.empty')} />
          }
          renderItem={(move) => <MoveRow move={move} unit={item.unit} />}
          onEndReached={loadMore}
        />
      </Screen>
    );
  }

  return (
    <QueryView query={query} screenTitle={t('history.title')}>
      {renderHistory}
    </QueryView>
  );
}

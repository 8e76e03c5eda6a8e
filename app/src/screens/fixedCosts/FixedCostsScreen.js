import { useTranslation } from 'react-i18next';

import { EmptyPicture } from '../../artwork/EmptyPicture';
import { CardList, EmptyState, ListRow, QueryView, RowCard, Screen } from '../../components';
import { loadFixedCosts } from '../../db/fixedCosts/loadFixedCosts';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { FixedCostRow } from './FixedCostRow';
import { FixedCostTotalsCard } from './FixedCostTotalsCard';
import { useFixedCostDeletion } from './useFixedCostDeletion';

export function FixedCostsScreen({ navigation }) {
  const { t } = useTranslation('fixedCosts');
  const query = useStoreQuery(['fixedCostTotals'], loadFixedCosts);
  const { deleteFixedCost } = useFixedCostDeletion();
  const addAction = { label: t('add'), onPress: () => navigation.navigate('FixedCostForm') };
  const openAssistant = () => navigation.navigate('FixedCostAssistant');

  function renderFixedCosts({ fixedCosts, totals }) {
    if (fixedCosts.length === 0) {
      const emptyState = (
        <EmptyState
          picture={<EmptyPicture name="costs" />}
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.action'), onPress: openAssistant }}
          secondaryAction={addAction}
        />
      );
      return <CardList items={fixedCosts} empty={emptyState} />;
    }
    return (
      <CardList
        items={fixedCosts}
        header={<FixedCostTotalsCard totals={totals} />}
        renderItem={(cost) => <FixedCostRow fixedCost={cost} onDelete={deleteFixedCost} />}
        footer={
          <RowCard>
            <ListRow
              icon="sparkles-outline"
              iconTone="warning"
              title={t('review.title')}
              subtitle={t('review.subtitle')}
              onPress={openAssistant}
            />
          </RowCard>
        }
      />
    );
  }

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      addAction={query.data?.fixedCosts.length > 0 ? addAction : undefined}
    >
      <QueryView query={query}>{renderFixedCosts}</QueryView>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';

import { Button, QueryView, Screen } from '../../components';
import { loadPriceImpact } from '../../db/purchases/priceImpact';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { PriceImpactList } from './PriceImpactList';

/** The route's `previousPrices` come from `confirmPurchase`. */
export function PriceImpactScreen({ navigation, route }) {
  const { t } = useTranslation('purchases');
  const { previousPrices } = route.params;
  const query = useStoreQuery(['priceImpact', previousPrices], (db) =>
    loadPriceImpact(db, previousPrices),
  );
  return (
    <Screen
      title={t('impact.title')}
      isScrollable={false}
      footer={<Button label={t('actions.done')} onPress={() => navigation.goBack()} />}
    >
      <QueryView query={query}>{(impact) => <PriceImpactList {...impact} />}</QueryView>
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, CardList, EmptyState } from '../../components';
import { CompositionImpactRow } from './CompositionImpactRow';
import { ItemPriceChangeRow } from './ItemPriceChangeRow';

/** The props are the result of `loadPriceImpact`. */
export function PriceImpactList({ impacts, priceChanges }) {
  const { t } = useTranslation('purchases');
  // Order and suggestions stay as first loaded: from an accepted price they would be raised again.
  const [initialImpacts] = useState(impacts);
  const pricingsById = new Map(impacts.map(({ composition, after }) => [composition.id, after]));

  if (initialImpacts.length === 0) {
    return <EmptyState icon="checkmark" tone="good" message={t('impact.none')} />;
  }
  return (
    <CardList
      sections={[
        { title: t('impact.compositions'), items: initialImpacts },
        { title: t('impact.items'), items: priceChanges },
      ]}
      getKey={(entry) => (entry.composition ?? entry.item).id}
      header={
        <AppText variant="bodySmall" tone="muted">
          {t('impact.summary', { count: initialImpacts.length })}
        </AppText>
      }
      renderItem={(entry) =>
        entry.composition ? (
          <CompositionImpactRow
            {...entry}
            after={pricingsById.get(entry.composition.id) ?? entry.after}
          />
        ) : (
          <ItemPriceChangeRow {...entry} />
        )
      }
    />
  );
}

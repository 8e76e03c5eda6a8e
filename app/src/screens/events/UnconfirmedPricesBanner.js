import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { listItemsToPrice } from '../../domain/compositionLines';
import { listEventIngredients } from '../../domain/shoppingList';
import { ItemPricesSheet } from '../compositions/ItemPricesSheet';

/** Offers to set the purchase prices behind a quote that are missing or only estimated. */
export function UnconfirmedPricesBanner({ quote }) {
  const { t } = useTranslation('events');
  const [sheetItems, setSheetItems] = useState(null);
  const items = listItemsToPrice({ ingredients: listEventIngredients(quote.lines) });

  return (
    <>
      {items.length > 0 && (
        <Banner
          tone="warning"
          message={t('unconfirmedPrices.message', { count: items.length })}
          action={{ label: t('unconfirmedPrices.action'), onPress: () => setSheetItems(items) }}
        />
      )}
      {sheetItems && <ItemPricesSheet items={sheetItems} onClose={() => setSheetItems(null)} />}
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { hasRealPrice } from '../../domain/itemDraft';
import { getUnitPrice } from '../../domain/prices';
import { useFormat } from '../../hooks/useFormat';

/** Returns a function from an item to the text of the last price paid for it. */
export function useLastPriceLabel() {
  const { t } = useTranslation('purchases');
  const format = useFormat();
  return function describeLastPrice(item) {
    if (!hasRealPrice(item)) return t('line.noLastPrice');
    const price = t(`perUnit.${item.unit}`, { price: format.unitPrice(getUnitPrice(item.price)) });
    return t('line.lastPrice', { price });
  };
}

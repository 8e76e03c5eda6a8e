import { useTranslation } from 'react-i18next';

import { ItemPicture } from '../../artwork/ItemPicture';
import { ListRow } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { PriceChangeBadge } from './PriceChangeBadge';

export function ItemPriceChangeRow({ item, previousUnitPrice, unitPrice }) {
  const { t } = useTranslation('purchases');
  const format = useFormat();
  const price = `${format.unitPrice(previousUnitPrice)} → ${format.unitPrice(unitPrice)}`;
  return (
    <ListRow
      leading={<ItemPicture shape={item.shape} color={item.color} />}
      title={item.name}
      subtitle={t(`perUnit.${item.unit}`, { price })}
      trailing={<PriceChangeBadge previousPrice={previousUnitPrice} price={unitPrice} />}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { ItemPicture } from '../../artwork/ItemPicture';
import { AppText, ListRow } from '../../components';
import { describePacks } from '../../documents/renderOrderText';
import { useFormat } from '../../hooks/useFormat';

export function OrderedLineRow({ line, eventShares }) {
  const { t } = useTranslation('orders');
  const format = useFormat();
  const { item, qty } = line;
  const itemShares = eventShares.filter((share) => share.itemId === item.id);
  return (
    <ListRow
      leading={<ItemPicture shape={item.shape} color={item.color} />}
      title={item.name}
      isStruckThrough={item.deleted}
      subtitle={describePacks({ t, format }, line)}
      value={format.quantity(qty, item.unit)}
    >
      {itemShares.map((share, index) => (
        <AppText key={index} variant="caption" tone="primary">
          {t('detail.eventShare', { qty: format.number(share.qty), eventName: share.eventName })}
        </AppText>
      ))}
    </ListRow>
  );
}

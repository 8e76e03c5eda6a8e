import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useOpenUnlinkedSales } from '../dashboard/useOpenUnlinkedSales';

export function UnrankedRow({ group: { kind, salesHT, margin } }) {
  const { t } = useTranslation('analysis');
  const openUnlinkedSales = useOpenUnlinkedSales();
  const format = useFormat();
  const isUnlinked = kind === 'unlinked';

  return (
    <ListRow
      icon={isUnlinked ? 'link' : 'pricetags'}
      iconTone={isUnlinked ? 'warning' : 'neutral'}
      title={t(`unranked.${kind}.title`)}
      subtitle={t(`unranked.${kind}.description`, { sales: format.money(salesHT) })}
      value={format.money(margin)}
      hasChevron={isUnlinked}
      onPress={isUnlinked ? openUnlinkedSales : undefined}
    />
  );
}

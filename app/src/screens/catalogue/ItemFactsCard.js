import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow, RowCard } from '../../components';
import { listMonthRanges } from '../../domain/monthRanges';
import { capitalize } from '../../formatting/capitalize';
import { useFormat } from '../../hooks/useFormat';

/** The supplier and the season of an item. */
export function ItemFactsCard({ item, supplier, isInSeason }) {
  const { t } = useTranslation('catalogue');
  const navigation = useNavigation();
  const format = useFormat();
  const ranges = listMonthRanges(item.seasonMonths);

  function describeRange({ first, last }) {
    if (first === last) return format.monthName(first);
    return t('detail.monthRange', { first: format.monthName(first), last: format.monthName(last) });
  }

  return (
    <RowCard>
      <ListRow
        icon="storefront-outline"
        iconTone="primary"
        title={supplier?.name ?? t('suppliers:none')}
        subtitle={t('suppliers:supplier')}
        onPress={supplier && (() => navigation.navigate('SupplierForm', { id: supplier.id }))}
      />
      <ListRow
        icon="calendar-outline"
        iconTone="good"
        title={
          ranges.length > 0
            ? capitalize(ranges.map(describeRange).join(', '))
            : t('detail.noSeason')
        }
        subtitle={t('detail.season')}
        trailing={isInSeason && <Badge label={t('detail.inSeason')} tone="good" />}
      />
    </RowCard>
  );
}

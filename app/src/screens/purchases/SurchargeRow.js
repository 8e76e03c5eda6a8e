import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import { useFormat } from '../../hooks/useFormat';

export function SurchargeRow({ surcharge, onPress }) {
  const { t } = useTranslation('purchases');
  const format = useFormat();
  return (
    <ListRow
      title={surcharge.label}
      subtitle={t('surcharge.noStock')}
      value={format.money(surcharge.amount)}
      onPress={onPress}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { QueryView, Screen } from '../../components';
import { loadSalesTab } from '../../db/sales/loadSalesTab';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { useToday } from '../../hooks/useToday';
import { TodaySales } from './TodaySales';

export function SalesScreen({ navigation }) {
  const { t } = useTranslation('sales');
  const today = useToday();
  const query = useStoreQuery(['salesTab', today], loadSalesTab);
  const importAction = {
    label: t('importFromTill'),
    icon: 'download-outline',
    onPress: () => navigation.navigate('TillImport'),
  };

  return (
    <Screen title={t('title')} action={importAction} isScrollable={false}>
      <QueryView query={query}>{(salesTab) => <TodaySales {...salesTab} />}</QueryView>
    </Screen>
  );
}

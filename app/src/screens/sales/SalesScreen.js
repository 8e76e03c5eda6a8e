import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';

export function SalesScreen() {
  const { t } = useTranslation('more');
  return <Screen title={t('tabs.Sales')} />;
}

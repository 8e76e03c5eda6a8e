import { useTranslation } from 'react-i18next';

import { QueryView, Screen } from '../../components';
import { OrderForm } from './OrderForm';
import { useOrderForm } from './useOrderForm';

export function OrderFormScreen({ navigation }) {
  const { t } = useTranslation('orders');
  const { query, actions } = useOrderForm();
  const historyAction = {
    label: t('history.open'),
    icon: 'time-outline',
    isIconOnly: true,
    onPress: () => navigation.navigate('OrderHistory'),
  };
  return (
    <Screen title={t('form.title')} action={historyAction} isScrollable={false}>
      <QueryView query={query}>{(form) => <OrderForm form={form} actions={actions} />}</QueryView>
    </Screen>
  );
}

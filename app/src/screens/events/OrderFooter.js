import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, Button } from '../../components';
import { addEventToOrder } from '../../db/events/eventShoppingList';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useStoreMutation } from '../../hooks/useStoreMutation';

/** Says how the Order form compares with the shopping list, and offers the next step. */
export function OrderFooter({ eventId, orderState }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const showError = useErrorToast('events');
  const mutation = useStoreMutation(addEventToOrder);

  function addToOrder() {
    return mutation.mutateAsync(eventId).catch(showError);
  }

  const { tone, variant, onPress } = {
    notAdded: { onPress: addToOrder },
    outdated: { tone: 'warning', onPress: addToOrder },
    added: { tone: 'good', onPress: () => navigation.navigate('OrderForm') },
    ordered: {
      tone: 'good',
      variant: 'outline',
      onPress: () => navigation.navigate('OrderHistory'),
    },
  }[orderState];

  return (
    <>
      {tone && <Banner tone={tone} message={t(`order.${orderState}.message`)} />}
      <Button variant={variant} label={t(`order.${orderState}.action`)} onPress={onPress} />
    </>
  );
}

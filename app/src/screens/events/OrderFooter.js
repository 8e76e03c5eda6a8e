import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, Button } from '../../components';
import { addEventToOrder } from '../../db/events/eventShoppingList';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useStoreMutation } from '../../hooks/useStoreMutation';
import { useToast } from '../../hooks/useToast';

/** Says how the Order form compares with the shopping list, and offers the next step. */
export function OrderFooter({ eventId, orderState }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const toast = useToast();
  const getErrorMessage = useErrorMessage('events');
  const mutation = useStoreMutation(addEventToOrder);

  function addToOrder() {
    return mutation.mutateAsync(eventId).catch((error) => toast.error(getErrorMessage(error)));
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

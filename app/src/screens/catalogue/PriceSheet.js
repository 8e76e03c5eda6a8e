import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components';
import { saveItem } from '../../db/itemRepository';
import { getItemChanges, toDraft } from '../../domain/itemDraft';
import { getUsualPackPrice } from '../../domain/prices';
import { roundMoney } from '../../domain/rounding';
import { useConfirmedClose } from '../../hooks/useConfirmedClose';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useStoreMutation } from '../../hooks/useStoreMutation';
import { useToast } from '../../hooks/useToast';
import { ItemFormFooter } from './ItemFormFooter';
import { ItemPriceFields } from './ItemPriceFields';
import { useItemForm } from './useItemForm';

/** Sets an item's first real price. It is prefilled with the estimate, which confirming makes real. */
export function PriceSheet({ item, onClose }) {
  const { t } = useTranslation('catalogue');
  const toast = useToast();
  const showError = useErrorToast('catalogue');
  const packPrice = item.price ? roundMoney(getUsualPackPrice(item)) : null;
  const form = useItemForm({ ...toDraft(item), packPrice });
  const { defaultValues, isDirty } = form.formState;
  const closeSheet = useConfirmedClose(isDirty, onClose);
  const mutation = useStoreMutation(saveItem);

  const submitForm = form.handleSubmit(async (draft) => {
    const changes = getItemChanges({ ...defaultValues, packPrice: null }, draft);
    try {
      await mutation.mutateAsync({ id: item.id, ...changes });
      onClose();
      toast.success(t('price.saved'));
    } catch (error) {
      showError(error);
    }
  });

  return (
    <BottomSheet
      title={item.name}
      onClose={closeSheet}
      footer={
        <ItemFormFooter
          control={form.control}
          submitLabel={t('price.confirm')}
          onSubmit={submitForm}
        />
      }
    >
      <ItemPriceFields form={form} isPriceRequired />
    </BottomSheet>
  );
}

import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components';
import { getItem, saveItem } from '../../db/itemRepository';
import { toItemInput } from '../../domain/itemDraft';
import { useConfirmedClose } from '../../hooks/useConfirmedClose';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useStoreMutation } from '../../hooks/useStoreMutation';
import { ItemFormFooter } from './ItemFormFooter';
import { ItemIdentityFields } from './ItemIdentityFields';
import { ItemPriceFields } from './ItemPriceFields';
import { getDraftArtwork, useItemForm } from './useItemForm';

async function createItem(db, draft) {
  const { id } = await saveItem(db, toItemInput({ ...draft, artwork: getDraftArtwork(draft) }));
  return getItem(db, id);
}

/**
 * The minimal item form. Mount it to show it: it reads `initialValues` once.
 * @param {object} props
 * @param {object} [props.initialValues] Any of name, category, unit, unitsPerPack, packPrice and
 *   supplierId.
 * @param {(item: object) => void} props.onCreated Receives the item with its price and stock.
 */
export function NewItemSheet({ initialValues, onCreated, onClose }) {
  const { t } = useTranslation('catalogue');
  const showError = useErrorToast('catalogue');
  const form = useItemForm(initialValues);
  const closeSheet = useConfirmedClose(form.formState.isDirty, onClose);
  const mutation = useStoreMutation(createItem);

  const submitForm = form.handleSubmit(async (draft) => {
    try {
      onCreated(await mutation.mutateAsync(draft));
    } catch (error) {
      showError(error);
    }
  });

  return (
    <BottomSheet
      title={t('form.newTitle')}
      onClose={closeSheet}
      footer={
        <ItemFormFooter
          control={form.control}
          submitLabel={t('form.create')}
          onSubmit={submitForm}
        />
      }
    >
      <ItemIdentityFields form={form} autoFocus={!initialValues?.name} />
      <ItemPriceFields form={form} />
    </BottomSheet>
  );
}

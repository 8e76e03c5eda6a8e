import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useStore } from '../../context/StoreContext';
import { savePurchaseWithImage } from '../../db/purchases/confirmPurchase';
import { findReceivableOrder } from '../../db/purchases/purchaseLookups';
import { assertLinesPriced, getPurchaseChanges, toPurchaseDraft } from '../../domain/purchaseDraft';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useToast } from '../../hooks/useToast';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useConfirmPurchase } from './useConfirmPurchase';

/** The state and the two submit handlers of the purchase form. It reads `loadedPurchase` once. */
export function usePurchaseForm(loadedPurchase, getItem) {
  const { t } = useTranslation('purchases');
  const store = useStore();
  const toast = useToast();
  const showError = useErrorToast('purchases');
  const [purchase] = useState(loadedPurchase);
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: toPurchaseDraft(purchase),
  });
  const draft = useWatch({ control });
  const hasUnsavedPhoto = !purchase.id && Boolean(purchase.scanImagePath);
  const leaveScreen = useUnsavedChangesGuard(formState.isDirty || hasUnsavedPhoto);
  const submitPurchase = useConfirmPurchase(leaveScreen);
  const { supplierId, date } = draft;
  const orderLookup = { purchaseId: purchase.id, orderId: purchase.orderId, supplierId, date };

  function createSubmitHandler(saveChanges) {
    return handleSubmit(async (values) => {
      try {
        assertLinesPriced(values.lines, getItem);
        const order = await store.read((db) => findReceivableOrder(db, orderLookup));
        await saveChanges(getPurchaseChanges(purchase, values, order?.id ?? null));
      } catch (error) {
        showError(error);
      }
    });
  }

  return {
    purchase,
    control,
    draft,
    orderLookup,
    isSubmitting: formState.isSubmitting,
    setDraftValue: (name, value) => setValue(name, value, { shouldDirty: true }),
    submitConfirmed: createSubmitHandler((changes) =>
      draft.lines.length > 0 ? submitPurchase(changes) : toast.error(t('errors.no_lines')),
    ),
    submitDraft: createSubmitHandler(async (changes) => {
      await store.write((db) => savePurchaseWithImage(db, changes));
      toast.success(t('form.draftSaved'));
      leaveScreen();
    }),
  };
}

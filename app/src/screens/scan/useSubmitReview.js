import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';
import { useSyncEngine } from '../../context/SyncContext';
import { saveReviewRecords } from '../../db/scan/saveReviewRecords';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useFormat } from '../../hooks/useFormat';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { toPurchaseFields } from '../../importers/invoice/review/toPurchaseFields';
import { getReviewTotals } from '../../importers/invoice/review/totals';
import { useConfirmPurchase } from '../purchases/useConfirmPurchase';

/** Returns `submitReview(review)`, which saves the purchase with the pages `uris` and leaves. */
export function useSubmitReview(uris) {
  const { t } = useTranslation('scan');
  const format = useFormat();
  const { confirm } = useDialog();
  const { createId } = useServices();
  const { images } = useSyncEngine();
  const showError = useErrorToast('scan');
  const submitPurchase = useConfirmPurchase(useUnsavedChangesGuard(true));
  // A second attempt reuses the reduced copies of the first.
  const scanImageRef = useRef(null);

  function confirmTotal(review) {
    const { status, subtotal } = getReviewTotals(review);
    if (status !== 'under' && status !== 'over') return true;
    return confirm({
      title: t('mismatch.title'),
      message: t('mismatch.message', {
        subtotal: format.money(subtotal),
        printedTotal: format.money(review.printedTotal),
      }),
      confirmLabel: t('mismatch.confirm'),
      cancelLabel: t('mismatch.cancel'),
    });
  }

  /** Resolves to whether the purchase is to be saved, with or without its image. */
  async function prepareImage() {
    try {
      scanImageRef.current ??= await images.savePages(uris);
      return true;
    } catch {
      return confirm({
        title: t('photoFailure.title'),
        message: t('photoFailure.message'),
        confirmLabel: t('photoFailure.confirm'),
      });
    }
  }

  return async function submitReview(review) {
    try {
      const fields = toPurchaseFields(review, createId());
      if (!(await confirmTotal(review)) || !(await prepareImage())) return;
      await submitPurchase({ ...fields, ...scanImageRef.current }, (db, purchase) =>
        saveReviewRecords(db, review, purchase),
      );
    } catch (error) {
      showError(error);
    }
  };
}
